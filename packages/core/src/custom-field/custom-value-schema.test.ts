import { describe, expect, it } from 'vitest';
import { buildCustomField } from '../../../../tests/support/fixtures';
import { CUSTOM_FIELD_TYPES, type CustomFieldType } from './custom-field';
import { createCustomValueSchema } from './custom-value-schema';

function parseValue(type: CustomFieldType, text: string) {
  const choices = type === 'choice' ? ['Trace', 'A bite'] : null;
  return createCustomValueSchema(buildCustomField({ type, choices }), '.').safeParse(text);
}

describe('createCustomValueSchema', () => {
  it.each(CUSTOM_FIELD_TYPES)('reads blank input of type %s as not recorded', (type) => {
    expect(parseValue(type, ' ').data).toBe('');
  });

  it.each([
    ['text', ' Pasta ', 'Pasta'],
    ['number', '2,7', '2.7'],
    ['yes_no', 'no', 'no'],
    ['choice', 'A bite', 'A bite'],
  ] as const)('stores the %s input %j as %j', (type, text, expectedValue) => {
    expect(parseValue(type, text).data).toBe(expectedValue);
  });

  it.each([
    ['custom_value_too_long', 'text', 'a'.repeat(501)],
    ['number_invalid', 'number', '12abc'],
    ['number_ambiguous', 'number', '1,000'],
    ['choice_invalid', 'yes_no', 'maybe'],
    ['choice_invalid', 'choice', 'A portion'],
  ] as const)('reports %s for type %s', (expectedCode, type, text) => {
    expect(parseValue(type, text).error?.issues).toMatchObject([{ message: expectedCode }]);
  });

  it('rejects a number that its added leading zero makes too long', () => {
    expect(parseValue('number', `.${'1'.repeat(499)}`).error?.issues).toMatchObject([
      { message: 'custom_value_too_long' },
    ]);
  });
});
