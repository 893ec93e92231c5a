import { selectCustomFields, writeCustomFields } from '@/db/repositories/custom-field-repository';
import {
  isNameTaken,
  isSameName,
  listActiveFields,
  type CustomField,
  type CustomFieldDefinition,
} from '@dockleaf/core/custom-field/custom-field';
import {
  createCustomFieldFormSchema,
  type CustomFieldFormValues,
} from '@dockleaf/core/custom-field/custom-field-form';
import { createFailure, createSuccess, type Result } from '@dockleaf/core/result';
import type { ServiceContext } from './app-services';
import { hasEntitlement } from './entitlement-service';

type ChangeResult<Code extends string> = Result<void, Code | 'subscription_required'>;

export interface SaveCustomFieldInput {
  /** Null creates a field. */
  fieldId: string | null;
  formValues: CustomFieldFormValues;
}

export interface MoveCustomFieldInput {
  fieldId: string;
  /** The new index among the active fields. */
  targetIndex: number;
}

export function loadCustomFields({ database }: ServiceContext): Promise<CustomField[]> {
  return database.runExclusive(selectCustomFields);
}

export function saveCustomField(
  context: ServiceContext,
  { fieldId, formValues }: SaveCustomFieldInput,
): Promise<ChangeResult<'field_not_found' | 'input_invalid'>> {
  return applyFieldChange(context, (fields) => {
    const storedField = fields.find(({ id }) => id === fieldId) ?? null;
    if (fieldId !== null && !storedField) return createFailure('field_not_found');

    const parseResult = createCustomFieldFormSchema(storedField, fields).safeParse(formValues);
    if (!parseResult.success) return createFailure('input_invalid');

    const field = storedField
      ? { ...storedField, ...parseResult.data }
      : activateField({ ...parseResult.data, id: context.generateId() }, fields);
    return createSuccess([field]);
  });
}

/** Restores an archived field of the same name and type, so that exports keep one column for it. */
export function addSuggestedField(
  context: ServiceContext,
  suggestion: CustomFieldDefinition,
): Promise<ChangeResult<'name_taken'>> {
  return applyFieldChange(context, (fields) => {
    if (isNameTaken(suggestion.name, fields)) return createFailure('name_taken');
    const archivedField = fields.find(
      ({ name, type }) => type === suggestion.type && isSameName(name, suggestion.name),
    );
    const field = archivedField ?? { ...suggestion, id: context.generateId() };
    return createSuccess([activateField(field, fields)]);
  });
}

export function moveCustomField(
  context: ServiceContext,
  { fieldId, targetIndex }: MoveCustomFieldInput,
): Promise<ChangeResult<'field_not_found'>> {
  return applyFieldChange(context, (fields) => {
    const activeFields = listActiveFields(fields);
    const movedField = activeFields.find(({ id }) => id === fieldId);
    if (!movedField) return createFailure('field_not_found');

    const orderedFields = activeFields.filter((field) => field !== movedField);
    orderedFields.splice(Math.max(targetIndex, 0), 0, movedField);
    return createSuccess(orderedFields.map((field, order) => ({ ...field, order })));
  });
}

export function archiveCustomField(
  context: ServiceContext,
  fieldId: string,
): Promise<ChangeResult<'field_not_found'>> {
  return applyFieldChange(context, (fields) => {
    const field = fields.find(({ id }) => id === fieldId);
    return field ? createSuccess([{ ...field, archived: true }]) : createFailure('field_not_found');
  });
}

export function restoreCustomField(
  context: ServiceContext,
  fieldId: string,
): Promise<ChangeResult<'field_not_found' | 'name_taken'>> {
  return applyFieldChange(context, (fields) => {
    const field = fields.find(({ id }) => id === fieldId);
    if (!field) return createFailure('field_not_found');
    if (!field.archived) return createSuccess([]);
    if (isNameTaken(field.name, fields)) return createFailure('name_taken');
    return createSuccess([activateField(field, fields)]);
  });
}

/** Checks the entitlement, then reads the fields and writes the changed ones in one transaction. */
async function applyFieldChange<Code extends string>(
  context: ServiceContext,
  getChangedFields: (fields: CustomField[]) => Result<CustomField[], Code>,
): Promise<ChangeResult<Code>> {
  if (!hasEntitlement(context)) return createFailure('subscription_required');
  return context.database.runTransaction(async (connection) => {
    const result = getChangedFields(await selectCustomFields(connection));
    if (!result.ok) return result;
    await writeCustomFields(connection, result.value);
    return createSuccess();
  });
}

/** Returns `field` as an active field that is ordered after all of `fields`. */
function activateField(
  field: Omit<CustomField, 'order' | 'archived'>,
  fields: CustomField[],
): CustomField {
  return { ...field, archived: false, order: (fields.at(-1)?.order ?? -1) + 1 };
}
