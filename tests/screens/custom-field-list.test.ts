import { describe, expect, it } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { buildCustomField } from '../support/fixtures';
import { launchApp, renderApp } from '../support/render-app';
import { injectStatementFailure } from '../support/test-connection';
import { createTestContext, type TestOptions } from '../support/test-services';
import { advanceTimers, pressButton } from '../support/user-actions';

const LIST_URL = '/settings/custom-fields';

const meal = buildCustomField({ name: 'Meal', order: 0 });
const pulse = buildCustomField({ name: 'Pulse', order: 1, type: 'number' });

function renderList(options: TestOptions = {}) {
  return renderApp({ customFields: [meal, pulse], ...options, initialUrl: LIST_URL });
}

describe('a suggestion', () => {
  it('is offered for each fact that allergists ask for', async () => {
    await renderList();

    const rows = screen.getAllByRole('button', { name: /^Add (?!field$)/ });
    expect(rows.map(({ props }) => props.accessibilityLabel)).toEqual([
      'Add Minutes from exposure to symptoms',
      'Add Amount',
      'Add Stomach symptoms',
      'Add Dizzy or faint',
      'Add Exercise beforehand',
      'Add Alcohol beforehand',
      'Add Emergency care',
      'Add Did the relief help?',
    ]);
  });

  it('becomes a field with one press', async () => {
    await renderList();

    await pressButton(/^Add Amount/);

    expect(screen.getByRole('button', { name: /^Amount, Choice: Trace/ })).toBeOnTheScreen();
  });

  it('is not offered when an active field has its name', async () => {
    await renderList({ customFields: [buildCustomField({ name: 'amount' })] });

    expect(screen.queryByRole('button', { name: /^Add Amount/ })).not.toBeOnTheScreen();
  });

  it('ignores a second press that lands on it after the rows have moved', async () => {
    await renderList();
    fireEvent.press(screen.getByRole('button', { name: /^Add Stomach symptoms/ }));
    await advanceTimers(50);

    await pressButton(/^Add Amount/);

    expect(screen.getByRole('button', { name: /^Add Amount/ })).toBeOnTheScreen();
  });

  it('reports a rejected write', async () => {
    const { connection } = await renderList();
    injectStatementFailure(connection, (sql) => sql.includes('INSERT INTO custom_fields'));

    await pressButton(/^Add Amount/);

    expect(screen.getByText(/That change wasn’t saved/)).toBeOnTheScreen();
  });
});

describe('Reorder', () => {
  it.each(['Move Meal down', 'Move Pulse up'])('swaps two fields with "%s"', async (label) => {
    await renderList();
    await pressButton('Reorder');

    await pressButton(label);

    await pressButton('Done');
    const [firstRow] = screen.getAllByRole('button', { name: /^(Meal|Pulse)/ });
    expect(firstRow).toHaveAccessibleName('Pulse, Number');
  });

  it('announces the new position to a screen reader', async () => {
    await renderList();
    await pressButton('Reorder');

    await pressButton('Move Meal down');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Moved to position 2 of 2',
    );
  });

  it('disables the moves past each end', async () => {
    await renderList();

    await pressButton('Reorder');

    expect(screen.getByRole('button', { name: 'Move Meal up' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Move Pulse down' })).toBeDisabled();
  });
});

describe('Restore', () => {
  const archivedMeal = buildCustomField({ name: 'Meal', archived: true });

  it('makes an archived field active', async () => {
    await renderList({ customFields: [archivedMeal] });

    await pressButton(/^Restore Meal/);

    expect(screen.getByRole('button', { name: 'Meal, Text' })).toBeOnTheScreen();
  });

  it('says what to do when the name is taken', async () => {
    await renderList({ customFields: [meal, archivedMeal] });

    await pressButton(/^Restore Meal/);

    expect(screen.getByText(/Rename or archive that one first/)).toBeOnTheScreen();
  });
});

describe('a lapsed subscriber', () => {
  it.each(['Add field', 'Meal, Text', 'Reorder', 'See plans'])(
    'gets the Paywall from "%s"',
    async (label) => {
      await renderList({ billingState: 'lapsed' });

      await pressButton(label);

      expect(screen.getByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
    },
  );

  it('gets the pressed suggestion after the purchase', async () => {
    await renderList({ billingState: 'lapsed' });
    await pressButton(/^Add Emergency care/);

    await pressButton('Subscribe');

    expect(screen.getByRole('button', { name: 'Emergency care, Yes or no' })).toBeOnTheScreen();
  });
});

describe('a failed load', () => {
  it('can be retried', async () => {
    const services = await createTestContext({ customFields: [meal] });
    const removeFailure = injectStatementFailure(services.connection, (sql) =>
      sql.includes('FROM custom_fields'),
    );
    await launchApp(services, LIST_URL);
    removeFailure();

    await pressButton('Retry');

    expect(screen.getByRole('button', { name: 'Meal, Text' })).toBeOnTheScreen();
  });
});
