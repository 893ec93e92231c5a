import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { FloatingButton } from '@/components/page/FloatingButton';
import { PageHeader } from '@/components/page/PageHeader';
import { ScrollPage } from '@/components/page/ScrollPage';
import { ActionButton } from '@/components/ui/ActionButton';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { useCustomFields } from '@/hooks/use-custom-fields';
import { useSubscriptionGate } from '@/hooks/use-subscription-gate';
import { messages } from '@/i18n/messages';
import { listActiveFields } from '@dockleaf/core/custom-field/custom-field';
import { FieldOrderList } from './FieldOrderList';
import { FieldOverview } from './FieldOverview';

const PLACEHOLDER_HEIGHTS = [172, 288];

export function CustomFieldsScreen(): ReactNode {
  const requireSubscription = useSubscriptionGate();
  const fieldsQuery = useCustomFields();
  const [isReordering, setIsReordering] = useState(false);

  if (!fieldsQuery.isSuccess) {
    return (
      <ScrollPage header={<PageHeader title={messages.customFields.title} />}>
        <QueryFallback query={fieldsQuery} placeholderHeights={PLACEHOLDER_HEIGHTS} />
      </ScrollPage>
    );
  }

  function toggleReordering(): void {
    if (isReordering) setIsReordering(false);
    else requireSubscription(() => setIsReordering(true));
  }

  const activeFields = listActiveFields(fieldsQuery.data);
  const header = (
    <PageHeader title={messages.customFields.title}>
      {(isReordering || activeFields.length > 1) && (
        <ActionButton
          variant="text"
          compact
          label={isReordering ? messages.common.done : messages.customFields.reorder}
          onPress={toggleReordering}
        />
      )}
    </PageHeader>
  );
  if (isReordering) {
    return (
      <ScrollPage header={header}>
        <FieldOrderList activeFields={activeFields} />
      </ScrollPage>
    );
  }

  const addButton = (
    <FloatingButton
      label={messages.customFields.add}
      onPress={() => requireSubscription(() => router.navigate('/settings/custom-fields/new'))}
    />
  );
  return (
    <ScrollPage header={header} floatingButton={addButton}>
      <FieldOverview fields={fieldsQuery.data} />
    </ScrollPage>
  );
}
