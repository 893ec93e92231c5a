import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { FieldAnchor } from '@/components/form/FieldAnchor';
import { FieldError } from '@/components/form/FieldError';
import { FormSection } from '@/components/form/FormSection';
import { KindChips } from '@/components/reaction/KindChips';
import { useReactionField } from '@/hooks/use-reaction-form';
import { messages } from '@/i18n/messages';
import { TRIGGER_KINDS } from '@dockleaf/core/reaction/reaction';
import { hasRequiredContent, type ReactionFormValues } from '@dockleaf/core/reaction/reaction-form';
import { TRIGGER_KIND_LABELS } from '@dockleaf/core/reaction/reaction-labels';
import type { TriggerName } from '@dockleaf/core/reaction/trigger-names';
import { TriggerDetailField } from './TriggerDetailField';

interface TriggerFieldProps {
  suggestions: TriggerName[];
}

export function TriggerField({ suggestions }: TriggerFieldProps): ReactNode {
  const { field, fieldState } = useReactionField('triggerKinds');
  // A symptom or a note also resolves this field's error, without revalidating the field.
  const hasContent = useWatch({ compute: (form: ReactionFormValues) => hasRequiredContent(form) });
  return (
    <FieldAnchor field={field}>
      <FormSection title={messages.editor.triggers}>
        <KindChips
          kinds={TRIGGER_KINDS}
          labels={TRIGGER_KIND_LABELS}
          selectedKinds={field.value}
          onChange={field.onChange}
        />
        {fieldState.invalid && !hasContent && (
          <FieldError message={messages.editor.fieldErrors.content_required} />
        )}
        {field.value.map((kind) => (
          <TriggerDetailField key={kind} kind={kind} suggestions={suggestions} />
        ))}
      </FormSection>
    </FieldAnchor>
  );
}
