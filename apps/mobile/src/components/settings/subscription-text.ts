import { messages } from '@/i18n/messages';
import type { SubscriptionStatus } from '@dockleaf/core/entitlement/subscription-status';
import { getCalendarDate } from '@dockleaf/core/time/calendar-date';
import { formatCalendarDate } from '@dockleaf/core/time/time-format';
import type { Timestamp } from '@dockleaf/core/time/timestamp';

export function describeSubscription(
  status: SubscriptionStatus,
  timeZone: string,
): { title: string; detail: string } {
  const text = messages.settings.subscription;

  function formatDate(timestamp: Timestamp): string {
    return formatCalendarDate(getCalendarDate(timestamp, timeZone), 'monthDayYear');
  }

  switch (status.kind) {
    case 'active':
      return {
        title: text.planNames[status.period ?? 'unknown'],
        detail: text.formatActiveDetail(status.endsAt === null ? null : formatDate(status.endsAt)),
      };
    case 'active_offline':
      return {
        title: text.planNames[status.period ?? 'unknown'],
        detail: text.formatOfflineDetail(formatDate(status.endsAt)),
      };
    case 'expired':
      return {
        title: text.expiredTitle,
        detail: text.formatExpiredDetail(status.endsAt === null ? null : formatDate(status.endsAt)),
      };
    default:
      return text[status.kind];
  }
}
