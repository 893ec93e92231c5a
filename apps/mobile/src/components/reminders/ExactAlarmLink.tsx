import { useRef, type ReactNode } from 'react';
import { LinkRow } from '@/components/ui/LinkRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useForegroundListener } from '@/hooks/use-foreground-listener';
import { useServiceAction } from '@/hooks/use-service-action';
import { messages } from '@/i18n/messages';
import { rescheduleReminders } from '@/services/reminder-service';
import { openExactAlarmSetting } from '@/services/system-settings-service';

/** The app cannot read the setting, so the link stays and every return from it reschedules. */
export function ExactAlarmLink(): ReactNode {
  const isSettingOpenRef = useRef(false);
  const openAction = useServiceAction(openExactAlarmSetting, {
    errorMessages: messages.reminders.settingErrors,
  });
  const rescheduleAction = useServiceAction(rescheduleReminders, {
    errorMessages: messages.reminders.rescheduleErrors,
  });

  useForegroundListener(() => {
    if (isSettingOpenRef.current) rescheduleAction.execute();
    isSettingOpenRef.current = false;
  });

  function openSetting(): void {
    isSettingOpenRef.current = true;
    openAction.execute();
  }

  return (
    <RowGroup>
      <LinkRow icon="alarm-outline" {...messages.reminders.exactAlarm} onPress={openSetting} />
    </RowGroup>
  );
}
