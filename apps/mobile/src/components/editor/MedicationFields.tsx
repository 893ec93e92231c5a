import type { ReactNode } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { IconAction } from '@/components/ui/IconAction';
import { SPACING } from '@/constants/layout';
import { messages } from '@/i18n/messages';
import { MAX_MEDICATION_COUNT } from '@dockleaf/core/reaction/reaction';
import {
  createEmptyMedication,
  type MedicationFormValues,
  type ReactionFormValues,
} from '@dockleaf/core/reaction/reaction-form';
import { EditorTextField } from './EditorTextField';
import { MedicationSuggestions } from './MedicationSuggestions';

interface MedicationFieldsProps {
  suggestions: MedicationFormValues[];
}

export function MedicationFields({ suggestions }: MedicationFieldsProps): ReactNode {
  const { control } = useFormContext<ReactionFormValues>();
  const rows = useFieldArray({ control, name: 'medications' });
  const hasSeveralRows = rows.fields.length > 1;

  function getSpokenLabel(label: string, index: number): string {
    return index === 0 ? label : `${label} ${index + 1}`;
  }

  return (
    <>
      {rows.fields.map(({ id }, index) => (
        <View key={id} style={styles.row}>
          <EditorTextField
            name={`medications.${index}.medicationName`}
            label={messages.editor.medicationName}
            accessibilityLabel={getSpokenLabel(messages.editor.medicationName, index)}
            autoCorrect={false}
            style={styles.name}
          />
          <EditorTextField
            name={`medications.${index}.dose`}
            label={messages.editor.dose}
            accessibilityLabel={getSpokenLabel(messages.editor.dose, index)}
            autoCapitalize="none"
            autoCorrect={false}
            style={styles.dose}
          />
          {hasSeveralRows && (
            <IconAction
              plain
              icon="close"
              label={messages.editor.formatRemoveMedication(index + 1)}
              onPress={() => rows.remove(index)}
            />
          )}
        </View>
      ))}
      {rows.fields.length < MAX_MEDICATION_COUNT && (
        <>
          <MedicationSuggestions suggestions={suggestions} onChange={rows.replace} />
          <ActionButton
            variant="text"
            compact
            icon="add"
            label={messages.editor.addMedication}
            onPress={() => rows.append(createEmptyMedication())}
            style={styles.addButton}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  name: { flex: 2 },
  dose: { flex: 1 },
  addButton: { alignSelf: 'flex-start' },
});
