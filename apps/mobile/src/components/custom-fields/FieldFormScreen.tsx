import { useState, type ReactNode } from 'react';
import { NotFoundView } from '@/components/page/NotFoundView';
import { PageHeader } from '@/components/page/PageHeader';
import { ScrollPage } from '@/components/page/ScrollPage';
import { SubscriptionBoundary } from '@/components/paywall/SubscriptionBoundary';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { useCustomFields } from '@/hooks/use-custom-fields';
import { messages } from '@/i18n/messages';
import { listActiveFields } from '@dockleaf/core/custom-field/custom-field';
import { FieldForm } from './FieldForm';

const PLACEHOLDER_HEIGHTS = [48, 232];

interface FieldFormScreenProps {
  /** Null creates a field. */
  fieldId: string | null;
}

export function FieldFormScreen({ fieldId }: FieldFormScreenProps): ReactNode {
  const fieldsQuery = useCustomFields();
  // The first result is kept, so that the form does not change while it closes after a save.
  const [allFields, setAllFields] = useState(fieldsQuery.data);
  if (!allFields && fieldsQuery.data) setAllFields(fieldsQuery.data);

  const title = fieldId === null ? messages.customFields.newTitle : messages.customFields.editTitle;
  const header = <PageHeader title={title} exitAction="cancel" />;
  if (!allFields) {
    return (
      <ScrollPage header={header}>
        <QueryFallback query={fieldsQuery} placeholderHeights={PLACEHOLDER_HEIGHTS} />
      </ScrollPage>
    );
  }

  const storedField = listActiveFields(allFields).find(({ id }) => id === fieldId) ?? null;
  if (fieldId !== null && !storedField) {
    return (
      <ScrollPage header={header}>
        <NotFoundView {...messages.customFields.missing} />
      </ScrollPage>
    );
  }

  return (
    <SubscriptionBoundary
      pageTitle={title}
      lockedView={{ icon: 'options-outline', ...messages.customFields.locked }}>
      <FieldForm header={header} storedField={storedField} allFields={allFields} />
    </SubscriptionBoundary>
  );
}
