import type { Clock } from '@dockleaf/core/platform/clock';
import type { DeviceInfo, RegionalSettings } from '@dockleaf/core/platform/device-info';
import { getCalendarDate, type CalendarDate } from '@dockleaf/core/time/calendar-date';

/** The device values that decide how dates and numbers are shown. Each can change at run time. */
export interface LocaleState extends RegionalSettings {
  timeZone: string;
  today: CalendarDate;
}

export function readLocaleState(clock: Clock, deviceInfo: DeviceInfo): LocaleState {
  const timeZone = clock.getTimeZone();
  return {
    ...deviceInfo.getRegionalSettings(),
    timeZone,
    today: getCalendarDate(clock.getCurrentTime(), timeZone),
  };
}
