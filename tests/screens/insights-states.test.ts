import { describe, expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { DAY_MS } from '@dockleaf/core/time/timestamp';
import {
  buildReaction,
  buildReactionAt,
  buildReactions,
  parseLocalTime,
} from '../support/fixtures';
import { readChartMonths, renderInsights } from '../support/insights-user-actions';
import { renderApp } from '../support/render-app';
import { injectStatementFailure } from '../support/test-connection';
import { changeBillingState, pressButton, pressTab, resumeAppAfter } from '../support/user-actions';

describe('locked Insights', () => {
  it('shows a free user no figures', async () => {
    await renderInsights(buildReactions(3), { billingState: 'free' });

    expect(screen.getByText('See your patterns')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Reactions: 3')).not.toBeOnTheScreen();
  });

  it('returns from the Paywall to the figures after a purchase', async () => {
    await renderInsights(buildReactions(3), { billingState: 'free' });

    await pressButton('See plans');
    await pressButton('Subscribe');

    expect(screen).toHavePathname('/insights');
    expect(screen.getByLabelText('Reactions: 3')).toBeOnTheScreen();
  });

  it('locks when the subscription lapses', async () => {
    const services = await renderInsights(buildReactions(3));

    await changeBillingState(services, 'lapsed');

    expect(screen.getByText('See your patterns')).toBeOnTheScreen();
  });
});

describe('not enough entries', () => {
  it.each([
    [0, 'You have no reactions in the last 30 days. Patterns appear after 3 more.'],
    [1, 'You have 1 reaction in the last 30 days. Patterns appear after 2 more.'],
  ])('with %i in the period says how many more are needed', async (reactionCount, expected) => {
    await renderInsights([...buildReactions(reactionCount), buildReactionAt('2027-03-01')]);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('offers the next longer period', async () => {
    await renderInsights([...buildReactions(2), buildReactionAt('2027-03-01')]);

    await pressButton('Show 90 days');

    expect(screen.getByLabelText('Reactions: 3')).toBeOnTheScreen();
  });
});

describe('loading', () => {
  it('shows placeholders until the database answers', async () => {
    const { database } = await renderApp();
    void database.runExclusive(() => new Promise(() => {}));

    await pressTab('Insights');

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('replaces the figures with an error when a reload fails', async () => {
    const services = await renderInsights(buildReactions(3));
    injectStatementFailure(services.connection, (sql) => sql.includes('FROM reactions'));

    await resumeAppAfter(services, 0);

    expect(screen.getByText('This didn’t load')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Reactions: 3')).not.toBeOnTheScreen();
  });

  it('shows the figures on Retry after a failure', async () => {
    const { connection } = await renderApp({ reactions: buildReactions(3) });
    const removeFailure = injectStatementFailure(connection, () => true);
    await pressTab('Insights');
    removeFailure();

    await pressButton('Retry');

    expect(screen.getByLabelText('Reactions: 3')).toBeOnTheScreen();
  });
});

describe('updates', () => {
  it('stops counting a deleted reaction', async () => {
    const kiwiReaction = buildReaction({ triggers: [{ kind: 'food', detail: 'Kiwi' }] });
    await renderInsights([...buildReactions(3), kiwiReaction]);
    await pressTab('Journal');
    await pressButton(/^Kiwi/);

    await pressButton('Delete');
    await pressButton('Delete reaction');

    await pressTab('Insights');
    expect(screen.getByLabelText('Reactions: 3')).toBeOnTheScreen();
  });

  it('moves the period after the app stays in the background across midnight', async () => {
    const services = await renderInsights([...buildReactions(3), buildReactionAt('2027-04-13')]);

    await resumeAppAfter(services, DAY_MS);

    expect(screen.getByText('Apr 14 – May 13, 2027')).toBeOnTheScreen();
    expect(screen.getByLabelText('Reactions: 3')).toBeOnTheScreen();
  });

  it('counts March 31, 23:30 in Los Angeles under April after a move to Berlin', async () => {
    const timeZone = 'America/Los_Angeles';
    const startedAt = parseLocalTime('2026-03-31T23:30', timeZone);
    const services = await renderInsights(
      buildReactions(3, () => ({ startedAt })),
      {
        timeZone,
        currentTime: startedAt + 5 * DAY_MS,
      },
    );

    services.clock.setTimeZone('Europe/Berlin');
    await resumeAppAfter(services, 0);

    expect(readChartMonths()).toEqual([
      'March 2026: no entries',
      'April 2026: 3.0 from 3 reactions',
    ]);
  });
});
