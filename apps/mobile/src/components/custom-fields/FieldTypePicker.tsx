import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { FormSection } from '@/components/form/FormSection';
import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { RadioOption } from '@/components/ui/RadioOption';
import { RowGroup } from '@/components/ui/RowGroup';
import { ICON_SIZE } from '@/constants/layout';
import { usePalette } from '@/hooks/use-palette';
import { messages } from '@/i18n/messages';
import { CUSTOM_FIELD_TYPES, type CustomFieldType } from '@dockleaf/core/custom-field/custom-field';
import type { CustomFieldFormValues } from '@dockleaf/core/custom-field/custom-field-form';
import { getTypeRowProps } from './field-row-props';

interface FieldTypePickerProps {
  readOnly: boolean;
}

export function FieldTypePicker({ readOnly }: FieldTypePickerProps): ReactNode {
  const palette = usePalette();
  const { field } = useController<CustomFieldFormValues, 'type'>({ name: 'type' });

  function renderOption(type: CustomFieldType): ReactNode {
    const rowProps = getTypeRowProps(type);
    const isChecked = type === field.value;
    return (
      <RadioOption
        key={type}
        label={rowProps.title}
        checked={isChecked}
        onSelect={() => field.onChange(type)}
        style={null}>
        <ListRow {...rowProps}>
          <AppIcon
            name={isChecked ? 'radio-button-on' : 'radio-button-off'}
            color={isChecked ? palette.primary : palette.outline}
            size={ICON_SIZE.lg}
          />
        </ListRow>
      </RadioOption>
    );
  }

  return (
    <FormSection title={messages.customFields.type}>
      <AppText variant="secondary" muted>
        {messages.customFields.typeHint}
      </AppText>
      {readOnly ? (
        <RowGroup>
          <ListRow {...getTypeRowProps(field.value)} />
        </RowGroup>
      ) : (
        <View role="radiogroup" aria-label={messages.customFields.type}>
          <RowGroup>{CUSTOM_FIELD_TYPES.map(renderOption)}</RowGroup>
        </View>
      )}
    </FormSection>
  );
}
