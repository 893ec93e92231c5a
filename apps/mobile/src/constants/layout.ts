export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const RADIUS = { bar: 4, tag: 8, control: 12, card: 16, dialog: 24, full: 999 } as const;

export const BORDER_WIDTH = { regular: 1, selected: 2 } as const;

export const ICON_SIZE = { sm: 16, md: 20, lg: 24 } as const;

export const SIZE = {
  touchTarget: 44,
  compactControl: 36,
  primaryButton: 52,
  floatingButton: 56,
  textInput: 48,
  listRow: 56,
  tabBar: 58,
  iconTile: 36,
  maxContentWidth: 640,
  minDialogWidth: 304,
  maxDialogWidth: 420,
} as const;

/** The largest font scale for a label that cannot wrap, such as that of a button or a tab. */
export const SINGLE_LINE_MAX_FONT_SCALE = 1.4;

export const PRESSED_OPACITY = 0.6;
export const ANIMATION_DURATION_MS = 160;
