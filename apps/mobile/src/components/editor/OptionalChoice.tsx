import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { SelectableChip } from '@/components/ui/SelectableChip';
import { Touchable } from '@/components/ui/Touchable';
import { WrapRow } from '@/components/ui/WrapRow';
import { SIZE, SPACING } from '@/constants/layout';
import { usePalette } from '@/hooks/use-palette';
import { messages } from '@/i18n/messages';

interface OptionalChoiceProps<Value> {
  label: string;
  hint?: string;
  options: { value: Value; label: string }[];
  /** Null means not recorded. */
  value: Value | null;
  onChange: (value: Value | null) => void;
}

/** A single choice that can be left empty or cleared. */
export function OptionalChoice<Value extends string | number>({
  label,
  hint,
  options,
  value,
  onChange,
}: OptionalChoiceProps<Value>): ReactNode {
  const palette = usePalette();
  return (
    <View>
      <View style={styles.labelRow}>
        <AppText weight="medium" style={styles.label}>
          {label}
          {hint ? <AppText variant="secondary" muted>{` · ${hint}`}</AppText> : null}
        </AppText>
        {value !== null && (
          <Touchable
            aria-label={messages.editor.formatClearField(label)}
            onPress={() => onChange(null)}
            style={styles.clearButton}>
            <AppText variant="control" weight="semibold" color={palette.primary}>
              {messages.common.clear}
            </AppText>
          </Touchable>
        )}
      </View>
      <WrapRow style={styles.options}>
        {options.map((option) => (
          <SelectableChip
            key={option.value}
            multiline
            label={option.label}
            accessibilityLabel={`${label}: ${option.label}`}
            selected={option.value === value}
            onPress={() => onChange(option.value === value ? null : option.value)}
          />
        ))}
      </WrapRow>
    </View>
  );
}

const styles = StyleSheet.create({
  labelRow: { flexDirection: 'row', alignItems: 'center', minHeight: SIZE.touchTarget },
  label: { flex: 1 },
  // Six stress chips fit on a row of a 320-point screen.
  options: { gap: SPACING.xs },
  clearButton: { alignSelf: 'stretch', justifyContent: 'center', paddingLeft: SPACING.md },
});
