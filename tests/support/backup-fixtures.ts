import { strFromU8, strToU8, unzipSync, zipSync, type Zippable } from 'fflate';
import type { BackupDocument } from '@dockleaf/core/backup/backup-format';
import { parseLocalTime } from './fixtures';

export const BACKUP_TIME = parseLocalTime('2027-04-30T18:15');

type DocumentOverrides = Partial<Record<keyof BackupDocument | 'format' | 'version', unknown>>;

/** By default, the JSON value of an empty backup. */
export function buildBackupJson(overrides: DocumentOverrides = {}) {
  return {
    format: 'dockleaf-backup',
    version: 1,
    createdAt: BACKUP_TIME,
    reportSettings: { reportName: '', lastExportFormat: 'pdf' },
    customFields: [],
    reminders: [],
    reactions: [],
    ...overrides,
  };
}

/** Builds a backup without the app's writer, so that it can hold anything. */
export function buildBackupFile(overrides: DocumentOverrides = {}, otherEntries: Zippable = {}) {
  const document = strToU8(JSON.stringify(buildBackupJson(overrides)));
  return zipSync({ 'journal.json': document, ...otherEntries }, { mtime: BACKUP_TIME });
}

export function readBackupJson(file: Uint8Array) {
  return JSON.parse(strFromU8(unzipSync(file)['journal.json']!));
}
