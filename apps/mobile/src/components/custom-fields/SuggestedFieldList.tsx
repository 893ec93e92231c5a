import type { ReactNode } from 'react';
import type { PressThrottle } from '@/hooks/use-press-throttle';
import { useServiceAction } from '@/hooks/use-service-action';
import { useSnackbar } from '@/hooks/use-snackbar';
import { messages } from '@/i18n/messages';
import { addSuggestedField } from '@/services/custom-field-service';
import { isNameTaken, type CustomField } from '@dockleaf/core/custom-field/custom-field';
import { FieldActionRow } from './FieldActionRow';
import { FieldGroup } from './FieldGroup';

interface SuggestedFieldListProps {
  fields: CustomField[];
  throttlePress: PressThrottle;
}

export function SuggestedFieldList({ fields, throttlePress }: SuggestedFieldListProps): ReactNode {
  const text = messages.customFields;
  const showSnackbar = useSnackbar();
  const addAction = useServiceAction(addSuggestedField, {
    errorMessages: text.activationErrors,
    onSuccess: (_value, { name }) => showSnackbar(text.formatAdded(name)),
  });
  const suggestions = text.suggestions.filter(({ name }) => !isNameTaken(name, fields));

  return (
    <FieldGroup label={text.suggestionsLabel} hint={text.suggestionsHint}>
      {suggestions.map((suggestion) => (
        <FieldActionRow
          key={suggestion.name}
          field={suggestion}
          actionLabel={text.addSuggestion}
          onPress={() => throttlePress(() => addAction.execute(suggestion))}
        />
      ))}
    </FieldGroup>
  );
}
