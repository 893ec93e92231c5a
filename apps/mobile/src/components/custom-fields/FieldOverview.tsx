import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { LinkRow } from '@/components/ui/LinkRow';
import { Notice } from '@/components/ui/Notice';
import { StatusView } from '@/components/ui/StatusView';
import { useIsEntitled } from '@/hooks/use-entitlement';
import { usePressThrottle } from '@/hooks/use-press-throttle';
import { useSubscriptionGate } from '@/hooks/use-subscription-gate';
import { messages } from '@/i18n/messages';
import { listActiveFields, type CustomField } from '@dockleaf/core/custom-field/custom-field';
import { ArchivedFieldList } from './ArchivedFieldList';
import { getFieldRowProps } from './field-row-props';
import { FieldGroup } from './FieldGroup';
import { SuggestedFieldList } from './SuggestedFieldList';

interface FieldOverviewProps {
  fields: CustomField[];
}

export function FieldOverview({ fields }: FieldOverviewProps): ReactNode {
  const isEntitled = useIsEntitled();
  const requireSubscription = useSubscriptionGate();
  const throttlePress = usePressThrottle();
  const activeFields = listActiveFields(fields);

  function editField({ id }: CustomField): void {
    requireSubscription(() => router.navigate(`/settings/custom-fields/${id}`));
  }

  return (
    <>
      {!isEntitled && (
        <Notice
          {...messages.customFields.locked}
          tone="info"
          icon="lock-closed-outline"
          actions={[
            { label: messages.paywall.seePlans, onPress: () => router.navigate('/paywall') },
          ]}
        />
      )}
      {fields.length === 0 && (
        <StatusView
          icon="options-outline"
          badges={['food', 'rest']}
          {...messages.customFields.empty}
        />
      )}
      <FieldGroup label={messages.customFields.activeLabel} hint={messages.customFields.activeHint}>
        {activeFields.map((field) => (
          <LinkRow
            key={field.id}
            {...getFieldRowProps(field)}
            onPress={() => throttlePress(() => editField(field))}
          />
        ))}
      </FieldGroup>
      <ArchivedFieldList fields={fields} throttlePress={throttlePress} />
      <SuggestedFieldList fields={fields} throttlePress={throttlePress} />
    </>
  );
}
