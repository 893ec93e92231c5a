import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { FormTextField } from '@/components/form/FormTextField';
import { SaveFooter } from '@/components/form/SaveFooter';
import { UnsavedChangesGuard } from '@/components/form/UnsavedChangesGuard';
import { ScrollPage } from '@/components/page/ScrollPage';
import { useServiceAction } from '@/hooks/use-service-action';
import { useServices } from '@/hooks/use-services';
import { messages } from '@/i18n/messages';
import { saveCustomField } from '@/services/custom-field-service';
import type { CustomField } from '@dockleaf/core/custom-field/custom-field';
import {
  createCustomFieldForm,
  createCustomFieldFormSchema,
  type CustomFieldFormValues,
} from '@dockleaf/core/custom-field/custom-field-form';
import { ArchiveFieldButton } from './ArchiveFieldButton';
import { ChoiceInputs } from './ChoiceInputs';
import { FieldTypePicker } from './FieldTypePicker';

interface FieldFormProps {
  header: ReactNode;
  storedField: CustomField | null;
  allFields: CustomField[];
}

export function FieldForm({ header, storedField, allFields }: FieldFormProps): ReactNode {
  const { haptics } = useServices();
  const [isFinished, setIsFinished] = useState(false);
  const schema = createCustomFieldFormSchema(storedField, allFields);
  const form = useForm<CustomFieldFormValues>({
    defaultValues: createCustomFieldForm(storedField),
    resolver: zodResolver(schema, undefined, { raw: true }),
  });
  const saveAction = useServiceAction(saveCustomField, {
    errorMessages: messages.customFields.saveErrors,
    errorDisplay: 'inline',
    onSuccess() {
      haptics.signalSuccess();
      setIsFinished(true);
    },
  });

  useEffect(() => {
    if (isFinished) router.dismissTo('/settings/custom-fields');
  }, [isFinished]);

  function submitForm(): void {
    const fieldId = storedField?.id ?? null;
    void form.handleSubmit((formValues) => saveAction.execute({ fieldId, formValues }))();
  }

  const footer = (
    <SaveFooter
      errorMessage={saveAction.errorMessage}
      loading={saveAction.isPending}
      onSave={submitForm}
    />
  );
  return (
    <FormProvider {...form}>
      <ScrollPage header={header} footer={footer}>
        <FormTextField<CustomFieldFormValues>
          name="name"
          label={messages.customFields.name}
          errorMessages={messages.customFields.fieldErrors}
        />
        <FieldTypePicker readOnly={storedField !== null} />
        <ChoiceInputs storedChoices={storedField?.choices ?? []} />
        {storedField && (
          <ArchiveFieldButton fieldId={storedField.id} onArchived={() => setIsFinished(true)} />
        )}
        <UnsavedChangesGuard hasUnsavedChanges={form.formState.isDirty && !isFinished} />
      </ScrollPage>
    </FormProvider>
  );
}
