import type { ReactNode } from 'react';
import { useAnnouncement } from '@/hooks/use-announcement';
import { messages } from '@/i18n/messages';
import { ActionButton } from './ActionButton';
import { StatusView } from './StatusView';

interface LoadErrorViewProps {
  title?: string;
  message?: string;
  onRetry: () => void;
}

export function LoadErrorView({
  title = messages.common.loadError.title,
  message = messages.common.loadError.message,
  onRetry,
}: LoadErrorViewProps): ReactNode {
  useAnnouncement(title);
  return (
    <StatusView icon="alert-circle-outline" title={title} message={message}>
      <ActionButton label={messages.common.retry} icon="refresh" onPress={onRetry} />
    </StatusView>
  );
}
