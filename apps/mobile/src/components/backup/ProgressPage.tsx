import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import type { IconName } from '@/components/ui/AppIcon';
import { Card } from '@/components/ui/Card';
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
  const footer = <ActionButton variant="tonal" label={messages.common.cancel} onPress={onCancel} />;
  return (
    <BackupPage title={pageTitle} footer={footer}>
      <StatusView {...statusProps} badges={['pollen', 'rash']}>
        <Card style={styles.card}>
          <ProgressMeter label={meterLabel} fraction={fraction} />
        </Card>
      </StatusView>
    </BackupPage>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'stretch' },
});
