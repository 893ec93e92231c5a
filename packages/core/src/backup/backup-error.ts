import { CancellationError } from '../progress';
import { createFailure, createSuccess, type Failure, type Success } from '../result';

export type BackupErrorCode =
  | 'cancelled'
  | 'file_empty'
  | 'file_not_zip'
  | 'file_truncated'
  | 'file_damaged'
  | 'file_foreign'
  | 'archive_encrypted'
  | 'archive_unsupported'
  | 'archive_ambiguous'
  | 'document_malformed'
  | 'version_too_new'
  | 'record_invalid'
  | 'photo_missing'
  | 'reaction_limit_exceeded'
  | 'size_limit_exceeded';

export type RecordListName = 'customFields' | 'reminders' | 'reactions';

export interface RecordLocation {
  listName: RecordListName;
  index: number;
  recordCount: number;
  /** Null when the record is not an object. */
  propertyName: string | null;
}

export interface BackupFailure extends Failure<BackupErrorCode> {
  /** Set for `record_invalid`. */
  location?: RecordLocation;
}

export type BackupResult<Value> = Success<Value> | BackupFailure;

/** Carries an expected failure through the layers of the reader and writer to `catchBackupError`. */
export class BackupError extends Error {
  readonly failure: BackupFailure;

  constructor(code: BackupErrorCode, location?: RecordLocation) {
    super(`Backup operation failed with code ${code}`);
    this.failure = { ok: false, code, location };
  }
}

export async function catchBackupError<Value>(
  operation: Promise<Value>,
): Promise<BackupResult<Value>> {
  try {
    return createSuccess(await operation);
  } catch (error) {
    if (error instanceof BackupError) return error.failure;
    if (error instanceof CancellationError) return createFailure('cancelled');
    throw error;
  }
}

/** Returns the result of `decode`, and reports any error that it throws as `code`. */
export function decodeOrFail<Value>(decode: () => Value, code: BackupErrorCode): Value {
  try {
    return decode();
  } catch {
    throw new BackupError(code);
  }
}
