import { describe, expect, it } from 'vitest';
import { buildCustomField } from '../../../../tests/support/fixtures';
import type { CustomField } from './custom-field';
import { createCustomFieldFormSchema } from './custom-field-form';

const amount = buildCustomField({ name: 'Amount', type: 'choice', choices: ['Trace', 'A bite'] });
const allFields = [amount, buildCustomField({ name: 'Mood', archived: true })];

function parseChoiceForm(name: string, texts: string[], storedField: CustomField | null = null) {
  const newChoices = texts.map((text) => ({ text }));
  const schema = createCustomFieldFormSchema(storedField, allFields);
  const { data, error } = schema.safeParse({ name, type: 'choice', newChoices });
  return { data, issues: error?.issues.map(({ path, message }) => `${path.join('.')} ${message}`) };
}

describe('the name', () => {
  it('must differ from an active name in more than case and spaces', () => {
    expect(parseChoiceForm(' aMOUNT ', ['A', 'B']).issues).toEqual(['name name_taken']);
  });

  it('can be the name of an archived field', () => {
    expect(parseChoiceForm('Mood', ['A', 'B']).data?.name).toBe('Mood');
  });

  it('can change in letter case only', () => {
    expect(parseChoiceForm('AMOUNT', [], amount).data?.name).toBe('AMOUNT');
  });

  it('can change after a restore has combined more than 20 choices', () => {
    const choices = Array.from({ length: 21 }, (_, index) => `Choice ${index}`);

    const { data } = parseChoiceForm('Portion', [], { ...amount, choices });

    expect(data).toEqual({ name: 'Portion', type: 'choice', choices });
  });
});

describe('the choice inputs', () => {
  it('are ignored when blank', () => {
    expect(parseChoiceForm('Size', [' S ', ' ', 'M']).data?.choices).toEqual(['S', 'M']);
  });

  it('are ignored for another type', () => {
    const schema = createCustomFieldFormSchema(null, allFields);

    const { choices } = schema.parse({ name: 'Size', type: 'text', newChoices: [{ text: 'S' }] });

    expect(choices).toBeNull();
  });

  it('report too few choices at the blank input', () => {
    expect(parseChoiceForm('Size', ['S', '']).issues).toEqual([
      'newChoices.1.text choices_too_few',
    ]);
  });

  it('report a repeat of a stored choice at its input', () => {
    expect(parseChoiceForm('Amount', ['', 'A portion', 'trace'], amount).issues).toEqual([
      'newChoices.2.text choice_duplicate',
    ]);
  });

  it('count toward the maximum together with the stored choices', () => {
    const texts = Array.from({ length: 19 }, (_, index) => `Choice ${index}`);

    expect(parseChoiceForm('Amount', texts, amount).issues).toEqual([
      'newChoices.0.text choices_too_many',
    ]);
  });

  it('are validated even if the name is invalid', () => {
    expect(parseChoiceForm('', ['', '']).issues).toEqual([
      'name name_required',
      'newChoices.0.text choices_too_few',
    ]);
  });
});
