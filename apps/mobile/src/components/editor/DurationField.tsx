import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldAnchor } from '@/components/form/FieldAnchor';
import { FieldError } from '@/components/form/FieldError';
import { FormSection } from '@/components/form/FormSection';
import { TextField } from '@/components/form/TextField';
import { AppText } from '@/components/ui/AppText';
import { SelectableChip } from '@/components/ui/SelectableChip';
import { Toggle } from '@/components/ui/Toggle';
import { WrapRow } from '@/components/ui/WrapRow';
import { SPACING } from '@/constants/layout';
import { useReactionField } from '@/hooks/use-reaction-form';
import { messages } from '@/i18n/messages';
import { formatMinutes } from '@dockleaf/core/time/time-format';

const PRESET_DURATIONS_MIN = [15, 30, 60, 240];
const MIN_INPUT_WIDTH = 96;

interface DurationFieldProps {
  autoFocus: boolean;
}

export function DurationField({ autoFocus }: DurationFieldProps): ReactNode {
  const ongoingField = useReactionField('ongoing').field;
  const { field, fieldState } = useReactionField('durationMin');

  function renderPreset(minutes: number): ReactNode {
    const isSelected = field.value === String(minutes);
    return (
      <SelectableChip
        key={minutes}
        label={formatMinutes(minutes)}
        selected={isSelected}
        onPress={() => field.onChange(isSelected ? '' : String(minutes))}
      />
    );
  }

  const ongoingToggle = (
    <WrapRow>
      <AppText aria-hidden>{messages.editor.ongoing}</AppText>
      <Toggle
        label={messages.editor.ongoing}
        value={ongoingField.value}
        onChange={ongoingField.onChange}
      />
    </WrapRow>
  );
  return (
    <FieldAnchor field={field}>
      <FormSection title={messages.editor.duration} accessory={ongoingToggle}>
        {ongoingField.value ? (
          <AppText variant="secondary" muted>
            {messages.editor.ongoingHint}
          </AppText>
        ) : (
          <>
            <WrapRow>
              <View style={styles.input}>
                <TextField
                  label={messages.editor.minutes}
                  keyboardType="number-pad"
                  autoFocus={autoFocus}
                  value={field.value}
                  onChangeText={field.onChange}
                />
              </View>
              <WrapRow style={styles.presets}>{PRESET_DURATIONS_MIN.map(renderPreset)}</WrapRow>
            </WrapRow>
            {fieldState.invalid && (
              <FieldError message={messages.editor.fieldErrors.duration_invalid} />
            )}
          </>
        )}
      </FormSection>
    </FieldAnchor>
  );
}

const styles = StyleSheet.create({
  input: { flexGrow: 1, flexBasis: MIN_INPUT_WIDTH },
  presets: { flexShrink: 1, gap: SPACING.xs },
});
