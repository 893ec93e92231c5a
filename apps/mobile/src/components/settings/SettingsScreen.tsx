import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { AppLockRow } from '@/components/app-lock/AppLockRow';
import { BackupRow } from '@/components/backup/BackupRow';
import { CustomFieldsRow } from '@/components/custom-fields/CustomFieldsRow';
import { DataDeletionLink } from '@/components/data-deletion/DataDeletionLink';
import { PageHeader } from '@/components/page/PageHeader';
import { ScrollPage } from '@/components/page/ScrollPage';
import { RemindersRow } from '@/components/reminders/RemindersRow';
import { AppText } from '@/components/ui/AppText';
import { LinkRow } from '@/components/ui/LinkRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useServices } from '@/hooks/use-services';
import { messages } from '@/i18n/messages';
import { SubscriptionCard } from './SubscriptionCard';

export function SettingsScreen(): ReactNode {
  const { appVersion } = useServices().deviceInfo.getVersionInfo();
  const { groups } = messages.settings;
  return (
    <ScrollPage header={<PageHeader title={messages.common.settings} />}>
      <SubscriptionCard />
      <Section label={groups.journal}>
        <RowGroup>
          <RemindersRow />
          <CustomFieldsRow />
        </RowGroup>
      </Section>
      <Section label={groups.data}>
        <RowGroup>
          <BackupRow />
          <AppLockRow />
        </RowGroup>
      </Section>
      <Section label={groups.help}>
        <RowGroup>
          <LinkRow
            icon="information-circle-outline"
            title={messages.settings.disclaimer.title}
            onPress={() => router.navigate('/settings/disclaimer')}
          />
          <LinkRow
            icon="help-buoy-outline"
            title={messages.support.topics.support.title}
            onPress={() => router.navigate('/settings/support')}
          />
          <LinkRow
            icon="mail-outline"
            title={messages.support.topics.deletion.title}
            onPress={() => router.navigate('/settings/deletion-request')}
          />
        </RowGroup>
      </Section>
      <Section label={groups.legal}>
        <RowGroup>
          <LinkRow
            icon="document-text-outline"
            title={messages.legal.terms.title}
            onPress={() => router.navigate('/legal/terms')}
          />
          <LinkRow
            icon="shield-checkmark-outline"
            title={messages.legal.privacy.title}
            onPress={() => router.navigate('/legal/privacy')}
          />
        </RowGroup>
      </Section>
      <DataDeletionLink />
      <AppText variant="secondary" muted centered selectable>
        {messages.settings.formatVersion(appVersion)}
      </AppText>
    </ScrollPage>
  );
}
