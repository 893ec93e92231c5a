import type { ReactNode } from 'react';
import type { PressThrottle } from '@/hooks/use-press-throttle';
import { useServiceAction } from '@/hooks/use-service-action';
import { useSnackbar } from '@/hooks/use-snackbar';
import { messages } from '@/i18n/messages';
import { restoreCustomField } from '@/services/custom-field-service';
import type { CustomField } from '@dockleaf/core/custom-field/custom-field';
import { FieldActionRow } from './FieldActionRow';
import { FieldGroup } from './FieldGroup';

interface ArchivedFieldListProps {
  fields: CustomField[];
  throttlePress: PressThrottle;
}

export function ArchivedFieldList({ fields, throttlePress }: ArchivedFieldListProps): ReactNode {
  const text = messages.customFields;
  const showSnackbar = useSnackbar();
  const restoreAction = useServiceAction(restoreCustomField, {
    errorMessages: text.activationErrors,
    onSuccess: () => showSnackbar(text.restored),
  });
  const archivedFields = fields.filter((field) => field.archived);

  return (
    <FieldGroup label={text.archivedLabel} hint={text.archivedHint}>
      {archivedFields.map((field) => (
        <FieldActionRow
          key={field.id}
          field={field}
          actionLabel={text.restore}
          onPress={() => throttlePress(() => restoreAction.execute(field.id))}
        />
      ))}
    </FieldGroup>
  );
}
