import type { ReactNode } from 'react';
import { Chip } from 'react-native-paper';
import { BORDER_WIDTH, RADIUS, SIZE, SPACING } from '@/constants/layout';
import { FONT_FAMILY, TEXT_STYLES } from '@/constants/typography';
import { createStyleHook, usePalette } from '@/hooks/use-palette';
import { useServices } from '@/hooks/use-services';
import { AppIcon, type IconName } from './AppIcon';

/** The longest kind label fits on one line of a 320-point screen at this font scale. */
const MAX_FONT_SCALE = 1.7;

interface SelectableChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconName;
  accessibilityLabel?: string;
}

export function SelectableChip({
  label,
  onPress,
  selected = false,
  icon,
  accessibilityLabel = label,
}: SelectableChipProps): ReactNode {
  const palette = usePalette();
  const styles = useStyles();
  const { haptics } = useServices();
  const color = selected ? palette.onPrimaryContainer : palette.onSurface;

  function handlePress(): void {
    haptics.signalSelection();
    onPress();
  }

  return (
    <Chip
      mode="outlined"
      compact
      selected={selected}
      showSelectedCheck={false}
      icon={icon && (() => <AppIcon name={icon} color={color} />)}
      accessibilityLabel={accessibilityLabel}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      onPress={handlePress}
      style={[styles.chip, selected && styles.selectedChip]}
      textStyle={[styles.label, selected && styles.selectedLabel, { color }]}>
      {label}
    </Chip>
  );
}

const useStyles = createStyleHook((palette) => ({
  chip: {
    maxWidth: '100%',
    borderRadius: RADIUS.control,
    borderColor: palette.outlineVariant,
    backgroundColor: palette.surface,
  },
  // The negative margin offsets the wider border, so that selection moves no other chip.
  selectedChip: {
    margin: BORDER_WIDTH.regular - BORDER_WIDTH.selected,
    borderWidth: BORDER_WIDTH.selected,
    borderColor: palette.primary,
    backgroundColor: palette.primaryContainer,
  },
  label: {
    ...TEXT_STYLES.control,
    minWidth: SPACING.lg + SPACING.xs,
    textAlign: 'center',
    marginVertical: (SIZE.touchTarget - TEXT_STYLES.control.lineHeight) / 2,
  },
  selectedLabel: { fontFamily: FONT_FAMILY.semibold },
}));
