import { describe, expect, it } from 'vitest';
import { parseLocalTime, TEST_TIME, TEST_TIME_ZONE } from '../../../../tests/support/fixtures';
import { WEEKDAYS, type Weekday } from '../time/weekday';
import {
  getNextFireTime,
  listNotificationTriggers,
  serializeReminderTime,
} from './reminder-schedule';

const allWeekdays = [...WEEKDAYS];

describe('serializeReminderTime', () => {
  it('pads the hour and the minute', () => {
    expect(serializeReminderTime({ hour: 0, minute: 5 })).toBe('00:05');
  });
});

describe('listNotificationTriggers', () => {
  it('returns one daily trigger for all seven weekdays', () => {
    expect(listNotificationTriggers({ time: '21:30', weekdays: allWeekdays })).toEqual([
      { weekday: null, hour: 21, minute: 30 },
    ]);
  });
});

describe('getNextFireTime', () => {
  it.each<[string, Weekday[], string]>([
    ['09:46', allWeekdays, '2027-05-12T09:46'],
    ['09:45', allWeekdays, '2027-05-13T09:45'],
    ['00:00', allWeekdays, '2027-05-13T00:00'],
    ['09:46', [4], '2027-05-12T09:46'],
    ['09:44', [4], '2027-05-19T09:44'],
    ['08:00', [1], '2027-05-16T08:00'],
    ['08:00', [2, 7], '2027-05-15T08:00'],
  ])('on Wednesday at 09:45, resolves %s on weekdays %j to %s', (time, weekdays, expected) => {
    const fireTime = getNextFireTime({ time, weekdays }, TEST_TIME, TEST_TIME_ZONE);

    expect(fireTime).toBe(parseLocalTime(expected));
  });

  it.each([
    [
      'keeps the local time across an offset change',
      '08:00',
      '2027-03-13T09:00',
      '2027-03-14T08:00',
    ],
    ['moves a skipped local time forward', '02:30', '2027-03-13T09:00', '2027-03-14T03:30'],
    ['fires once at a repeated local time', '01:30', '2027-11-07T01:10-05:00', '2027-11-08T01:30'],
  ])('%s', (_title, time, currentTime, expected) => {
    const schedule = { time, weekdays: allWeekdays };

    const fireTime = getNextFireTime(schedule, parseLocalTime(currentTime), TEST_TIME_ZONE);

    expect(fireTime).toBe(parseLocalTime(expected));
  });
});
