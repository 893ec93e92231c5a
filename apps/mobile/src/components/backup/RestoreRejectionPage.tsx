import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { StatusView } from '@/components/ui/StatusView';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { FileRejection } from '@/hooks/use-restore';
import type { ServiceAction } from '@/hooks/use-service-action';
import { messages } from '@/i18n/messages';
import { FileChoicePage } from './FileChoicePage';

interface RestoreRejectionPageProps extends FileRejection {
  selectAction: ServiceAction<void>;
}

export function RestoreRejectionPage({
  code,
  location,
  selectAction,
}: RestoreRejectionPageProps): ReactNode {
  const { rejections, restore } = messages.backup;
  const { title, message: advice } = rejections.causes[code];
  const message = location ? `${rejections.formatInvalidRecord(location)} ${advice}` : advice;
  useAnnouncement(`${title}. ${message}`);
  return (
    <FileChoicePage buttonLabel={restore.chooseAnotherFile} selectAction={selectAction}>
      <StatusView icon="alert-circle-outline" title={title} message={message} />
      <Notice tone="info" icon="shield-checkmark-outline" message={restore.journalUnchanged} />
    </FileChoicePage>
  );
}
