import type { Timestamp } from '../time/timestamp';

export const EXPORT_FORMATS = ['pdf', 'csv', 'html', 'txt'] as const;
export const MAX_REPORT_NAME_LENGTH = 100;

export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export interface Settings {
  disclaimerAcceptedAt: Timestamp | null;
  lastExportFormat: ExportFormat;
  /** The "Name on report". An empty string means none. */
  reportName: string;
  /** The time zone in which reminders are scheduled. Null unless a complete schedule exists. */
  reminderTimeZone: string | null;
  appLockEnabled: boolean;
  lastBackupAt: Timestamp | null;
  backupPromptDismissed: boolean;
}

export const INITIAL_SETTINGS: Settings = {
  disclaimerAcceptedAt: null,
  lastExportFormat: 'pdf',
  reportName: '',
  reminderTimeZone: null,
  appLockEnabled: false,
  lastBackupAt: null,
  backupPromptDismissed: false,
};
