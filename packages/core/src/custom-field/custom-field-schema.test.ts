import { describe, expect, it } from 'vitest';
import { choicesSchema, fieldNameSchema } from './custom-field-schema';

function buildChoices(choiceCount: number) {
  return Array.from({ length: choiceCount }, (_, index) => `Choice ${index}`);
}

describe('fieldNameSchema', () => {
  it.each([
    ['  Meal ', 'Meal'],
    ['Last\n  meal', 'Last meal'],
    ['Me\u0000al', 'Meal'],
    ['<img src=x>', '<img src=x>'],
    [` ${'a'.repeat(40)} `, 'a'.repeat(40)],
  ])('reads %j as %j', (name, expectedName) => {
    expect(fieldNameSchema.parse(name)).toBe(expectedName);
  });

  it.each([
    ['', 'name_required'],
    [' \n ', 'name_required'],
    ['a'.repeat(41), 'name_too_long'],
  ])('rejects %j with %s', (name, expectedCode) => {
    expect(fieldNameSchema.safeParse(name).error?.issues).toMatchObject([
      { message: expectedCode },
    ]);
  });
});

describe('choicesSchema', () => {
  it('trims each choice and keeps the order', () => {
    expect(choicesSchema.parse([' Trace', 'A  bite '])).toEqual(['Trace', 'A bite']);
  });

  it.each([2, 20])('accepts %i choices', (choiceCount) => {
    expect(choicesSchema.parse(buildChoices(choiceCount))).toHaveLength(choiceCount);
  });

  it.each([
    { message: 'choices_too_few', path: [], choices: buildChoices(1) },
    { message: 'choices_too_many', path: [], choices: buildChoices(21) },
    { message: 'choice_required', path: [1], choices: ['Trace', ' '] },
    { message: 'choice_too_long', path: [1], choices: ['Trace', 'a'.repeat(41)] },
    { message: 'choice_duplicate', path: [2], choices: ['Été', 'Hiver', ' éTÉ '] },
  ])('reports $message at $path', ({ choices, ...expectedIssue }) => {
    expect(choicesSchema.safeParse(choices).error?.issues).toMatchObject([expectedIssue]);
  });
});
