import { BackupError } from './backup-error';
import {
  MAX_BACKUP_CHOICE_COUNT,
  MAX_BACKUP_FIELD_COUNT,
  MAX_BACKUP_REACTION_COUNT,
  type BackupField,
} from './backup-format';

export function assertReactionLimit(reactionCount: number): void {
  if (reactionCount > MAX_BACKUP_REACTION_COUNT) throw new BackupError('reaction_limit_exceeded');
}

export function assertFieldLimits(fields: BackupField[]): void {
  assertSizeLimit(fields.length, MAX_BACKUP_FIELD_COUNT);
  for (const { choices } of fields) assertSizeLimit(choices?.length ?? 0, MAX_BACKUP_CHOICE_COUNT);
}

export function assertSizeLimit(size: number, maxSize: number): void {
  if (size > maxSize) throw new BackupError('size_limit_exceeded');
}
