import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { navigateBack } from '@/components/page/navigate-back';
import { NotFoundView } from '@/components/page/NotFoundView';
import { PageHeader } from '@/components/page/PageHeader';
import { ScrollPage } from '@/components/page/ScrollPage';
import { ActionButton } from '@/components/ui/ActionButton';
import { DeleteAction } from '@/components/ui/DeleteAction';
import { IconAction } from '@/components/ui/IconAction';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { useReactionDetail } from '@/hooks/use-reaction-detail';
import { useServiceAction } from '@/hooks/use-service-action';
import { useSubscriptionGate } from '@/hooks/use-subscription-gate';
import { messages } from '@/i18n/messages';
import { deleteReaction } from '@/services/reaction-service';
import { DetailSections } from './DetailSections';
import { SeveritySummary } from './SeveritySummary';

const PLACEHOLDER_HEIGHTS = [128, 112, 56, 128];

interface DetailScreenProps {
  reactionId: string;
}

export function DetailScreen({ reactionId }: DetailScreenProps): ReactNode {
  const requireSubscription = useSubscriptionGate();
  const detailQuery = useReactionDetail(reactionId);
  const deleteAction = useServiceAction(deleteReaction, {
    errorMessages: messages.detail.deleteErrors,
    onSuccess: navigateBack,
  });

  if (!detailQuery.isSuccess || detailQuery.data === null) {
    return (
      <ScrollPage header={<PageHeader title={messages.detail.title} />}>
        {detailQuery.isSuccess ? (
          <NotFoundView {...messages.detail.missing} />
        ) : (
          <QueryFallback query={detailQuery} placeholderHeights={PLACEHOLDER_HEIGHTS} />
        )}
      </ScrollPage>
    );
  }

  function editReaction(): void {
    requireSubscription(() => router.navigate(`/reaction/${reactionId}/edit`));
  }

  function repeatReaction(): void {
    requireSubscription(() => router.navigate(`/reaction/new?sourceId=${reactionId}`));
  }

  const header = (
    <PageHeader title={messages.detail.title}>
      <IconAction icon="create-outline" label={messages.common.edit} onPress={editReaction} />
      <DeleteAction
        dialogText={messages.detail.deleteDialog}
        onConfirm={() => deleteAction.execute(reactionId)}
      />
    </PageHeader>
  );
  const footer = (
    <ActionButton
      variant="tonal"
      icon="repeat"
      label={messages.detail.logAgain}
      onPress={repeatReaction}
    />
  );
  return (
    <ScrollPage header={header} footer={footer}>
      <SeveritySummary reaction={detailQuery.data.reaction} />
      <DetailSections {...detailQuery.data} />
    </ScrollPage>
  );
}
