import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { LinkRow } from '@/components/ui/LinkRow';
import { useCustomFields } from '@/hooks/use-custom-fields';
import { messages } from '@/i18n/messages';
import { listActiveFields } from '@dockleaf/core/custom-field/custom-field';

export function CustomFieldsRow(): ReactNode {
  const activeCount = listActiveFields(useCustomFields().data ?? []).length;
  return (
    <LinkRow
      icon="options-outline"
      title={messages.customFields.title}
      valueText={activeCount > 0 ? String(activeCount) : undefined}
      onPress={() => router.navigate('/settings/custom-fields')}
    />
  );
}
