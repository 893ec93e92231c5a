import { describe, expect, it } from 'vitest';
import {
  formatAverageSeverity,
  formatDayPartHours,
  formatShare,
  roundAverageSeverity,
} from './insight-format';

describe('formatShare', () => {
  it.each([
    [13, 24, '54%'],
    [3, 24, '13%'],
    [0, 3, '0%'],
    [3, 3, '100%'],
    [1, 1000, '<1%'],
    [999, 1000, '>99%'],
  ])('formats %i of %i as %s', (count, totalCount, expected) => {
    expect(formatShare(count, totalCount)).toBe(expected);
  });
});

describe('formatAverageSeverity', () => {
  it.each([
    [2, '2.0'],
    [8 / 3, '2.7'],
    [23 / 20, '1.2'],
  ])('formats %f as %s', (average, expected) => {
    expect(formatAverageSeverity(average, '.')).toBe(expected);
  });

  it('uses the decimal separator of the device', () => {
    expect(formatAverageSeverity(2.6, ',')).toBe('2,6');
  });
});

describe('roundAverageSeverity', () => {
  it('returns the nearest severity', () => {
    expect([1.4, 3.6, 5].map(roundAverageSeverity)).toEqual([1, 4, 5]);
  });

  it('returns one severity for all averages that are formatted as 2.5', () => {
    expect([2.46, 2.54].map(roundAverageSeverity)).toEqual([3, 3]);
  });
});

describe('formatDayPartHours', () => {
  it.each([
    [true, '18:00–00:00'],
    [false, '6 PM–12 AM'],
  ])('with uses24HourClock %s formats the evening as %s', (uses24HourClock, expected) => {
    expect(formatDayPartHours('evening', uses24HourClock)).toBe(expected);
  });
});
