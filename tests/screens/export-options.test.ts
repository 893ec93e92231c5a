import { describe, expect, it } from '@jest/globals';
import { screen, userEvent } from '@testing-library/react-native';
import { DAY_MS } from '@dockleaf/core/time/timestamp';
import { buildReactionsWithPhotos } from '../support/export-fixtures';
import { readSharedText } from '../support/export-test-services';
import { queryShareButton, renderExport } from '../support/export-user-actions';
import { buildReaction, TEST_TIME } from '../support/fixtures';
import { launchApp, renderApp } from '../support/render-app';
import { injectStatementFailure } from '../support/test-connection';
import { enterText, pressButton, pressControl, resumeAppAfter } from '../support/user-actions';

const NAME_LABEL = 'Name on report';

function buildReactionsDaysAgo(dayCounts: number[]) {
  return dayCounts.map((dayCount) => buildReaction({ startedAt: TEST_TIME - dayCount * DAY_MS }));
}

function getGenerateButton() {
  return screen.getByRole('button', { name: 'Generate' });
}

describe('the Journal menu', () => {
  it('gives a free user the Paywall, then the options', async () => {
    await renderApp({ billingState: 'free', reactions: [buildReaction()] });
    await pressButton('Journal menu');
    await pressControl('menuitem', 'Export');

    await pressButton('Subscribe');

    expect(getGenerateButton()).toBeEnabled();
  });
});

describe('a deep link as a free user', () => {
  it('shows the locked state when the Paywall is closed', async () => {
    await renderExport({ billingState: 'free' });

    await pressButton('Close');

    expect(screen.getByText('Subscribe to export')).toBeOnTheScreen();
  });

  it('shows the options after a purchase', async () => {
    await renderExport({ billingState: 'free' });

    await pressButton('Subscribe');

    expect(getGenerateButton()).toBeEnabled();
  });
});

describe('the date range', () => {
  it.each([
    ['30 days', 'Apr 13 – May 12, 2027 · 1 entry'],
    ['90 days', 'Feb 12 – May 12, 2027 · 2 entries'],
    ['All', 'May 12, 2026 – May 12, 2027 · 3 entries'],
  ])('counts the entries of %s', async (presetName, expected) => {
    await renderExport({ reactions: buildReactionsDaysAgo([0, 60, 365]) });

    await pressControl('radio', presetName);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('keeps the preset when the custom picker is closed', async () => {
    await renderExport();
    await pressControl('radio', 'Custom');

    await pressButton('Close');

    expect(screen.getByRole('radio', { name: '90 days' })).toBeChecked();
  });

  it('disables Generate and says why when it is empty', async () => {
    await renderExport({ reactions: buildReactionsDaysAgo([200]) });

    expect(getGenerateButton()).toBeDisabled();
    expect(screen.getByText('No entries in range')).toBeOnTheScreen();
  });

  it('moves on after a night in the background', async () => {
    const services = await renderExport();

    await resumeAppAfter(services, DAY_MS);

    expect(screen.getByText('Feb 13 – May 13, 2027 · 1 entry')).toBeOnTheScreen();
  });

  it('keeps the selection through a failed count and its retry', async () => {
    const { connection } = await renderExport();
    const removeFailure = injectStatementFailure(connection, () => true);
    await pressControl('radio', '30 days');
    removeFailure();

    await pressButton('Retry');

    expect(screen.getByRole('radio', { name: '30 days' })).toBeChecked();
  });
});

describe('the format and the name', () => {
  it('are remembered after a restart', async () => {
    const services = await renderExport();
    await pressControl('radio', /^CSV/);
    await enterText(NAME_LABEL, ' Mia ');

    await launchApp(services, '/export');

    expect(screen.getByRole('radio', { name: /^CSV/ })).toBeChecked();
    expect(screen.getByLabelText(NAME_LABEL)).toHaveDisplayValue('Mia');
  });

  it('show a message when they cannot be stored', async () => {
    const { connection } = await renderExport();
    injectStatementFailure(connection, (sql) => sql.includes('INTO settings'));

    await pressControl('radio', /^CSV/);

    expect(screen.getByText(/couldn’t be saved for next time/)).toBeOnTheScreen();
  });

  it('put a typed name with a space on the report', async () => {
    const services = await renderExport({ settings: { lastExportFormat: 'txt' } });
    await userEvent.type(screen.getByLabelText(NAME_LABEL), 'Mia Li');

    await pressButton('Generate');
    await pressButton('Share');

    expect(readSharedText(services)).toContain('Name: Mia Li');
  });

  it('refuse a name over 100 characters beside its field', async () => {
    await renderExport();
    await enterText(NAME_LABEL, 'x'.repeat(101));

    await pressButton('Generate');

    expect(screen.getByRole('alert')).toHaveTextContent(/at most 100 characters/);
    expect(queryShareButton()).toBeNull();
  });
});

describe('Include notes', () => {
  it('leaves the notes out when it is off', async () => {
    const services = await renderExport();
    await pressControl('switch', 'Include notes');

    await pressButton('Generate');
    await pressButton('Share');

    expect(readSharedText(services)).not.toContain('Private remark');
  });
});

describe('Include photos', () => {
  it('is off by default', async () => {
    await renderExport({ reactions: buildReactionsWithPhotos(2) });

    expect(screen.getByRole('switch', { name: 'Include photos' })).not.toBeChecked();
  });

  it('states its limit', async () => {
    await renderExport({ reactions: buildReactionsWithPhotos(2) });

    expect(screen.getByText('Up to 20 photos or 10 MB · 2 in range')).toBeOnTheScreen();
  });

  it.each(['csv', 'txt'] as const)('is not offered for %s', async (lastExportFormat) => {
    await renderExport({ settings: { lastExportFormat } });

    expect(screen.queryByRole('switch', { name: 'Include photos' })).toBeNull();
  });

  it('disables Generate and says why over the limit', async () => {
    await renderExport({ reactions: buildReactionsWithPhotos(21) });

    await pressControl('switch', 'Include photos');

    expect(getGenerateButton()).toBeDisabled();
    expect(screen.getByRole('alert')).toHaveTextContent(/Too many photos/);
  });
});
