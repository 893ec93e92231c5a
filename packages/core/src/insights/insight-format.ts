import type { Severity } from '../reaction/reaction';
import { localizeDecimal, type DecimalSeparator } from '../text/decimal';
import { formatWallClockTime } from '../time/time-format';
import { DAY_PART_HOURS, type DayPart } from './time-counts';

/** Returns `54%`. Only none is `0%` and only all is `100%`. `totalCount` must be positive. */
export function formatShare(count: number, totalCount: number): string {
  const percentage = Math.round((count * 100) / totalCount);
  if (percentage === 0 && count > 0) return '<1%';
  if (percentage === 100 && count < totalCount) return '>99%';
  return `${percentage}%`;
}

/** Returns `2.6` or `2,6`. */
export function formatAverageSeverity(average: number, decimalSeparator: DecimalSeparator): string {
  return localizeDecimal(roundToTenth(average).toFixed(1), decimalSeparator);
}

/** Returns the severity nearest to the formatted `average`, so that a bar's color fits its label. */
export function roundAverageSeverity(average: number): Severity {
  return Math.round(roundToTenth(average)) as Severity;
}

/** Returns `6 AM–12 PM` or `06:00–12:00`. */
export function formatDayPartHours(dayPart: DayPart, uses24HourClock: boolean): string {
  const { startHour, endHour } = DAY_PART_HOURS[dayPart];
  const text = [startHour, endHour]
    .map((hour) => formatWallClockTime({ hour: hour % 24, minute: 0 }, uses24HourClock))
    .join('–');
  return uses24HourClock ? text : text.replaceAll(':00', '');
}

/** `toFixed` alone rounds 1.15 down, because its binary value is slightly lower. */
function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}
