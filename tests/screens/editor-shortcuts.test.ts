import { describe, expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { buildReaction, TEST_TIME } from '../support/fixtures';
import { renderApp } from '../support/render-app';
import { readReactions } from '../support/test-services';
import { enterText, pressButton, pressButtonTwice, pressControl } from '../support/user-actions';

const peanutReaction = buildReaction({
  triggers: [{ kind: 'food', detail: 'Peanut' }],
  reliefs: [{ kind: 'medication', medicationName: 'Cetirizine', dose: '10 mg' }],
  locationLabel: 'Bistro',
});
const { triggers, symptoms, reliefs } = peanutReaction;
const reactions = [peanutReaction];

describe('suggestions', () => {
  it('log peanut, itching, moderate and cetirizine in 8 taps', async () => {
    const services = await renderApp({ reactions });

    await pressButton('Add');
    await pressControl('radio', 'Severity 3, Moderate');
    await pressButton('Food');
    await pressButton('Peanut');
    await pressButton('Itching');
    await pressButton('Medication taken');
    await pressButton('Cetirizine, 10 mg');
    await pressButton('Save');

    const [newReaction] = await readReactions(services);
    expect(newReaction).toMatchObject({ startedAt: TEST_TIME, triggers, symptoms, reliefs });
  });

  it('fill the location', async () => {
    await renderApp({ reactions, initialUrl: '/reaction/new' });

    await pressButton('Bistro');

    expect(screen.getByLabelText('Location')).toHaveDisplayValue('Bistro');
  });

  it('omit the details of another trigger kind', async () => {
    await renderApp({ reactions, initialUrl: '/reaction/new' });

    await pressButton('Dander');

    expect(screen.queryByRole('button', { name: 'Peanut' })).not.toBeOnTheScreen();
  });
});

describe('Log again', () => {
  async function repeatReactionInFourTaps() {
    await pressButton(/^Peanut/);
    await pressButton('Log again');
    await pressControl('radio', 'Severity 1, Mild');
    await pressButton('Save');
  }

  it('adds a reaction that starts now and has no medication', async () => {
    const services = await renderApp({ reactions });

    await repeatReactionInFourTaps();

    expect(await readReactions(services)).toMatchObject([
      { startedAt: TEST_TIME, triggers, symptoms, reliefs: [] },
      peanutReaction,
    ]);
  });

  it('shows the Detail of the new reaction', async () => {
    await renderApp({ reactions });

    await repeatReactionInFourTaps();

    expect(screen.getByText('Severity 1 of 5')).toBeOnTheScreen();
  });
});

describe('several medications', () => {
  async function addSecondMedication() {
    const services = await renderApp({
      reactions,
      initialUrl: `/reaction/${peanutReaction.id}/edit`,
    });
    await pressButton('Add another medication');
    await enterText('Medication name 2', 'Epinephrine');
    await enterText('Dose 2', '0.3 mg');
    return services;
  }

  it('appear in Detail, each with its dose', async () => {
    await addSecondMedication();

    await pressButton('Save');

    expect(screen.getByText('Cetirizine, 10 mg')).toBeOnTheScreen();
    expect(screen.getByText('Epinephrine, 0.3 mg')).toBeOnTheScreen();
  });

  it('are removed one at a time, also on a double press', async () => {
    const services = await addSecondMedication();

    await pressButtonTwice('Remove medication 1');
    await pressButton('Save');

    expect(await readReactions(services)).toMatchObject([
      { reliefs: [{ medicationName: 'Epinephrine', dose: '0.3 mg' }] },
    ]);
  });
});
