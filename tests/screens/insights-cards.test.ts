import { describe, expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { Text as SvgText } from 'react-native-svg';
import { GERMAN_REGIONAL_SETTINGS } from '@dockleaf/dev/fakeDeviceInfo';
import { buildReaction, buildReactionAt, buildReactions } from '../support/fixtures';
import { readChartMonths, renderInsights } from '../support/insights-user-actions';
import { injectStatementFailure } from '../support/test-connection';
import { pressButton, pressControl } from '../support/user-actions';

describe('summary', () => {
  it('shows the severe reaction beside an average of 2 for severities 1, 1, 1 and 5', async () => {
    await renderInsights([
      ...buildReactions(3, () => ({ severity: 1 })),
      buildReaction({ severity: 5 }),
    ]);

    expect(screen.getByLabelText('Avg. severity: 2.0')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('1 of 4 had severity 4 or 5, or breathing trouble'),
    ).toBeOnTheScreen();
  });

  it('shows the median duration', async () => {
    await renderInsights([10, 90, 600].map((durationMin) => buildReaction({ durationMin })));

    expect(screen.getByLabelText('Typical length: 1 h 30 min')).toBeOnTheScreen();
  });

  it('uses the decimal separator of the device', async () => {
    await renderInsights(buildReactions(3), { regionalSettings: GERMAN_REGIONAL_SETTINGS });

    expect(screen.getByLabelText('Avg. severity: 3,0')).toBeOnTheScreen();
  });
});

describe('monthly chart', () => {
  const reactions = [
    buildReactionAt('2026-05-20', { severity: 1 }),
    buildReactionAt('2027-01-10', { severity: 4 }),
    buildReactionAt('2027-03-10', { severity: 2 }),
  ];

  /** Returns the distinct SVG texts that match `pattern`. Text queries do not find SVG text. */
  function readDrawnLabels(pattern: RegExp) {
    const labels = screen.UNSAFE_getAllByType(SvgText).map(({ props }) => String(props.children));
    return [...new Set(labels)].filter((label) => pattern.test(label));
  }

  it('keeps the axis at 0 to 5 when every reaction is mild', async () => {
    await renderInsights(buildReactions(3, () => ({ severity: 1 })));

    expect(readDrawnLabels(/^\d$/)).toEqual(['0', '1', '2', '3', '4', '5']);
  });

  it('draws no value for an empty month', async () => {
    await renderInsights(reactions);

    await pressControl('radio', '365 days');

    expect(readDrawnLabels(/^\d\.\d$/)).toEqual(['1.0', '4.0', '2.0']);
  });

  it('labels all 13 months of 365 days with their year', async () => {
    await renderInsights(reactions);

    await pressControl('radio', '365 days');

    expect(readDrawnLabels(/^\w{3} \d{4}$/)).toHaveLength(13);
  });

  it('describes an empty February as a gap', async () => {
    await renderInsights(reactions);

    await pressControl('radio', '365 days');

    expect(readChartMonths().slice(8, 11)).toEqual([
      'January 2027: 4.0 from 1 reaction',
      'February 2027: no entries',
      'March 2027: 2.0 from 1 reaction',
    ]);
  });

  it('separates the two months with the same name in 365 days', async () => {
    await renderInsights([...reactions, buildReaction({ severity: 5 })]);

    await pressControl('radio', '365 days');

    expect(readChartMonths().filter((month) => month.startsWith('May'))).toEqual([
      'May 2026: 1.0 from 1 reaction',
      'May 2027: 5.0 from 1 reaction',
    ]);
  });
});

describe('calendar', () => {
  it('labels a day with its worst severity', async () => {
    await renderInsights([
      ...buildReactions(2, () => ({ severity: 1 })),
      buildReaction({ severity: 5 }),
    ]);

    expect(
      screen.getByRole('button', { name: 'Wednesday, May 12, worst severity Severe' }),
    ).toBeEnabled();
  });

  it('disables a day without reactions', async () => {
    await renderInsights(buildReactions(3));

    expect(screen.getByRole('button', { name: 'Tuesday, May 11, no reactions' })).toBeDisabled();
  });

  it('starts the week on the first weekday of the device', async () => {
    await renderInsights(buildReactions(3), { regionalSettings: GERMAN_REGIONAL_SETTINGS });

    const [firstInitial] = screen.getAllByText(/^[MTWFS]$/, { includeHiddenElements: true });
    expect(firstInitial).toHaveTextContent('M');
  });

  it('opens at the latest month that has reactions', async () => {
    await renderInsights(['20', '21', '22'].map((day) => buildReactionAt(`2027-04-${day}`)));

    expect(screen.getByRole('heading', { name: 'April 2027' })).toBeOnTheScreen();
  });

  it('ends at the current month', async () => {
    await renderInsights(buildReactions(3));

    expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
  });

  it('goes back to the first month of the period and no further', async () => {
    await renderInsights(buildReactions(3));

    await pressButton('Previous month');

    expect(screen.getByRole('heading', { name: 'April 2027' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
  });

  it('resets the selected month when the period changes', async () => {
    await renderInsights(buildReactions(3));
    await pressButton('Previous month');

    await pressControl('radio', '90 days');

    expect(screen.getByRole('heading', { name: 'May 2027' })).toBeOnTheScreen();
  });

  it('loads a month on Retry after a failure', async () => {
    const { connection } = await renderInsights([
      ...buildReactions(2),
      buildReactionAt('2027-04-20'),
    ]);
    const removeFailure = injectStatementFailure(connection, () => true);
    await pressButton('Previous month');
    removeFailure();

    await pressButton('Retry');

    expect(screen.getByRole('button', { name: /Apr 20, worst severity/ })).toBeOnTheScreen();
  });
});

describe('count cards', () => {
  it('shows a share with its denominator', async () => {
    await renderInsights([...buildReactions(2, () => ({ setting: 'indoor' })), buildReaction()]);

    expect(screen.getByLabelText('Indoor, 2 of 3 reactions, 67%')).toBeOnTheScreen();
  });

  it('shows the hours of a part of the day in the clock format of the device', async () => {
    await renderInsights(buildReactions(3), { regionalSettings: GERMAN_REGIONAL_SETTINGS });

    expect(screen.getByLabelText('Morning, 06:00–12:00, 3 of 3 reactions, 100%')).toBeOnTheScreen();
  });

  it('lists each medication of one reaction with its dose', async () => {
    const reaction = buildReaction({
      reliefs: [
        { kind: 'medication', medicationName: 'Cetirizine', dose: '10 mg' },
        { kind: 'medication', medicationName: 'Epinephrine', dose: '0.3 mg' },
      ],
    });

    await renderInsights([...buildReactions(3), reaction]);

    expect(screen.getByLabelText('Cetirizine, 10 mg, 1 of 4 reactions, 25%')).toBeOnTheScreen();
    expect(screen.getByLabelText('Epinephrine, 0.3 mg, 1 of 4 reactions, 25%')).toBeOnTheScreen();
  });

  it('shows five named triggers until "Show all" is pressed', async () => {
    const detail = 'Egg, fish, kiwi, milk, soy, wheat';
    await renderInsights(buildReactions(3, () => ({ triggers: [{ kind: 'food', detail }] })));
    expect(screen.queryByText('Wheat')).not.toBeOnTheScreen();

    await pressButton('Show all 6 triggers');

    expect(screen.getByText('Wheat')).toBeOnTheScreen();
  });

  it('omits the cards and sections that have no data', async () => {
    await renderInsights(
      buildReactions(3, () => ({ triggers: [], symptoms: [], notes: 'Felt dizzy' })),
    );

    expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual([
      'Insights',
      'Average severity by month',
      'May 2027',
      'Where and when',
      'Time of day',
    ]);
  });
});
