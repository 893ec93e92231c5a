import {
  getNameKey,
  type CustomField,
  type CustomFieldType,
} from '@dockleaf/core/custom-field/custom-field';
import type { SqlConnection } from '@dockleaf/core/platform/sql-connection';
import { upsertRows } from './batch-insert';

interface CustomFieldRow {
  id: string;
  name: string;
  type: CustomFieldType;
  choices: string | null;
  sort_order: number;
  archived: number;
}

/** Returns the active and archived fields, by `order`. */
export async function selectCustomFields(connection: SqlConnection): Promise<CustomField[]> {
  const rows = await connection.queryRows<CustomFieldRow>(
    'SELECT * FROM custom_fields ORDER BY sort_order, id',
  );
  return rows.map((row) => ({
    id: row.id,
    name: row.name,
    type: row.type,
    choices: row.choices === null ? null : (JSON.parse(row.choices) as string[]),
    order: row.sort_order,
    archived: row.archived === 1,
  }));
}

export function writeCustomFields(connection: SqlConnection, fields: CustomField[]): Promise<void> {
  const rows = fields.map((field) => ({
    id: field.id,
    name: field.name,
    name_key: getNameKey(field.name),
    type: field.type,
    choices: field.choices && JSON.stringify(field.choices),
    sort_order: field.order,
    archived: Number(field.archived),
  }));
  return upsertRows(connection, 'custom_fields', rows);
}
