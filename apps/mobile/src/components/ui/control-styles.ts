import { BORDER_WIDTH, RADIUS, SIZE } from '@/constants/layout';
import { createStyleHook } from '@/hooks/use-palette';

/** The border and fill of chips, options and outlined buttons. The caller adds the layout. */
export const useControlStyles = createStyleHook((palette) => {
  const outlined = {
    borderRadius: RADIUS.control,
    borderWidth: BORDER_WIDTH.regular,
    borderColor: palette.outlineVariant,
    backgroundColor: palette.surface,
  };
  const tinted = { borderColor: palette.primary, backgroundColor: palette.primaryContainer };
  const selected = { ...tinted, borderWidth: BORDER_WIDTH.selected };
  return {
    outlined,
    tinted,
    selected,
    card: { ...outlined, borderRadius: RADIUS.card, borderWidth: BORDER_WIDTH.selected },
    chip: { ...outlined, minWidth: SIZE.touchTarget, maxWidth: '100%' },
    // The negative margin offsets the wider border, so that selection moves no other chip.
    selectedChip: { ...selected, margin: BORDER_WIDTH.regular - BORDER_WIDTH.selected },
  };
});
