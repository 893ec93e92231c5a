import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import { SINGLE_LINE_MAX_FONT_SCALE } from '@/constants/layout';
import { usePalette } from '@/hooks/use-palette';
import type { PressThrottle } from '@/hooks/use-press-throttle';
import { useServiceAction } from '@/hooks/use-service-action';
import { useSnackbar } from '@/hooks/use-snackbar';
import { messages } from '@/i18n/messages';
import { restoreCustomField } from '@/services/custom-field-service';
import type { CustomField } from '@dockleaf/core/custom-field/custom-field';
import { FieldGroup } from './FieldGroup';

interface ArchivedFieldListProps {
  fields: CustomField[];
  throttlePress: PressThrottle;
}

export function ArchivedFieldList({ fields, throttlePress }: ArchivedFieldListProps): ReactNode {
  const text = messages.customFields;
  const palette = usePalette();
  const showSnackbar = useSnackbar();
  const restoreAction = useServiceAction(restoreCustomField, {
    errorMessages: text.activationErrors,
    onSuccess: () => showSnackbar(text.restored),
  });
  const archivedFields = fields.filter((field) => field.archived);

  return (
    <FieldGroup label={text.archivedLabel} hint={text.archivedHint}>
      {archivedFields.map(({ id, name, type }) => (
        <Touchable
          key={id}
          aria-label={text.formatRestoreLabel(name)}
          onPress={() => throttlePress(() => restoreAction.execute(id))}>
          <ListRow title={name} subtitle={text.types[type].title}>
            <AppText
              variant="control"
              weight="semibold"
              color={palette.primary}
              maxFontSizeMultiplier={SINGLE_LINE_MAX_FONT_SCALE}>
              {text.restore}
            </AppText>
          </ListRow>
        </Touchable>
      ))}
    </FieldGroup>
  );
}
