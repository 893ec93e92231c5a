import { catchBackupError } from '@dockleaf/core/backup/backup-error';
import type { RestoreSummary } from '@dockleaf/core/backup/restore-plan';
import type { ProgressObserver } from '@dockleaf/core/progress';
import { createFailure, createSuccess, type Result } from '@dockleaf/core/result';
import type { ServiceContext } from './app-services';
import { hasEntitlement } from './entitlement-service';
import { obtainNotificationPermission } from './notification-permission-service';
import { synchronizeReminders } from './reminder-sync-service';
import type { RestorePreview } from './restore-preview-service';
import { runRestoreTransaction } from './restore-transaction';

export type ReminderProblem = 'permission_missing' | 'scheduling_failed';

export interface RestoreOutcome {
  summary: RestoreSummary;
  reminderProblem: ReminderProblem | null;
}

/** Merges the backup into the journal. After a failure or a rejection, nothing has changed. */
export async function restoreBackup(
  context: ServiceContext,
  { archive, summary }: RestorePreview,
  observer: ProgressObserver = {},
): Promise<Result<RestoreOutcome, 'subscription_required' | 'cancelled' | 'restore_failed'>> {
  if (!hasEntitlement(context)) return createFailure('subscription_required');

  // The system prompt waits for the user, so it must not be shown while the database is locked.
  const canNotify = addsEnabledReminder(summary) && (await requestPermission(context));
  const result = await catchBackupError(
    runRestoreTransaction(context, { archive, canNotify, observer }),
  );
  if (!result.ok) {
    return createFailure(result.code === 'cancelled' ? 'cancelled' : 'restore_failed');
  }

  const reminderProblem = addsEnabledReminder(result.value)
    ? await scheduleReminders(context, canNotify)
    : null;
  return createSuccess({ summary: result.value, reminderProblem });
}

function addsEnabledReminder({ addedReminders }: RestoreSummary): boolean {
  return addedReminders.some(({ enabled }) => enabled);
}

/** A rejection counts as a denied permission, so that the restore continues. */
async function requestPermission(context: ServiceContext): Promise<boolean> {
  try {
    return await obtainNotificationPermission(context);
  } catch (error) {
    context.logError(error);
    return false;
  }
}

/** Never rejects, because the restore is already committed. */
async function scheduleReminders(
  context: ServiceContext,
  canNotify: boolean,
): Promise<ReminderProblem | null> {
  if (!canNotify) return 'permission_missing';
  try {
    await synchronizeReminders(context);
    return null;
  } catch (error) {
    context.logError(error);
    return 'scheduling_failed';
  }
}
