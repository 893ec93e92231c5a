import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { LinkRow } from '@/components/ui/LinkRow';
import { useDeviceLocale } from '@/hooks/use-device-locale';
import { useSetting } from '@/hooks/use-settings';
import { messages } from '@/i18n/messages';
import { getCalendarDate } from '@dockleaf/core/time/calendar-date';
import { formatCalendarDate } from '@dockleaf/core/time/time-format';
import type { Timestamp } from '@dockleaf/core/time/timestamp';

export function BackupRow(): ReactNode {
  const { timeZone } = useDeviceLocale();
  const lastBackupAt = useSetting('lastBackupAt');
  return (
    <LinkRow
      icon="archive-outline"
      title={messages.backup.row.title}
      subtitle={formatSubtitle(lastBackupAt, timeZone)}
      onPress={() => router.navigate('/settings/backup')}
    />
  );
}

function formatSubtitle(lastBackupAt: Timestamp | null, timeZone: string): string {
  if (lastBackupAt === null) return messages.backup.never;
  const date = getCalendarDate(lastBackupAt, timeZone);
  return messages.backup.row.formatSubtitle(formatCalendarDate(date, 'monthDayYear'));
}
