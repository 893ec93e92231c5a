import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { LinkRow } from '@/components/ui/LinkRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { messages } from '@/i18n/messages';

export function DataDeletionLink(): ReactNode {
  return (
    <RowGroup>
      <LinkRow
        destructive
        icon="trash-outline"
        title={messages.settings.dataDeletion.title}
        onPress={() => router.navigate('/settings/delete-data')}
      />
    </RowGroup>
  );
}
