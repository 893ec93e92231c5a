import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { messages } from '@/i18n/messages';
import type { ReactionFormValues } from '@dockleaf/core/reaction/reaction-form';
import { EditorTextField } from './EditorTextField';
import { SuggestionChips } from './SuggestionChips';

interface LocationFieldProps {
  suggestions: string[];
}

export function LocationField({ suggestions }: LocationFieldProps): ReactNode {
  const { control, setValue } = useFormContext<ReactionFormValues>();
  const locationLabel = useWatch({ control, name: 'locationLabel' });
  const chips = suggestions.map((label) => {
    const selected = label === locationLabel;
    return {
      label,
      selected,
      onPress: () => setValue('locationLabel', selected ? '' : label, { shouldValidate: true }),
    };
  });
  return (
    <>
      <EditorTextField name="locationLabel" label={messages.editor.location} />
      <SuggestionChips chips={chips} />
    </>
  );
}
