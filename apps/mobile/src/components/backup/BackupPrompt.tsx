import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useIsBackupPromptVisible } from '@/hooks/use-backup-status';
import { useServiceAction } from '@/hooks/use-service-action';
import { messages } from '@/i18n/messages';
import { BACKUP_PROMPT_THRESHOLD, dismissBackupPrompt } from '@/services/backup-status-service';

export function BackupPrompt(): ReactNode {
  const isVisible = useIsBackupPromptVisible();
  const dismissAction = useServiceAction(dismissBackupPrompt, {
    errorMessages: messages.backup.prompt.dismissErrors,
  });

  if (!isVisible) return null;
  return (
    <Notice
      tone="info"
      icon="archive-outline"
      title={messages.backup.prompt.title}
      message={messages.backup.prompt.formatMessage(BACKUP_PROMPT_THRESHOLD)}
      actions={[
        { label: messages.backup.prompt.open, onPress: () => router.navigate('/settings/backup') },
        { label: messages.common.dismiss, onPress: dismissAction.execute },
      ]}
    />
  );
}
