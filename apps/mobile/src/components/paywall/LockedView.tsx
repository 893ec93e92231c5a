import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';
import type { IconName } from '@/components/ui/AppIcon';
import { StatusView } from '@/components/ui/StatusView';
import { messages } from '@/i18n/messages';
import { BenefitList, type Benefit } from './BenefitList';

export interface LockedViewProps {
  icon: IconName;
  title: string;
  message: string;
  benefits?: Benefit[];
}

/** Describes a feature that needs a subscription, and leads to the Paywall. */
export function LockedView({ benefits, ...statusProps }: LockedViewProps): ReactNode {
  return (
    <StatusView {...statusProps} badges={['pollen', 'rash']}>
      {benefits && <BenefitList benefits={benefits} />}
      <ActionButton
        label={messages.paywall.seePlans}
        icon="lock-open-outline"
        onPress={() => router.navigate('/paywall')}
      />
    </StatusView>
  );
}
