import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { ProgressMeter } from '@/components/ui/ProgressMeter';
import { SPACING } from '@/constants/layout';
import type { ExportGeneration } from '@/hooks/use-export-generation';
import { messages } from '@/i18n/messages';

interface GenerateFooterProps {
  generation: ExportGeneration;
  disabled: boolean;
}

/** Cancel appears above Generate, so that the second press of a double press cannot hit it. */
export function GenerateFooter({ generation, disabled }: GenerateFooterProps): ReactNode {
  const { handleSubmit } = useFormContext();
  const { progress, errorMessage, startGeneration, cancelGeneration } = generation;

  function submitForm(): void {
    Keyboard.dismiss();
    void handleSubmit(startGeneration)();
  }

  return (
    <>
      {errorMessage !== null && <Notice tone="error" message={errorMessage} />}
      {progress && (
        <View style={styles.progressRow}>
          <View style={styles.meter}>
            <ProgressMeter
              label={messages.export.stages[progress.stage]}
              fraction={progress.fraction}
            />
          </View>
          <ActionButton variant="text" label={messages.common.cancel} onPress={cancelGeneration} />
        </View>
      )}
      <ActionButton
        label={messages.export.generate}
        disabled={disabled || progress !== null}
        onPress={submitForm}
      />
    </>
  );
}

const styles = StyleSheet.create({
  progressRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  meter: { flex: 1 },
});
