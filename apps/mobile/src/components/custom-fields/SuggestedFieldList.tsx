import type { ReactNode } from 'react';
import { AppIcon } from '@/components/ui/AppIcon';
import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import { ICON_SIZE } from '@/constants/layout';
import { usePalette } from '@/hooks/use-palette';
import type { PressThrottle } from '@/hooks/use-press-throttle';
import { useServiceAction } from '@/hooks/use-service-action';
import { useSnackbar } from '@/hooks/use-snackbar';
import { messages } from '@/i18n/messages';
import { addSuggestedField } from '@/services/custom-field-service';
import { isNameTaken, type CustomField } from '@dockleaf/core/custom-field/custom-field';
import { getFieldRowProps } from './field-row-props';
import { FieldGroup } from './FieldGroup';

interface SuggestedFieldListProps {
  fields: CustomField[];
  throttlePress: PressThrottle;
}

export function SuggestedFieldList({ fields, throttlePress }: SuggestedFieldListProps): ReactNode {
  const text = messages.customFields;
  const palette = usePalette();
  const showSnackbar = useSnackbar();
  const addAction = useServiceAction(addSuggestedField, {
    errorMessages: text.activationErrors,
    onSuccess: (_value, { name }) => showSnackbar(text.formatAdded(name)),
  });
  const suggestions = text.suggestions.filter(({ name }) => !isNameTaken(name, fields));

  return (
    <FieldGroup label={text.suggestionsLabel} hint={text.suggestionsHint}>
      {suggestions.map((suggestion) => (
        <Touchable
          key={suggestion.name}
          aria-label={text.formatAddLabel(suggestion.name)}
          accessibilityHint={getFieldRowProps(suggestion).subtitle ?? undefined}
          onPress={() => throttlePress(() => addAction.execute(suggestion))}>
          <ListRow {...getFieldRowProps(suggestion)}>
            <AppIcon name="add-circle-outline" color={palette.primary} size={ICON_SIZE.lg} />
          </ListRow>
        </Touchable>
      ))}
    </FieldGroup>
  );
}
