export const CUSTOM_FIELD_TYPES = ['text', 'number', 'yes_no', 'choice'] as const;
export const YES_NO_VALUES = ['yes', 'no'] as const;

export const MAX_FIELD_NAME_LENGTH = 40;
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

/** Field names, and the choices of one field, are compared by this key. */
export function getNameKey(name: string): string {
  return name.normalize('NFC').replace(/\s+/g, ' ').trim().toLowerCase();
}
