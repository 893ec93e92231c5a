import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  BORDER_WIDTH,
  RADIUS,
  SINGLE_LINE_MAX_FONT_SCALE,
  SIZE,
  SPACING,
} from '@/constants/layout';
import { createStyleHook } from '@/hooks/use-palette';
import { AppText } from './AppText';
import { RadioOption } from './RadioOption';

interface SegmentedPickerProps<Value> {
  /** The spoken name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedPicker<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedPickerProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <RadioOption
            key={option.value}
            label={option.label}
            checked={isSelected}
            onSelect={() => onChange(option.value)}
            hitSlop={SPACING.xxs}
            style={[styles.segment, isSelected && styles.selectedSegment]}>
            <AppText
              variant="control"
              weight={isSelected ? 'semibold' : 'medium'}
              muted={!isSelected}
              centered
              maxFontSizeMultiplier={SINGLE_LINE_MAX_FONT_SCALE}>
              {option.label}
            </AppText>
          </RadioOption>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: SPACING.xxs,
    borderRadius: RADIUS.control,
    backgroundColor: palette.surfaceVariant,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minWidth: SIZE.touchTarget,
    paddingHorizontal: SPACING.xs,
    minHeight: SIZE.touchTarget - 2 * SPACING.xxs,
    borderRadius: RADIUS.control - SPACING.xxs,
    borderWidth: BORDER_WIDTH.regular,
    borderColor: palette.surfaceVariant,
  },
  selectedSegment: { borderColor: palette.outline, backgroundColor: palette.surface },
}));
