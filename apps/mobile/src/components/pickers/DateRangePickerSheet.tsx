import { useState, type ReactNode } from 'react';
import { DatePickerModal } from 'react-native-paper-dates';
import { useBlurListener } from '@/hooks/use-blur-listener';
import type { DateRange } from '@dockleaf/core/time/date-range';
import { createPickerDate, readPickerDate } from './picker-date';
import { useCalendarProps } from './use-calendar-props';

interface PickerRange {
  startDate: Date | undefined;
  endDate: Date | undefined;
}

interface DateRangePickerSheetProps {
  range: DateRange | null;
  onConfirm: (range: DateRange) => void;
  /** Called after `onConfirm` too. */
  onClose: () => void;
}

/** Visible while it is mounted. Selecting one date gives a range of one day. */
export function DateRangePickerSheet({
  range,
  onConfirm,
  onClose,
}: DateRangePickerSheetProps): ReactNode {
  const calendarProps = useCalendarProps();
  useBlurListener(onClose);
  // The picker resets its selection whenever it receives a new `Date` object.
  const [initialRange] = useState<PickerRange>(() => ({
    startDate: range ? createPickerDate(range.startDate) : undefined,
    endDate: range ? createPickerDate(range.endDate) : undefined,
  }));

  function handleConfirm({ startDate, endDate }: PickerRange): void {
    if (startDate) {
      onConfirm({
        startDate: readPickerDate(startDate),
        endDate: readPickerDate(endDate ?? startDate),
      });
    }
    onClose();
  }

  return (
    <DatePickerModal
      {...calendarProps}
      {...initialRange}
      mode="range"
      onConfirm={handleConfirm}
      onDismiss={onClose}
    />
  );
}
