import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useIsEntitled } from '@/hooks/use-entitlement';
import { useServiceAction } from '@/hooks/use-service-action';
import { messages } from '@/i18n/messages';
import { openPermissionSetting } from '@/services/system-settings-service';
import type { NotificationPermission } from '@dockleaf/core/platform/notification-scheduler';
import type { Reminder } from '@dockleaf/core/reminder/reminder';

interface DeliveryNoticeProps {
  deliveryQuery: UseQueryResult<NotificationPermission>;
  reminders: Reminder[];
}

/** Says why reminders may not arrive, or why they keep arriving after a lapse. */
export function DeliveryNotice({ deliveryQuery, reminders }: DeliveryNoticeProps): ReactNode {
  const isEntitled = useIsEntitled();
  const openAction = useServiceAction(openPermissionSetting, {
    errorMessages: messages.reminders.settingErrors,
  });
  const settingsLink = { label: messages.common.openSettings, onPress: openAction.execute };
  const retryLink = { label: messages.common.retry, onPress: () => void deliveryQuery.refetch() };
  const permission = deliveryQuery.data;

  if (deliveryQuery.isError) {
    return <Notice tone="error" {...messages.reminders.scheduleNotice} actions={[retryLink]} />;
  }
  // With a stored reminder, `requestable` means that the user has refused Android's first prompt.
  if (permission === 'denied' || (permission === 'requestable' && reminders.length > 0)) {
    return (
      <Notice
        tone="warning"
        icon="notifications-off-outline"
        {...messages.reminders.permissionNotice}
        actions={[settingsLink]}
      />
    );
  }
  if (!isEntitled && reminders.some(({ enabled }) => enabled)) {
    return (
      <Notice tone="info" message={messages.reminders.lapsedNotice} actions={[settingsLink]} />
    );
  }
  return null;
}
