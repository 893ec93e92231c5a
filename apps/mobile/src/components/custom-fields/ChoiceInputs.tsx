import type { ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FormSection } from '@/components/form/FormSection';
import { FormTextField } from '@/components/form/FormTextField';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { IconAction } from '@/components/ui/IconAction';
import { RowGroup } from '@/components/ui/RowGroup';
import { SPACING } from '@/constants/layout';
import { usePressThrottle } from '@/hooks/use-press-throttle';
import { messages } from '@/i18n/messages';
import { MAX_CHOICE_COUNT, MIN_CHOICE_COUNT } from '@dockleaf/core/custom-field/custom-field';
import type { CustomFieldFormValues } from '@dockleaf/core/custom-field/custom-field-form';

interface ChoiceInputsProps {
  storedChoices: string[];
}

export function ChoiceInputs({ storedChoices }: ChoiceInputsProps): ReactNode {
  const text = messages.customFields;
  const throttlePress = usePressThrottle();
  const type = useWatch<CustomFieldFormValues, 'type'>({ name: 'type' });
  const inputs = useFieldArray<CustomFieldFormValues>({ name: 'newChoices' });
  const choiceCount = storedChoices.length + inputs.fields.length;

  function renderInput({ id }: { id: string }, index: number): ReactNode {
    const position = storedChoices.length + index + 1;
    const isAddedByUser = position > MIN_CHOICE_COUNT;
    return (
      <View key={id} style={styles.inputRow}>
        <FormTextField<CustomFieldFormValues>
          name={`newChoices.${index}.text`}
          label={text.formatChoiceLabel(position)}
          errorMessages={text.fieldErrors}
          autoFocus={isAddedByUser}
          style={styles.input}
        />
        {choiceCount > MIN_CHOICE_COUNT && (
          <View style={styles.removeButton}>
            <IconAction
              plain
              icon="close"
              label={text.formatRemoveChoiceLabel(position)}
              onPress={() => throttlePress(() => inputs.remove(index))}
            />
          </View>
        )}
      </View>
    );
  }

  if (type !== 'choice') return null;
  return (
    <FormSection title={text.choices}>
      <AppText variant="secondary" muted>
        {text.choicesHint}
      </AppText>
      {storedChoices.length > 0 && (
        <RowGroup>
          {storedChoices.map((choice) => (
            <AppText key={choice} style={styles.storedChoice}>
              {choice}
            </AppText>
          ))}
        </RowGroup>
      )}
      {inputs.fields.map(renderInput)}
      {choiceCount < MAX_CHOICE_COUNT && (
        <ActionButton
          variant="tonal"
          compact
          icon="add"
          label={text.addChoice}
          onPress={() => throttlePress(() => inputs.append({ text: '' }))}
        />
      )}
    </FormSection>
  );
}

const styles = StyleSheet.create({
  storedChoice: { paddingVertical: SPACING.md },
  inputRow: { flexDirection: 'row', gap: SPACING.xs },
  input: { flex: 1 },
  removeButton: { paddingTop: SPACING.sm },
});
