import { describe, expect, it } from 'vitest';
import { buildMonthGrid } from './month-grid';

describe('buildMonthGrid', () => {
  it.each([
    [1, 6],
    [2, 5],
    [7, 0],
  ] as const)('with first weekday %i puts Saturday, May 1 in column %i', (weekday, expected) => {
    const [firstRow] = buildMonthGrid('2027-05-12', weekday);

    expect(firstRow!.indexOf('2027-05-01')).toBe(expected);
  });

  it('pads the last row to seven cells', () => {
    const lastRow = buildMonthGrid('2027-05-12', 1).at(-1);

    expect(lastRow).toEqual(['2027-05-30', '2027-05-31', null, null, null, null, null]);
  });

  it('adds no empty row to a month of four whole weeks', () => {
    expect(buildMonthGrid('2027-02-01', 2)).toHaveLength(4);
  });

  it.each([
    ['2027-03', 31],
    ['2027-11', 30],
  ])('lists each date once in %s, which has a daylight saving change', (month, length) => {
    const dates = buildMonthGrid(`${month}-01`, 1).flat().filter(Boolean);

    expect(dates).toEqual(
      Array.from({ length }, (_, index) => `${month}-${String(index + 1).padStart(2, '0')}`),
    );
  });
});
