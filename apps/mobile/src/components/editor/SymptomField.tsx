import type { ReactNode } from 'react';
import { FormSection } from '@/components/form/FormSection';
import { KindChips } from '@/components/reaction/KindChips';
import { useReactionField } from '@/hooks/use-reaction-form';
import { messages } from '@/i18n/messages';
import { SYMPTOM_KINDS } from '@dockleaf/core/reaction/reaction';
import { SYMPTOM_KIND_LABELS } from '@dockleaf/core/reaction/reaction-labels';

export function SymptomField(): ReactNode {
  const { field } = useReactionField('symptoms');
  return (
    <FormSection title={messages.editor.symptoms}>
      <KindChips
        kinds={SYMPTOM_KINDS}
        labels={SYMPTOM_KIND_LABELS}
        selectedKinds={field.value}
        onChange={field.onChange}
      />
    </FormSection>
  );
}
