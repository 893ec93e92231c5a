import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';
import { LinkRow } from '@/components/ui/LinkRow';
import { ListRow } from '@/components/ui/ListRow';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useBackupStatus } from '@/hooks/use-backup-status';
import type { ServiceAction } from '@/hooks/use-service-action';
import { useSetting } from '@/hooks/use-settings';
import { useSubscriptionGate } from '@/hooks/use-subscription-gate';
import { messages } from '@/i18n/messages';
import type { BackupStatus } from '@/services/backup-status-service';
import { BackupDateCard } from './BackupDateCard';
import { BackupPage } from './BackupPage';

const PLACEHOLDER_HEIGHTS = [96];

interface BackupOverviewPageProps {
  createAction: ServiceAction<void>;
}

export function BackupOverviewPage({ createAction }: BackupOverviewPageProps): ReactNode {
  const requireSubscription = useSubscriptionGate();
  const lastBackupAt = useSetting('lastBackupAt');
  const statusQuery = useBackupStatus();
  const { title, facts } = messages.backup;

  const footer = (
    <ActionButton
      icon="share-outline"
      label={messages.backup.create}
      loading={createAction.isPending}
      onPress={createAction.execute}
    />
  );
  return (
    <BackupPage title={title} errorMessage={createAction.errorMessage} footer={footer}>
      {statusQuery.isSuccess ? (
        <BackupDateCard
          label={messages.backup.status.label}
          createdAt={lastBackupAt}
          description={describeStatus(statusQuery.data)}
        />
      ) : (
        <QueryFallback query={statusQuery} placeholderHeights={PLACEHOLDER_HEIGHTS} />
      )}
      <Section label={messages.backup.aboutLabel}>
        <RowGroup>
          <ListRow icon="phone-portrait-outline" {...facts.storage} />
          <ListRow icon="document-outline" {...facts.contents} />
          <ListRow icon="lock-open-outline" {...facts.privacy} />
        </RowGroup>
      </Section>
      <Section label={messages.backup.restoreLabel}>
        <RowGroup>
          <LinkRow
            {...messages.backup.restoreRow}
            icon="download-outline"
            onPress={() => requireSubscription(() => router.navigate('/settings/backup/restore'))}
          />
        </RowGroup>
      </Section>
    </BackupPage>
  );
}

function describeStatus({ reactionCount, notInBackupCount }: BackupStatus): string {
  const { status } = messages.backup;
  if (reactionCount === 0) return status.empty;
  return notInBackupCount === 0 ? status.complete : status.formatIncomplete(notInBackupCount);
}
