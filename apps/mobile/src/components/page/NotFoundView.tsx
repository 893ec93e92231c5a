import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';
import { StatusView } from '@/components/ui/StatusView';
import { messages } from '@/i18n/messages';

interface NotFoundViewProps {
  title: string;
  message: string;
}

export function NotFoundView({ title, message }: NotFoundViewProps): ReactNode {
  return (
    <StatusView icon="leaf-outline" title={title} message={message}>
      <ActionButton label={messages.common.openJournal} onPress={() => router.dismissTo('/')} />
    </StatusView>
  );
}
