import { describe, expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { saveDraft } from '@/services/draft-service';
import type { CustomField } from '@dockleaf/core/custom-field/custom-field';
import { GERMAN_REGIONAL_SETTINGS } from '@dockleaf/dev/fakeDeviceInfo';
import type { FakeServices } from '@dockleaf/dev/fakeServices';
import { buildCustomField, buildFormValues, buildReaction } from '../support/fixtures';
import { launchApp, renderApp } from '../support/render-app';
import { createTestContext, readReactions, type TestOptions } from '../support/test-services';
import { enterText, pressButton } from '../support/user-actions';

const meal = buildCustomField({ name: 'Meal', order: 1 });
const weight = buildCustomField({ name: 'Weight', type: 'number' });
const dizzy = buildCustomField({ name: 'Dizzy', type: 'yes_no' });
const amount = buildCustomField({ name: 'Amount', type: 'choice', choices: ['Trace', 'A bite'] });

/** Opens the Editor on a stored reaction that has `value` for `field`. */
function renderEditor(field: CustomField, value: string | null, options: TestOptions = {}) {
  const customValues = value === null ? [] : [{ fieldId: field.id, value }];
  const reaction = buildReaction({ customValues });
  const initialUrl = `/reaction/${reaction.id}/edit`;
  return renderApp({ customFields: [field], reactions: [reaction], initialUrl, ...options });
}

async function readStoredValues(services: FakeServices) {
  const [reaction] = await readReactions(services);
  return reaction?.customValues.map(({ value }) => value);
}

describe('the Editor', () => {
  it('lists the inputs in the order of the fields', async () => {
    await renderApp({ customFields: [meal, weight], initialUrl: '/reaction/new' });

    const [firstInput] = screen.getAllByLabelText(/^(Meal|Weight)$/);
    expect(firstInput).toHaveAccessibleName('Weight');
  });
});

describe('Detail', () => {
  it.each([
    { field: dizzy, answer: 'Yes' },
    { field: dizzy, answer: 'No' },
    { field: amount, answer: 'A bite' },
  ])('shows the answer "$answer"', async ({ field, answer }) => {
    await renderEditor(field, null);
    await pressButton(`${field.name}: ${answer}`);

    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Log again' })).toBeOnTheScreen();
    expect(screen.getByText(answer)).toBeOnTheScreen();
  });

  it('omits a yes/no field that was not answered', async () => {
    await renderEditor(dizzy, null);

    await pressButton('Save');

    expect(screen.queryByText('Dizzy')).not.toBeOnTheScreen();
  });
});

describe('a stored value', () => {
  it.each([
    { field: meal, value: 'Pasta', clearInput: () => enterText('Meal', '') },
    { field: weight, value: '0', clearInput: () => enterText('Weight', ' ') },
    { field: dizzy, value: 'no', clearInput: () => pressButton('Clear Dizzy') },
    { field: amount, value: 'Trace', clearInput: () => pressButton('Amount: Trace') },
  ])('of type $field.type can be cleared', async ({ field, value, clearInput }) => {
    const services = await renderEditor(field, value);

    await clearInput();
    await pressButton('Save');

    expect(await readStoredValues(services)).toEqual([]);
  });

  it('of an archived field is kept by an edit', async () => {
    const services = await renderEditor({ ...weight, archived: true }, '1.125', {
      regionalSettings: GERMAN_REGIONAL_SETTINGS,
    });

    await enterText('Notes (optional)', 'Edited');
    await pressButton('Save');

    expect(await readReactions(services)).toMatchObject([
      { notes: 'Edited', customValues: [{ value: '1.125' }] },
    ]);
  });
});

describe('a number', () => {
  it('typed as 2,7 on a German device is still 2.7 after a second save', async () => {
    const services = await renderEditor(weight, null, {
      regionalSettings: GERMAN_REGIONAL_SETTINGS,
    });
    await enterText('Weight', '2,7');
    await pressButton('Save');

    await pressButton('Edit');
    await pressButton('Save');

    expect(await readStoredValues(services)).toEqual(['2.7']);
    expect(screen.getByText('2,7')).toBeOnTheScreen();
  });

  it.each([
    ['12abc', /^Enter just a number/],
    ['1,000', /^This could mean thousands or a decimal/],
  ])('typed as %s shows the cause of the error', async (text, expectedError) => {
    await renderEditor(weight, null);
    await enterText('Weight', text);

    await pressButton('Save');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  it('that is invalid in a draft can be corrected after its field is archived', async () => {
    const context = await createTestContext({ customFields: [{ ...weight, archived: true }] });
    const draftId = context.generateId();
    await saveDraft(context, draftId, buildFormValues({ customValues: { [weight.id]: '12abc' } }));
    await launchApp(context, `/reaction/${draftId}/edit`);

    await enterText('Weight', '12');
    await pressButton('Save');

    expect(await readStoredValues(context)).toEqual(['12']);
  });
});
