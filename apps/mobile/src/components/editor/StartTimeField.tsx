import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FieldAnchor } from '@/components/form/FieldAnchor';
import { FieldError } from '@/components/form/FieldError';
import { DatePickerSheet } from '@/components/pickers/DatePickerSheet';
import { TimePickerDialog } from '@/components/pickers/TimePickerDialog';
import { AppText } from '@/components/ui/AppText';
import { SelectableChip } from '@/components/ui/SelectableChip';
import { WrapRow } from '@/components/ui/WrapRow';
import { SPACING } from '@/constants/layout';
import { useDeviceLocale } from '@/hooks/use-device-locale';
import { useReactionField } from '@/hooks/use-reaction-form';
import { messages } from '@/i18n/messages';
import { getCalendarDate, setCalendarDate } from '@dockleaf/core/time/calendar-date';
import { formatRelativeDate, formatWallClockTime } from '@dockleaf/core/time/time-format';
import { getWallClockTime, setWallClockTime } from '@dockleaf/core/time/wall-clock-time';

export function StartTimeField(): ReactNode {
  const { field, fieldState } = useReactionField('startedAt');
  const { today, timeZone, uses24HourClock } = useDeviceLocale();
  const [openPicker, setOpenPicker] = useState<'date' | 'time' | null>(null);
  const date = getCalendarDate(field.value, timeZone);
  const time = getWallClockTime(field.value, timeZone);
  const dateText = formatRelativeDate(date, today);
  const timeText = formatWallClockTime(time, uses24HourClock);

  return (
    <FieldAnchor field={field} style={styles.field}>
      <WrapRow>
        <AppText muted style={styles.label}>
          {messages.editor.started}
        </AppText>
        <SelectableChip
          icon="calendar-outline"
          label={dateText}
          accessibilityLabel={messages.editor.formatStartDateLabel(dateText)}
          onPress={() => setOpenPicker('date')}
        />
        <SelectableChip
          icon="time-outline"
          label={timeText}
          accessibilityLabel={messages.editor.formatStartTimeLabel(timeText)}
          onPress={() => setOpenPicker('time')}
        />
      </WrapRow>
      {fieldState.invalid && <FieldError message={messages.editor.fieldErrors.start_in_future} />}
      {openPicker === 'date' && (
        <DatePickerSheet
          date={date}
          onConfirm={(newDate) => field.onChange(setCalendarDate(field.value, newDate, timeZone))}
          onClose={() => setOpenPicker(null)}
        />
      )}
      {openPicker === 'time' && (
        <TimePickerDialog
          time={time}
          onConfirm={(newTime) => field.onChange(setWallClockTime(field.value, newTime, timeZone))}
          onClose={() => setOpenPicker(null)}
        />
      )}
    </FieldAnchor>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  label: { flexGrow: 1 },
});
