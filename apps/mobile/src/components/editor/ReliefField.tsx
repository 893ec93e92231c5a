import type { ReactNode } from 'react';
import { FormSection } from '@/components/form/FormSection';
import { KindChips } from '@/components/reaction/KindChips';
import { useReactionField } from '@/hooks/use-reaction-form';
import { messages } from '@/i18n/messages';
import { RELIEF_KINDS } from '@dockleaf/core/reaction/reaction';
import type { MedicationFormValues } from '@dockleaf/core/reaction/reaction-form';
import { RELIEF_KIND_LABELS } from '@dockleaf/core/reaction/reaction-labels';
import { MedicationFields } from './MedicationFields';

interface ReliefFieldProps {
  suggestions: MedicationFormValues[];
}

export function ReliefField({ suggestions }: ReliefFieldProps): ReactNode {
  const { field } = useReactionField('reliefKinds');
  return (
    <FormSection title={messages.editor.relief}>
      <KindChips
        kinds={RELIEF_KINDS}
        labels={RELIEF_KIND_LABELS}
        selectedKinds={field.value}
        onChange={field.onChange}
      />
      {field.value.includes('medication') && <MedicationFields suggestions={suggestions} />}
    </FormSection>
  );
}
