import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from 'react-native-paper';
import { SIZE, SPACING } from '@/constants/layout';
import { FONT_FAMILY, TEXT_STYLES } from '@/constants/typography';
import { usePalette } from '@/hooks/use-palette';
import { useServices } from '@/hooks/use-services';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { useControlStyles } from './control-styles';
import { Touchable } from './Touchable';

/** The longest kind label fits on one line of a 320-point screen at this font scale. */
const MAX_FONT_SCALE = 1.7;

interface SelectableChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconName;
  accessibilityLabel?: string;
  /** Wraps a long label, and omits `icon`. */
  multiline?: boolean;
}

export function SelectableChip({
  label,
  onPress,
  selected = false,
  icon,
  accessibilityLabel = label,
  multiline,
}: SelectableChipProps): ReactNode {
  const palette = usePalette();
  const controlStyles = useControlStyles();
  const { haptics } = useServices();
  const color = selected ? palette.onPrimaryContainer : palette.onSurface;
  const chipStyle = [controlStyles.chip, selected && controlStyles.selectedChip];
  const labelStyle = [styles.label, selected && styles.selectedLabel, { color }];

  function handlePress(): void {
    haptics.signalSelection();
    onPress();
  }

  // Paper's `Chip` always truncates its label to one line.
  if (multiline) {
    return (
      <Touchable
        aria-label={accessibilityLabel}
        accessibilityState={{ selected }}
        onPress={handlePress}
        style={[chipStyle, styles.multilineChip]}>
        <AppText maxFontSizeMultiplier={MAX_FONT_SCALE} style={labelStyle}>
          {label}
        </AppText>
      </Touchable>
    );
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
      style={chipStyle}
      textStyle={labelStyle}>
      {label}
    </Chip>
  );
}

const styles = StyleSheet.create({
  multilineChip: { paddingHorizontal: SPACING.md },
  label: {
    ...TEXT_STYLES.control,
    textAlign: 'center',
    marginVertical: (SIZE.touchTarget - TEXT_STYLES.control.lineHeight) / 2,
  },
  selectedLabel: { fontFamily: FONT_FAMILY.semibold },
});
