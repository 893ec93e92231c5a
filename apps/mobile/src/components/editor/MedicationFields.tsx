import type { ReactNode } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { IconAction } from '@/components/ui/IconAction';
import { SPACING } from '@/constants/layout';
import { usePressThrottle } from '@/hooks/use-press-throttle';
import { messages } from '@/i18n/messages';
import { MAX_MEDICATION_COUNT } from '@dockleaf/core/reaction/reaction';
import {
  createEmptyMedication,
  type MedicationFormValues,
  type ReactionFormValues,
} from '@dockleaf/core/reaction/reaction-form';
import { EditorTextField } from './EditorTextField';
import { MedicationSuggestions } from './MedicationSuggestions';

/** At a font scale of 1. When both do not fit, the dose moves to its own line. */
const MIN_INPUT_WIDTH = { name: 170, dose: 90 };

interface MedicationFieldsProps {
  suggestions: MedicationFormValues[];
}

export function MedicationFields({ suggestions }: MedicationFieldsProps): ReactNode {
  const { control } = useFormContext<ReactionFormValues>();
  const rows = useFieldArray({ control, name: 'medications' });
  const throttlePress = usePressThrottle();
  const { fontScale } = useWindowDimensions();
  const hasSeveralRows = rows.fields.length > 1;

  function getSpokenLabel(label: string, index: number): string {
    return index === 0 ? label : `${label} ${index + 1}`;
  }

  return (
    <>
      {rows.fields.map(({ id }, index) => (
        <View key={id} style={styles.row}>
          <View style={styles.inputs}>
            <EditorTextField
              name={`medications.${index}.medicationName`}
              label={messages.editor.medicationName}
              accessibilityLabel={getSpokenLabel(messages.editor.medicationName, index)}
              autoCorrect={false}
              style={[styles.input, { flexBasis: MIN_INPUT_WIDTH.name * fontScale }]}
            />
            <EditorTextField
              name={`medications.${index}.dose`}
              label={messages.editor.dose}
              accessibilityLabel={getSpokenLabel(messages.editor.dose, index)}
              autoCapitalize="none"
              autoCorrect={false}
              style={[styles.input, { flexBasis: MIN_INPUT_WIDTH.dose * fontScale }]}
            />
          </View>
          {hasSeveralRows && (
            <IconAction
              plain
              icon="close"
              label={messages.editor.formatRemoveMedication(index + 1)}
              onPress={() => throttlePress(() => rows.remove(index))}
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
  row: { flexDirection: 'row', alignItems: 'center' },
  inputs: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  input: { flexGrow: 1, flexShrink: 1 },
  addButton: { alignSelf: 'flex-start' },
});
