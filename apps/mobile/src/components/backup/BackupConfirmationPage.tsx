import type { ReactNode } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { StatusView } from '@/components/ui/StatusView';
import { messages } from '@/i18n/messages';
import type { BackupFile } from '@/services/backup-service';
import { BackupPage } from './BackupPage';

interface BackupConfirmationPageProps {
  backup: BackupFile;
  onShare: () => void;
  onConfirm: () => void;
}

/** The share sheet reports a cancel as a success, so only the user knows if the file was saved. */
export function BackupConfirmationPage({
  backup,
  onShare,
  onConfirm,
}: BackupConfirmationPageProps): ReactNode {
  const { fileName, reactionVersions, photoFileNames, missingPhotoCount } = backup;
  const footer = (
    <>
      <ActionButton icon="checkmark" label={messages.backup.confirm} onPress={onConfirm} />
      <ActionButton variant="text" label={messages.backup.shareAgain} onPress={onShare} />
    </>
  );
  return (
    <BackupPage title={messages.backup.title} footer={footer}>
      {missingPhotoCount > 0 && (
        <Notice tone="warning" message={messages.backup.formatMissingPhotos(missingPhotoCount)} />
      )}
      <StatusView icon="archive-outline" {...messages.backup.confirmation} />
      <RowGroup>
        <ListRow
          icon="document-outline"
          title={messages.backup.formatContents(reactionVersions.length, photoFileNames.length)}
          subtitle={fileName}
        />
      </RowGroup>
    </BackupPage>
  );
}
