// docs/backup-format.md describes the format. A released version never changes.
import type { CustomField } from '../custom-field/custom-field';
import type { Reaction } from '../reaction/reaction';
import type { Reminder } from '../reminder/reminder';
import type { Settings } from '../settings/settings';
import type { Timestamp } from '../time/timestamp';

export const BACKUP_FORMAT_NAME = 'dockleaf-backup';
export const BACKUP_FORMAT_VERSION = 1;
export const BACKUP_MIME_TYPE = 'application/zip';

export const DOCUMENT_ENTRY_NAME = 'journal.json';
export const PHOTO_ENTRY_PREFIX = 'photos/';

export const MEGABYTE = 1_000_000;

// Both the writer and the reader enforce these limits. Within them, no archive needs ZIP64.
export const MAX_BACKUP_REACTION_COUNT = 100_000;
export const MAX_BACKUP_PHOTO_COUNT = 30_000;
export const MAX_BACKUP_FIELD_COUNT = 1000;
export const MAX_BACKUP_CHOICE_COUNT = 1000;
export const MAX_DOCUMENT_SIZE = 64 * MEGABYTE;
export const MAX_BACKUP_PHOTO_SIZE = 20 * MEGABYTE;
export const MAX_UNPACKED_SIZE = 4000 * MEGABYTE;

/** The index in `customFields` takes the role of `order`. */
export type BackupField = Omit<CustomField, 'order'>;
export type BackupReminder = Omit<Reminder, 'notificationIds'>;
export type ReportSettings = Pick<Settings, 'reportName' | 'lastExportFormat'>;

export interface BackupDocument {
  createdAt: Timestamp;
  reportSettings: ReportSettings;
  customFields: BackupField[];
  reminders: BackupReminder[];
  reactions: Reaction[];
}

/** Identifies the content of a reaction, because every change increases `updatedAt`. */
export type ReactionVersion = Pick<Reaction, 'id' | 'updatedAt'>;
