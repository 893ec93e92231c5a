import type { ReactNode } from 'react';
import { useBackupCreation } from '@/hooks/use-backup-creation';
import { messages } from '@/i18n/messages';
import { BackupConfirmationPage } from './BackupConfirmationPage';
import { BackupOverviewPage } from './BackupOverviewPage';
import { ProgressPage } from './ProgressPage';

export function BackupScreen(): ReactNode {
  const { progress, unconfirmedBackup, createAction, shareAction, confirmAction } =
    useBackupCreation();

  if (progress.fraction !== null) {
    return (
      <ProgressPage
        {...messages.backup.creating}
        pageTitle={messages.backup.title}
        icon="archive-outline"
        fraction={progress.fraction}
        onCancel={progress.cancelOperation}
      />
    );
  }
  if (unconfirmedBackup) {
    return (
      <BackupConfirmationPage
        backup={unconfirmedBackup}
        onShare={() => shareAction.execute(unconfirmedBackup)}
        onConfirm={() => confirmAction.execute(unconfirmedBackup)}
      />
    );
  }
  return <BackupOverviewPage createAction={createAction} />;
}
