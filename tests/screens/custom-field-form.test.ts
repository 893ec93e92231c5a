import { describe, expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { buildCustomField } from '../support/fixtures';
import { renderApp } from '../support/render-app';
import { injectStatementFailure } from '../support/test-connection';
import {
  changeBillingState,
  enterText,
  pressButton,
  pressButtonTwice,
  pressControl,
} from '../support/user-actions';

const LIST_URL = '/settings/custom-fields';

const size = buildCustomField({ name: 'Size', type: 'choice', choices: ['S', 'M'] });
const archivedField = buildCustomField({ name: 'Mood', archived: true });

async function openNewField(name: string, typeLabel = 'Text') {
  const services = await renderApp({ customFields: [size], initialUrl: LIST_URL });
  await pressButton('Add field');
  await enterText('Field name', name);
  await pressControl('radio', typeLabel);
  return services;
}

function openStoredField(field = size) {
  return renderApp({ customFields: [field], initialUrl: `${LIST_URL}/${field.id}` });
}

function getFieldRow(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

describe('a new field', () => {
  it.each(['Text', 'Number', 'Yes or no'])('of type %s is saved once', async (typeLabel) => {
    await openNewField('Meal', typeLabel);

    await pressButtonTwice('Save');

    expect(getFieldRow(`Meal, ${typeLabel}`)).toBeOnTheScreen();
  });

  it('has the choices that remain in the form', async () => {
    await openNewField('Room', 'Choice');
    await enterText('Choice 1', 'Attic');
    await enterText('Choice 2', 'Kitchen');
    await pressButton('Add a choice');
    await enterText('Choice 3', 'Bedroom');
    await pressButtonTwice('Remove choice 1');

    await pressButton('Save');

    expect(getFieldRow('Room, Choice: Kitchen · Bedroom')).toBeOnTheScreen();
  });

  it('needs two choices', async () => {
    await openNewField('Room', 'Choice');
    await enterText('Choice 1', 'Attic');

    await pressButton('Save');

    expect(screen.getByText('Enter at least 2 choices.')).toBeOnTheScreen();
  });

  it('needs a name that is free', async () => {
    await openNewField(' size ');

    await pressButton('Save');

    expect(screen.getByText(/already have a field with this name/)).toBeOnTheScreen();
  });

  it('stays in the form when the write is rejected', async () => {
    const { connection } = await openNewField('Meal');
    injectStatementFailure(connection, (sql) => sql.includes('INSERT INTO custom_fields'));

    await pressButton('Save');

    expect(screen.getByText(/That change wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Field name')).toHaveDisplayValue('Meal');
  });

  it('is saved after a lapse and a purchase', async () => {
    const services = await openNewField('Meal');
    await changeBillingState(services, 'lapsed');
    await pressButton('Save');

    await pressButton('Subscribe');

    expect(getFieldRow('Meal, Text')).toBeOnTheScreen();
  });

  it('is not discarded without a question', async () => {
    await openNewField('Meal');

    await pressButton('Cancel');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('a stored field', () => {
  it('can be renamed', async () => {
    await openStoredField();
    await enterText('Field name', 'Hive size');

    await pressButton('Save');

    expect(getFieldRow('Hive size, Choice: S · M')).toBeOnTheScreen();
  });

  it('takes another choice', async () => {
    await openStoredField();
    await pressButton('Add a choice');
    await enterText('Choice 3', 'L');

    await pressButton('Save');

    expect(getFieldRow('Size, Choice: S · M · L')).toBeOnTheScreen();
  });

  it('takes no more than 20 choices', async () => {
    await openStoredField({ ...size, choices: [...'ABCDEFGHIJKLMNOPQRS'] });

    await pressButtonTwice('Add a choice');

    expect(screen.getAllByLabelText(/^Choice \d+$/)).toHaveLength(1);
    expect(screen.queryByRole('button', { name: 'Add a choice' })).not.toBeOnTheScreen();
  });

  it('offers no other type', async () => {
    await openStoredField();

    expect(screen.getByText('Choice')).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
  });

  it('warns that archiving drops typed changes', async () => {
    await openStoredField();
    await enterText('Field name', 'Hive size');

    await pressButton('Archive field');

    expect(screen.getByText(/The changes you typed here won’t be saved/)).toBeOnTheScreen();
  });

  it('is listed as archived after the confirmation', async () => {
    await openStoredField();
    await pressButton('Archive field');

    await pressButtonTwice('Archive');

    expect(getFieldRow(/^Restore Size/)).toBeOnTheScreen();
  });
});

describe('a deep link', () => {
  it.each([
    ['a new field', 'new'],
    ['a stored field', size.id],
  ])('to %s gives a free user the Paywall, then the form', async (_description, segment) => {
    const initialUrl = `${LIST_URL}/${segment}`;
    await renderApp({ billingState: 'free', customFields: [size], initialUrl });

    await pressButton('Subscribe');

    expect(screen.getByLabelText('Field name')).toBeOnTheScreen();
  });

  it.each([
    ['an unknown ID', 'unknown'],
    ['an archived field', archivedField.id],
  ])('to %s shows the not-found state', async (_description, fieldId) => {
    await renderApp({ customFields: [archivedField], initialUrl: `${LIST_URL}/${fieldId}` });

    expect(screen.getByText('Field not found')).toBeOnTheScreen();
  });
});
