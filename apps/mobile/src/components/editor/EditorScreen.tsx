import type { ReactNode } from 'react';
import { NotFoundView } from '@/components/page/NotFoundView';
import { PageHeader } from '@/components/page/PageHeader';
import { ScrollPage } from '@/components/page/ScrollPage';
import { SubscriptionBoundary } from '@/components/paywall/SubscriptionBoundary';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { useEditorSession } from '@/hooks/use-editor-session';
import { messages } from '@/i18n/messages';
import type { EditorSource } from '@/services/editor-service';
import { ReactionForm } from './ReactionForm';

const PLACEHOLDER_HEIGHTS = [44, 96, 128, 128];

interface EditorScreenProps {
  source: EditorSource;
}

export function EditorScreen({ source }: EditorScreenProps): ReactNode {
  const sessionQuery = useEditorSession(source);
  const session = sessionQuery.data;
  const isNew = session?.isNew ?? !('reactionId' in source);
  const title = isNew ? messages.editor.newTitle : messages.editor.editTitle;

  if (!session) {
    return (
      <ScrollPage header={<PageHeader title={title} exitAction="cancel" />}>
        {session === null ? (
          <NotFoundView {...messages.detail.missing} />
        ) : (
          <QueryFallback query={sessionQuery} placeholderHeights={PLACEHOLDER_HEIGHTS} />
        )}
      </ScrollPage>
    );
  }

  const form = (
    <ReactionForm title={title} session={session} focusesDuration={source.type === 'end'} />
  );
  // A draft opens without a subscription. Saving it needs one.
  if (session.isDraft) return form;
  return (
    <SubscriptionBoundary
      pageTitle={title}
      lockedView={{ icon: 'create-outline', ...messages.editor.locked }}>
      {form}
    </SubscriptionBoundary>
  );
}
