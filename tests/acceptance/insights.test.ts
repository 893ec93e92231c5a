import { describe, expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { buildReactions } from '../support/fixtures';
import { readChartMonths, renderInsights } from '../support/insights-user-actions';
import { pressButton, pressControl } from '../support/user-actions';

describe('Insights threshold', () => {
  it('shows "Not enough entries yet" for 2 entries in 30 days', async () => {
    await renderInsights(buildReactions(2));

    expect(screen.getByText('Not enough entries yet')).toBeOnTheScreen();
    expect(screen.queryByText('Average severity by month')).not.toBeOnTheScreen();
  });

  it('shows the charts after a third entry is added', async () => {
    await renderInsights(buildReactions(2));

    await pressButton('Log a reaction');
    await pressControl('radio', 'Severity 3, Moderate');
    await pressButton('Pollen');
    await pressButton('Save');
    await pressButton('Back');

    expect(readChartMonths()).toContain('May 2027: 3.0 from 3 reactions');
    expect(screen.queryByText('Not enough entries yet')).not.toBeOnTheScreen();
  });
});
