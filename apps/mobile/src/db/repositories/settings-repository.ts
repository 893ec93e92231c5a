import type { SqlConnection } from '@dockleaf/core/platform/sql-connection';
import {
  INITIAL_SETTINGS,
  type ExportFormat,
  type Settings,
} from '@dockleaf/core/settings/settings';
import { upsertRows } from './batch-insert';

interface SettingsRow {
  disclaimer_accepted_at: number | null;
  last_export_format: ExportFormat;
  report_name: string;
  reminder_time_zone: string | null;
  app_lock_enabled: number;
  last_backup_at: number | null;
  backup_prompt_dismissed: number;
}

export async function selectSettings(connection: SqlConnection): Promise<Settings> {
  const [row] = await connection.queryRows<SettingsRow>('SELECT * FROM settings');
  if (!row) return INITIAL_SETTINGS;
  return {
    disclaimerAcceptedAt: row.disclaimer_accepted_at,
    lastExportFormat: row.last_export_format,
    reportName: row.report_name,
    reminderTimeZone: row.reminder_time_zone,
    appLockEnabled: row.app_lock_enabled === 1,
    lastBackupAt: row.last_backup_at,
    backupPromptDismissed: row.backup_prompt_dismissed === 1,
  };
}

/** Applies `changes` to the stored settings and returns the result. */
export async function writeSettings(
  connection: SqlConnection,
  changes: Partial<Settings>,
): Promise<Settings> {
  const settings = { ...(await selectSettings(connection)), ...changes };
  await upsertRows(connection, 'settings', [
    {
      id: 1,
      disclaimer_accepted_at: settings.disclaimerAcceptedAt,
      last_export_format: settings.lastExportFormat,
      report_name: settings.reportName,
      reminder_time_zone: settings.reminderTimeZone,
      app_lock_enabled: Number(settings.appLockEnabled),
      last_backup_at: settings.lastBackupAt,
      backup_prompt_dismissed: Number(settings.backupPromptDismissed),
    },
  ]);
  return settings;
}
