import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useDeviceLocale } from '@/hooks/use-device-locale';
import { messages } from '@/i18n/messages';
import type { BackupReminder } from '@dockleaf/core/backup/backup-format';
import type { RestoreSummary } from '@dockleaf/core/backup/restore-plan';
import { parseReminderTime } from '@dockleaf/core/reminder/reminder-schedule';
import { formatWallClockTime } from '@dockleaf/core/time/time-format';

interface RestoreNoticesProps {
  summary: RestoreSummary;
}

/** Reports what a restore cannot take over exactly as the backup has it. */
export function RestoreNotices({ summary }: RestoreNoticesProps): ReactNode {
  const { uses24HourClock } = useDeviceLocale();
  const { restore } = messages.backup;
  const { skippedReminders, fieldRenames } = summary;

  function describeReminder({ label, time }: BackupReminder): string {
    const timeText = formatWallClockTime(parseReminderTime(time), uses24HourClock);
    return restore.formatReminder(messages.reminders.formatLabel(label), timeText);
  }

  return (
    <>
      {skippedReminders.length > 0 && (
        <Notice
          tone="warning"
          title={restore.formatSkippedTitle(skippedReminders.length)}
          message={restore.formatSkippedMessage(skippedReminders.map(describeReminder))}
        />
      )}
      {fieldRenames.map((rename) => (
        <Notice key={rename.newName} tone="info" message={restore.formatRename(rename)} />
      ))}
    </>
  );
}
