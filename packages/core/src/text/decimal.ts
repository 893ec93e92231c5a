import { createFailure, createSuccess, type Result } from '../result';

export type DecimalSeparator = '.' | ',';
export type DecimalErrorCode = 'number_invalid' | 'number_ambiguous';

const DECIMAL_PATTERN = /^([+-]?) ?(\d*|\d{1,3}(?: \d{3})+)(?:([.,])(\d*))?$/;
const THOUSANDS_PATTERN = /^[+-]? ?[1-9]\d{0,2}[.,]\d{3}$/;

/**
 * Converts a typed number to canonical text with a period. Both separators are accepted, except
 * where the device's thousands separator precedes exactly three digits.
 */
export function parseDecimal(
  text: string,
  decimalSeparator: DecimalSeparator,
): Result<string, DecimalErrorCode> {
  const normalizedText = text.replace(/\s+/g, ' ').replace(/[−–]/, '-').trim();
  const [, sign, integerText = '', separator, fractionText = ''] =
    DECIMAL_PATTERN.exec(normalizedText) ?? [];
  if (integerText === '' && fractionText === '') return createFailure('number_invalid');
  if (separator !== decimalSeparator && THOUSANDS_PATTERN.test(normalizedText)) {
    return createFailure('number_ambiguous');
  }

  const integerDigits = integerText.replaceAll(' ', '').replace(/^0+/, '') || '0';
  const fractionDigits = fractionText.replace(/0+$/, '');
  const magnitude = fractionDigits === '' ? integerDigits : `${integerDigits}.${fractionDigits}`;
  return createSuccess(sign === '-' && magnitude !== '0' ? `-${magnitude}` : magnitude);
}

export function localizeDecimal(canonicalText: string, decimalSeparator: DecimalSeparator): string {
  return canonicalText.replace('.', decimalSeparator);
}
