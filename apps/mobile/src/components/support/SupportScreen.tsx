import type { ReactNode } from 'react';
import { DataDeletionLink } from '@/components/data-deletion/DataDeletionLink';
import { PageHeader } from '@/components/page/PageHeader';
import { ScrollPage } from '@/components/page/ScrollPage';
import { Notice } from '@/components/ui/Notice';
import { StatusView } from '@/components/ui/StatusView';
import { useServices } from '@/hooks/use-services';
import { messages } from '@/i18n/messages';
import type { SupportTopic } from '@dockleaf/core/support/support-mail';
import { SupportForm } from './SupportForm';

interface SupportScreenProps {
  topic: SupportTopic;
}

export function SupportScreen({ topic }: SupportScreenProps): ReactNode {
  const { supportAddress } = useServices();
  const header = <PageHeader title={messages.support.topics[topic].title} />;
  const notice = topic === 'deletion' && (
    <>
      <Notice tone="info" icon="phone-portrait-outline" {...messages.support.localRecords} />
      <DataDeletionLink />
    </>
  );

  if (supportAddress === null) {
    return (
      <ScrollPage header={header}>
        {notice}
        <StatusView icon="mail-outline" {...messages.support.addressMissing} />
      </ScrollPage>
    );
  }
  return <SupportForm topic={topic} recipient={supportAddress} header={header} notice={notice} />;
}
