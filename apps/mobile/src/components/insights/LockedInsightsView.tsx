import type { ReactNode } from 'react';
import { LockedView } from '@/components/paywall/LockedView';
import { messages } from '@/i18n/messages';

export function LockedInsightsView(): ReactNode {
  const { title, message, benefits } = messages.insights.locked;
  return (
    <LockedView
      icon="stats-chart-outline"
      title={title}
      message={message}
      benefits={[
        { icon: 'pollen', text: benefits.triggers },
        { icon: 'calendar-outline', text: benefits.severity },
        { icon: 'medication', text: benefits.relief },
      ]}
    />
  );
}
