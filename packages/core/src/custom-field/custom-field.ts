export const CUSTOM_FIELD_TYPES = ['text', 'number', 'yes_no', 'choice'] as const;
export const YES_NO_VALUES = ['yes', 'no'] as const;

export const MAX_FIELD_NAME_LENGTH = 40;
export const MAX_CHOICE_LENGTH = 40;
export const MIN_CHOICE_COUNT = 2;
export const MAX_CHOICE_COUNT = 20;
export const MAX_CUSTOM_VALUE_LENGTH = 500;

export type CustomFieldType = (typeof CUSTOM_FIELD_TYPES)[number];

export interface CustomField {
  id: string;
  name: string;
  type: CustomFieldType;
  /** Null unless `type` is `choice`. */
  choices: string[] | null;
  order: number;
  archived: boolean;
}

export type CustomFieldDefinition = Pick<CustomField, 'name' | 'type' | 'choices'>;

/** Field names, and the choices of one field, are compared by this key. */
export function getNameKey(name: string): string {
  return name.normalize('NFC').replace(/\s+/g, ' ').trim().toLowerCase();
}

export function isSameName(firstName: string, secondName: string): boolean {
  return getNameKey(firstName) === getNameKey(secondName);
}

export function listActiveFields(fields: CustomField[]): CustomField[] {
  return fields.filter((field) => !field.archived);
}

/** An archived field does not reserve its name. */
export function isNameTaken(name: string, fields: CustomField[]): boolean {
  return listActiveFields(fields).some((field) => isSameName(field.name, name));
}
