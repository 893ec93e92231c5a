import type { ReactNode } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';
import type { IconName } from '@/components/ui/AppIcon';
import { ProgressMeter } from '@/components/ui/ProgressMeter';
import { StatusView } from '@/components/ui/StatusView';
import { messages } from '@/i18n/messages';
import { BackupPage } from './BackupPage';

interface ProgressPageProps {
  pageTitle: string;
  icon: IconName;
  title: string;
  message: string;
  meterLabel: string;
  fraction: number;
  onCancel: () => void;
}

export function ProgressPage({
  pageTitle,
  meterLabel,
  fraction,
  onCancel,
  ...statusProps
}: ProgressPageProps): ReactNode {
  const footer = (
    <>
      <ProgressMeter label={meterLabel} fraction={fraction} />
      <ActionButton variant="text" label={messages.common.cancel} onPress={onCancel} />
    </>
  );
  return (
    <BackupPage title={pageTitle} footer={footer}>
      <StatusView {...statusProps} badges={['pollen', 'rash']} />
    </BackupPage>
  );
}
