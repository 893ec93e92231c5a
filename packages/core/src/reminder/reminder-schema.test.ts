import { describe, expect, it } from 'vitest';
import { reminderSchema } from './reminder-schema';

const validValues = { label: 'Morning check', time: '08:00', weekdays: [2] };

function listErrorCodes(changes: object) {
  const result = reminderSchema.safeParse({ ...validValues, ...changes });
  return result.error?.issues.map(({ message }) => message) ?? [];
}

describe('reminderSchema', () => {
  it('trims the label and removes control characters', () => {
    expect(reminderSchema.parse({ ...validValues, label: ' Pol\0len ' }).label).toBe('Pollen');
  });

  it.each([0, 60])('accepts a label of %i characters', (length) => {
    expect(listErrorCodes({ label: 'a'.repeat(length) })).toEqual([]);
  });

  it('rejects a label of 61 characters', () => {
    expect(listErrorCodes({ label: 'a'.repeat(61) })).toEqual(['label_too_long']);
  });

  it.each(['00:00', '23:59'])('accepts the time %s', (time) => {
    expect(listErrorCodes({ time })).toEqual([]);
  });

  it.each(['24:00', '12:60', '8:00', '08:00:00', ''])('rejects the time "%s"', (time) => {
    expect(listErrorCodes({ time })).toEqual(['time_invalid']);
  });

  it('requires a weekday', () => {
    expect(listErrorCodes({ weekdays: [] })).toEqual(['weekdays_required']);
  });

  it.each([[[0]], [[8]], [['2']], [null]])('rejects the weekdays %j', (weekdays) => {
    expect(listErrorCodes({ weekdays })).toHaveLength(1);
  });

  it('sorts the weekdays and removes duplicates', () => {
    expect(reminderSchema.parse({ ...validValues, weekdays: [7, 2, 7] }).weekdays).toEqual([2, 7]);
  });
});
