import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { StatusView } from '@/components/ui/StatusView';
import { useAnnouncement } from '@/hooks/use-announcement';
import { messages } from '@/i18n/messages';
import type { RestoreOutcome } from '@/services/restore-service';
import { BackupPage } from './BackupPage';
import { RestoreChangeList } from './RestoreChangeList';
import { RestoreNotices } from './RestoreNotices';

export function RestoreOutcomePage({ summary, reminderProblem }: RestoreOutcome): ReactNode {
  const { restore } = messages.backup;
  useAnnouncement(restore.outcome.title);

  const footer = (
    <ActionButton label={messages.common.openJournal} onPress={() => router.dismissTo('/')} />
  );
  const remindersLink = {
    label: restore.openReminders,
    onPress: () => router.navigate('/settings/reminders'),
  };
  return (
    <BackupPage title={restore.title} footer={footer}>
      <StatusView
        icon="checkmark-circle-outline"
        badges={['pollen', 'rash']}
        {...restore.outcome}
      />
      {reminderProblem && (
        <Notice
          tone="warning"
          icon="notifications-off-outline"
          message={restore.reminderProblems[reminderProblem]}
          actions={[remindersLink]}
        />
      )}
      <RestoreNotices summary={summary} />
      <RestoreChangeList label={restore.outcomeLabel} summary={summary} />
    </BackupPage>
  );
}
