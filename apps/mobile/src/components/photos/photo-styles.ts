import { BORDER_WIDTH, RADIUS, SPACING } from '@/constants/layout';
import { PALETTES } from '@/constants/theme';
import { createStyleHook } from '@/hooks/use-palette';

/** The viewer is dark in both color schemes, so that the page does not tint the photo. */
export const VIEWER_PALETTE = PALETTES.dark;

export const UNAVAILABLE_PHOTO_ICONS = {
  missing: 'image-outline',
  unreadable: 'alert-circle-outline',
} as const;

export const useTileStyles = createStyleHook((palette) => ({
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    borderWidth: BORDER_WIDTH.regular,
    borderColor: palette.outlineVariant,
    backgroundColor: palette.surfaceVariant,
  },
}));
