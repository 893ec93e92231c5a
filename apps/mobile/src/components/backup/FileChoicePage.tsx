import type { ReactNode } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';
import type { ServiceAction } from '@/hooks/use-service-action';
import { messages } from '@/i18n/messages';
import { BackupPage } from './BackupPage';

interface FileChoicePageProps {
  buttonLabel: string;
  selectAction: ServiceAction<void>;
  children: ReactNode;
}

/** A page whose main action opens the document picker. */
export function FileChoicePage({
  buttonLabel,
  selectAction: { execute, isPending, errorMessage },
  children,
}: FileChoicePageProps): ReactNode {
  const footer = (
    <ActionButton
      icon="folder-open-outline"
      label={buttonLabel}
      loading={isPending}
      onPress={execute}
    />
  );
  return (
    <BackupPage title={messages.backup.restore.title} errorMessage={errorMessage} footer={footer}>
      {children}
    </BackupPage>
  );
}
