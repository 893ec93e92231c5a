import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TimePicker } from 'react-native-paper-dates';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppDialog } from '@/components/ui/AppDialog';
import { SIZE } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useDeviceLocale } from '@/hooks/use-device-locale';
import { messages } from '@/i18n/messages';
import { formatWallClockTime } from '@dockleaf/core/time/time-format';
import { addWallClockMinutes, type WallClockTime } from '@dockleaf/core/time/wall-clock-time';
import { PICKER_LOCALE } from './picker-locale';
import { TimeStepButtons } from './TimeStepButtons';

type TimeUnit = 'hours' | 'minutes';

interface PickerChange {
  hours: number;
  minutes: number;
  /** `hours` only when the change comes from the AM/PM switch. */
  focused?: TimeUnit;
}

interface TimePickerDialogProps {
  time: WallClockTime;
  onConfirm: (time: WallClockTime) => void;
  /** Called after `onConfirm` too. */
  onClose: () => void;
}

/** Visible while it is mounted. */
export function TimePickerDialog({ time, onConfirm, onClose }: TimePickerDialogProps): ReactNode {
  const { uses24HourClock } = useDeviceLocale();
  const { width, height } = useWindowDimensions();
  const [selectedTime, setSelectedTime] = useState(time);
  const [focusedUnit, setFocusedUnit] = useState<TimeUnit>('hours');
  const meridiemOffset = selectedTime.hour >= 12 ? 12 : 0;
  useAnnouncement(formatWallClockTime(selectedTime, uses24HourClock));

  function handleChange({ hours, minutes, focused }: PickerChange): void {
    // react-native-paper-dates 0.24 reports a typed 12 as noon while it shows AM. `TimePickerModal`
    // can replace this dialog once that is fixed.
    const keepsMeridiem = !uses24HourClock && focused !== 'hours';
    const hour = keepsMeridiem ? (hours % 12) + meridiemOffset : hours % 24;
    setSelectedTime({ hour, minute: minutes });
    if (focused) setFocusedUnit(focused);
  }

  function confirmSelection(): void {
    onConfirm(selectedTime);
    onClose();
  }

  const buttons = (
    <>
      <ActionButton variant="text" label={messages.common.cancel} onPress={onClose} />
      <ActionButton variant="text" label={messages.common.done} onPress={confirmSelection} />
    </>
  );
  return (
    <AppDialog
      title={messages.common.timePicker.title}
      buttons={buttons}
      // In landscape, `TimePicker` puts the dial beside the inputs.
      maxWidth={width > height ? SIZE.maxContentWidth : SIZE.maxDialogWidth}
      onDismiss={onClose}>
      <View testID="time-dial" style={styles.dial}>
        <TimePicker
          // The AM/PM switch reads `hours` only on mount.
          key={meridiemOffset}
          inputType="picker"
          locale={PICKER_LOCALE}
          use24HourClock={uses24HourClock}
          hours={selectedTime.hour}
          minutes={selectedTime.minute}
          focused={focusedUnit}
          onFocusInput={setFocusedUnit}
          onChange={handleChange}
        />
      </View>
      <TimeStepButtons
        onStep={(minutes) => setSelectedTime(addWallClockMinutes(selectedTime, minutes))}
      />
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: 'center' },
});
