import { describe, expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import type { SymptomKind, TriggerKind } from '@dockleaf/core/reaction/reaction';
import { buildReactionAt } from '../support/fixtures';
import { renderInsights } from '../support/insights-user-actions';
import {
  enterText,
  pressButton,
  pressButtonTwice,
  pressControl,
  pressTab,
} from '../support/user-actions';

const REACTIONS = [
  buildNamedReaction('2027-05-10T23:59', 'dander', 'Cat', 'itching'),
  buildNamedReaction('2027-05-10T00:00', 'dander', 'dog, CAT', 'rash'),
  buildNamedReaction('2027-05-09T23:59', 'dander', 'Cattle', 'itching'),
  buildNamedReaction('2027-05-08T12:00', 'medication', 'Ibuprofen', 'rash'),
  buildNamedReaction('2027-04-12T23:59', 'dander', 'cat, horse', 'rash'),
];

function buildNamedReaction(
  localTime: string,
  kind: TriggerKind,
  detail: string,
  symptom: SymptomKind,
) {
  return buildReactionAt(localTime, { triggers: [{ kind, detail }], symptoms: [symptom] });
}

/** Returns the trigger detail of each reaction that the Journal lists. */
function readJournalDetails() {
  expect(screen).toHavePathname('/');
  return REACTIONS.map(({ triggers }) => triggers[0]!.detail).filter((detail) =>
    screen.queryByRole('button', { name: new RegExp(`^${detail}, \\w{3}, `) }),
  );
}

describe('opening the Journal from Insights', () => {
  it.each([
    ['Dander, 3 of 4 reactions, 75%', ['Cat', 'dog, CAT', 'Cattle']],
    ['Rash, 2 of 4 reactions, 50%', ['dog, CAT', 'Ibuprofen']],
    ['Dander with Rash, logged together in 1 of 4 reactions', ['dog, CAT']],
    ['Monday, May 10, worst severity Moderate', ['Cat', 'dog, CAT']],
  ])('lists exactly the reactions of "%s"', async (name, expected) => {
    await renderInsights(REACTIONS);

    await pressButton(name);

    expect(readJournalDetails()).toEqual(expected);
  });

  it('lists neither Medication nor Cattle for the named trigger Cat', async () => {
    await renderInsights(REACTIONS);

    await pressButton(/^Cat \(Dander\), 2 reactions/i);

    expect(readJournalDetails()).toEqual(['Cat', 'dog, CAT']);
  });

  it('applies the selected period', async () => {
    await renderInsights(REACTIONS);
    await pressControl('radio', '90 days');

    await pressButton(/^Rash, 3 of 5/);

    expect(readJournalDetails()).toEqual(['dog, CAT', 'Ibuprofen', 'cat, horse']);
  });

  it('replaces an earlier filter and search text', async () => {
    await renderInsights(REACTIONS);
    await pressButton(/^Cattle/);
    await pressButton('Search');
    await enterText('Search your journal', 'itching');
    await pressTab('Insights');

    await pressButton(/^Rash, /);

    expect(readJournalDetails()).toEqual(['dog, CAT', 'Ibuprofen']);
  });

  it('keeps the filter after a double press', async () => {
    await renderInsights(REACTIONS);

    await pressButtonTwice(/^Medication, /);

    expect(readJournalDetails()).toEqual(['Ibuprofen']);
  });
});
