import type { ReactNode } from 'react';
import { navigateBack } from '@/components/page/navigate-back';
import { ActionButton } from '@/components/ui/ActionButton';
import { StatusView } from '@/components/ui/StatusView';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { ServiceAction } from '@/hooks/use-service-action';
import { messages } from '@/i18n/messages';
import type { RestorePreview } from '@/services/restore-preview-service';
import { BackupDateCard } from './BackupDateCard';
import { BackupPage } from './BackupPage';
import { RestoreChangeList } from './RestoreChangeList';
import { RestoreNotices } from './RestoreNotices';

interface RestorePreviewPageProps {
  preview: RestorePreview;
  restoreAction: ServiceAction<RestorePreview>;
}

export function RestorePreviewPage({ preview, restoreAction }: RestorePreviewPageProps): ReactNode {
  const { restore, formatContents } = messages.backup;
  const { summary } = preview;
  const { createdAt, reactions } = preview.archive.document;
  const photoCount = reactions.reduce(
    (count, { photoFileNames }) => count + photoFileNames.length,
    0,
  );
  useAnnouncement(summary.hasChanges ? restore.previewLabel : restore.nothingToRestore.title);

  const footer = summary.hasChanges ? (
    <ActionButton
      icon="download-outline"
      label={restore.restore}
      loading={restoreAction.isPending}
      onPress={() => restoreAction.execute(preview)}
    />
  ) : (
    <ActionButton label={messages.common.done} onPress={navigateBack} />
  );
  return (
    <BackupPage title={restore.title} errorMessage={restoreAction.errorMessage} footer={footer}>
      <BackupDateCard
        label={restore.backupLabel}
        createdAt={createdAt}
        description={formatContents(reactions.length, photoCount)}
      />
      <RestoreNotices summary={summary} />
      {summary.hasChanges ? (
        <RestoreChangeList label={restore.previewLabel} summary={summary} />
      ) : (
        <StatusView icon="checkmark-done-outline" {...restore.nothingToRestore} />
      )}
    </BackupPage>
  );
}
