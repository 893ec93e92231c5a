import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { TimePickerDialog } from '@/components/pickers/TimePickerDialog';
import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { ICON_SIZE, RADIUS, SINGLE_LINE_MAX_FONT_SCALE, SPACING } from '@/constants/layout';
import { useDeviceLocale } from '@/hooks/use-device-locale';
import { createStyleHook, usePalette } from '@/hooks/use-palette';
import { messages } from '@/i18n/messages';
import {
  parseReminderTime,
  serializeReminderTime,
} from '@dockleaf/core/reminder/reminder-schedule';
import type { ReminderFormValues } from '@dockleaf/core/reminder/reminder-schema';
import { formatWallClockTime } from '@dockleaf/core/time/time-format';

export function ReminderTimeField(): ReactNode {
  const palette = usePalette();
  const styles = useStyles();
  const { uses24HourClock } = useDeviceLocale();
  const { field } = useController<ReminderFormValues, 'time'>({ name: 'time' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const time = parseReminderTime(field.value);
  const timeText = formatWallClockTime(time, uses24HourClock);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  return (
    <>
      <Touchable
        aria-label={messages.reminders.formatTimeLabel(timeText)}
        onPress={openPicker}
        style={styles.button}>
        <AppText
          variant="tabTitle"
          color={palette.onPrimaryContainer}
          maxFontSizeMultiplier={SINGLE_LINE_MAX_FONT_SCALE}>
          {timeText}
        </AppText>
        <View style={styles.hint}>
          <AppIcon name="time-outline" color={palette.primary} size={ICON_SIZE.sm} />
          <AppText variant="control" color={palette.primary}>
            {messages.reminders.changeTime}
          </AppText>
        </View>
      </Touchable>
      {isPickerOpen && (
        <TimePickerDialog
          time={time}
          onConfirm={(newTime) => field.onChange(serializeReminderTime(newTime))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createStyleHook((palette) => ({
  button: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.xl,
    borderRadius: RADIUS.card,
    backgroundColor: palette.primaryContainer,
  },
  hint: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
}));
