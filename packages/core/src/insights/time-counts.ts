import type { ReactionContent } from '../reaction/reaction';
import { createCalendarDate, parseCalendarDate, type CalendarDate } from '../time/calendar-date';
import type { DateRange } from '../time/date-range';
import { shiftToLocalTime } from '../time/zoned-time';
import { countKinds, type KindCount } from './kind-counts';
import { groupReactions } from './reaction-groups';
import { getAverageSeverity } from './reaction-summary';

const MONTHS_PER_YEAR = 12;
const DAY_PARTS = ['morning', 'afternoon', 'evening', 'night'] as const;

export type DayPart = (typeof DAY_PARTS)[number];

/** Each part includes `startHour` and excludes `endHour`, in local time. */
export const DAY_PART_HOURS: Record<DayPart, { startHour: number; endHour: number }> = {
  morning: { startHour: 6, endHour: 12 },
  afternoon: { startHour: 12, endHour: 18 },
  evening: { startHour: 18, endHour: 24 },
  night: { startHour: 0, endHour: 6 },
};

export interface MonthlySeverity {
  /** The first date of the month, also when the range starts later. */
  startDate: CalendarDate;
  reactionCount: number;
  /** Null for a month without reactions. */
  averageSeverity: number | null;
}

/** Returns every local calendar month that overlaps `range`, oldest first. */
export function computeMonthlySeverities(
  reactions: ReactionContent[],
  range: DateRange,
  timeZone: string,
): MonthlySeverity[] {
  const groupsByMonthIndex = groupReactions(reactions, ({ startedAt }) => [
    getMonthIndex(shiftToLocalTime(startedAt, timeZone)),
  ]);
  const firstIndex = getMonthIndex(parseCalendarDate(range.startDate).toJSDate());
  const lastIndex = getMonthIndex(parseCalendarDate(range.endDate).toJSDate());

  const months: MonthlySeverity[] = [];
  for (let monthIndex = firstIndex; monthIndex <= lastIndex; monthIndex += 1) {
    const group = groupsByMonthIndex.get(monthIndex) ?? [];
    months.push({
      startDate: getMonthStartDate(monthIndex),
      reactionCount: group.length,
      averageSeverity: getAverageSeverity(group),
    });
  }
  return months;
}

export function countDayParts(
  reactions: ReactionContent[],
  timeZone: string,
): KindCount<DayPart>[] {
  return countKinds(reactions, DAY_PARTS, ({ startedAt }) => {
    const hour = shiftToLocalTime(startedAt, timeZone).getUTCHours();
    return DAY_PARTS.filter((dayPart) => includesHour(dayPart, hour));
  });
}

function includesHour(dayPart: DayPart, hour: number): boolean {
  const { startHour, endHour } = DAY_PART_HOURS[dayPart];
  return hour >= startHour && hour < endHour;
}

/** Returns the number of months since January of year 0. */
function getMonthIndex(date: Date): number {
  return date.getUTCFullYear() * MONTHS_PER_YEAR + date.getUTCMonth();
}

function getMonthStartDate(monthIndex: number): CalendarDate {
  return createCalendarDate({
    year: Math.floor(monthIndex / MONTHS_PER_YEAR),
    month: (monthIndex % MONTHS_PER_YEAR) + 1,
    day: 1,
  });
}
