import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { localizeDecimal, parseDecimal } from './decimal';

describe.each(['.', ','] as const)('with the decimal separator "%s"', (decimalSeparator) => {
  const thousandsSeparator = decimalSeparator === '.' ? ',' : '.';

  it.each([
    ['2.7', '2.7'],
    ['2,7', '2.7'],
    ['-3', '-3'],
    ['−3', '-3'],
    ['–3', '-3'],
    ['+3', '3'],
    [' - 3 ', '-3'],
    [',5', '0.5'],
    ['5.', '5'],
    ['007.50', '7.5'],
    ['0', '0'],
    ['-0.0', '0'],
    ['0,125', '0.125'],
    ['1234,567', '1234.567'],
    ['1\u202F000,5', '1000.5'],
    ['12345678901234567890.1', '12345678901234567890.1'],
  ])('parses %j as %s', (text, expectedValue) => {
    expect(parseDecimal(text, decimalSeparator)).toEqual({ ok: true, value: expectedValue });
  });

  it.each(['12abc', '0x10', 'Infinity', 'NaN', '1e3', '', '-', '.', '1.2.3', '1 2', '1/2', '3–5'])(
    'rejects %j',
    (text) => {
      expect(parseDecimal(text, decimalSeparator)).toEqual({ ok: false, code: 'number_invalid' });
    },
  );

  it('reports three digits after the thousands separator as ambiguous', () => {
    const result = parseDecimal(`1${thousandsSeparator}000`, decimalSeparator);

    expect(result).toEqual({ ok: false, code: 'number_ambiguous' });
  });

  it('reads three digits after the decimal separator as a fraction', () => {
    const result = parseDecimal(`1${decimalSeparator}125`, decimalSeparator);

    expect(result).toEqual({ ok: true, value: '1.125' });
  });

  it('parses every localized value back to itself', () => {
    fc.assert(
      fc.property(fc.integer({ min: -2_000_000, max: 2_000_000 }), (thousandths) => {
        const value = String(thousandths / 1000);
        const localizedText = localizeDecimal(value, decimalSeparator);
        expect(parseDecimal(localizedText, decimalSeparator)).toEqual({ ok: true, value });
      }),
    );
  });
});
