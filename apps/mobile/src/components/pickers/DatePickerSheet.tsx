import { useMemo, type ReactNode } from 'react';
import { DatePickerModal } from 'react-native-paper-dates';
import { useBlurListener } from '@/hooks/use-blur-listener';
import type { CalendarDate } from '@dockleaf/core/time/calendar-date';
import { createPickerDate, readPickerDate } from './picker-date';
import { useCalendarProps } from './use-calendar-props';

interface DatePickerSheetProps {
  date: CalendarDate;
  onConfirm: (date: CalendarDate) => void;
  /** Called after `onConfirm` too. */
  onClose: () => void;
}

/** Visible while it is mounted. */
export function DatePickerSheet({ date, onConfirm, onClose }: DatePickerSheetProps): ReactNode {
  const calendarProps = useCalendarProps();
  useBlurListener(onClose);
  // The picker resets its selection whenever it receives a new `Date` object.
  const initialDate = useMemo(() => createPickerDate(date), [date]);

  function handleConfirm(selection: { date: Date | undefined }): void {
    if (selection.date) onConfirm(readPickerDate(selection.date));
    onClose();
  }

  return (
    <DatePickerModal
      {...calendarProps}
      mode="single"
      date={initialDate}
      onConfirm={handleConfirm}
      onDismiss={onClose}
    />
  );
}
