import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Toggle } from '@/components/ui/Toggle';
import { Touchable } from '@/components/ui/Touchable';
import { SIZE, SPACING } from '@/constants/layout';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useDeviceLocale } from '@/hooks/use-device-locale';
import { useServiceAction } from '@/hooks/use-service-action';
import { useSubscriptionGate } from '@/hooks/use-subscription-gate';
import { messages } from '@/i18n/messages';
import { setReminderEnabled } from '@/services/reminder-service';
import type { Reminder } from '@dockleaf/core/reminder/reminder';
import { getNextFireTime, parseReminderTime } from '@dockleaf/core/reminder/reminder-schedule';
import { formatWallClockTime } from '@dockleaf/core/time/time-format';
import { formatNextFireTime, formatWeekdays } from './reminder-format';
import { WeekdayStrip } from './WeekdayStrip';

interface ReminderCardProps {
  reminder: Reminder;
  /** True while notifications are not allowed. */
  isBlocked: boolean;
}

export function ReminderCard({ reminder, isBlocked }: ReminderCardProps): ReactNode {
  const locale = useDeviceLocale();
  const currentTime = useCurrentTime();
  const requireSubscription = useSubscriptionGate();
  const toggleAction = useServiceAction(setReminderEnabled, {
    errorMessages: messages.reminders.toggleErrors,
  });

  function formatStatus(): string {
    if (!reminder.enabled) return messages.reminders.disabledStatus;
    if (isBlocked) return messages.reminders.blockedStatus;
    return formatNextFireTime(getNextFireTime(reminder, currentTime, locale.timeZone), locale);
  }

  function editReminder(): void {
    requireSubscription(() => router.navigate(`/settings/reminders/${reminder.id}`));
  }

  const label = messages.reminders.formatLabel(reminder.label);
  const timeText = formatWallClockTime(parseReminderTime(reminder.time), locale.uses24HourClock);
  const weekdaysText = formatWeekdays(reminder.weekdays, locale.firstWeekday);
  const statusText = formatStatus();

  // The switch is a sibling of the button, because a screen reader cannot reach a nested control.
  return (
    <View>
      <Touchable
        aria-label={[label, timeText, weekdaysText, statusText].join(', ')}
        onPress={editReminder}>
        <Card style={styles.card}>
          <View style={styles.heading}>
            <AppText variant="screenTitle">{timeText}</AppText>
            <AppText muted>{label}</AppText>
          </View>
          <WeekdayStrip weekdays={reminder.weekdays} />
          <AppText variant="secondary" weight="medium" muted>
            {statusText}
          </AppText>
        </Card>
      </Touchable>
      <View style={styles.toggle}>
        <Toggle
          label={[label, timeText].join(', ')}
          value={reminder.enabled}
          onChange={(enabled) => toggleAction.execute({ reminderId: reminder.id, enabled })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  heading: { paddingRight: SIZE.touchTarget + SPACING.md },
  toggle: { position: 'absolute', top: SPACING.lg, right: SPACING.lg },
});
