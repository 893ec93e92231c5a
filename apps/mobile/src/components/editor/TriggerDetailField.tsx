import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { messages } from '@/i18n/messages';
import type { TriggerKind } from '@dockleaf/core/reaction/reaction';
import type { ReactionFormValues } from '@dockleaf/core/reaction/reaction-form';
import {
  includesTriggerName,
  toggleTriggerName,
  type TriggerName,
} from '@dockleaf/core/reaction/trigger-names';
import { EditorTextField } from './EditorTextField';
import { SuggestionChips } from './SuggestionChips';

interface TriggerDetailFieldProps {
  kind: TriggerKind;
  suggestions: TriggerName[];
}

export function TriggerDetailField({ kind, suggestions }: TriggerDetailFieldProps): ReactNode {
  const name = `triggerDetails.${kind}` as const;
  const { control, setValue } = useFormContext<ReactionFormValues>();
  const detail = useWatch({ control, name });
  const knownNames = suggestions.filter((suggestion) => suggestion.kind === kind);
  const chips = knownNames.map((suggestion) => ({
    label: suggestion.label,
    selected: includesTriggerName(detail, suggestion),
    onPress: () =>
      setValue(name, toggleTriggerName(detail, suggestion, knownNames), { shouldValidate: true }),
  }));
  return (
    <>
      <EditorTextField name={name} label={messages.editor.triggerDetailLabels[kind]} />
      <SuggestionChips chips={chips} />
    </>
  );
}
