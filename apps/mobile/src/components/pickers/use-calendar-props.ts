import { useMemo } from 'react';
import type { DatePickerModalSingleProps } from 'react-native-paper-dates';
import { useDeviceLocale } from '@/hooks/use-device-locale';
import { messages } from '@/i18n/messages';
import { createPickerDate } from './picker-date';
import { PICKER_LOCALE } from './picker-locale';

const FIRST_YEAR = 1970;
const MONDAY = 2;

type CalendarProps = Pick<
  DatePickerModalSingleProps,
  | 'visible'
  | 'locale'
  | 'allowEditing'
  | 'saveLabel'
  | 'startWeekOnMonday'
  | 'startYear'
  | 'endYear'
  | 'validRange'
>;

/** Returns the props that both calendar pickers share: no typed dates and no future dates. */
export function useCalendarProps(): CalendarProps {
  const { today, firstWeekday } = useDeviceLocale();
  return useMemo(() => {
    const endDate = createPickerDate(today);
    return {
      visible: true,
      locale: PICKER_LOCALE,
      allowEditing: false,
      saveLabel: messages.common.done,
      startWeekOnMonday: firstWeekday === MONDAY,
      startYear: FIRST_YEAR,
      endYear: endDate.getFullYear(),
      validRange: { endDate },
    };
  }, [today, firstWeekday]);
}
