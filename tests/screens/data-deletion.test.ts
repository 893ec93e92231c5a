import { describe, expect, it, jest } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { buildCustomField, buildReaction } from '../support/fixtures';
import { launchApp, renderApp } from '../support/render-app';
import { injectStatementFailure } from '../support/test-connection';
import { enterText, pressButton, pressButtonTwice } from '../support/user-actions';

async function openDeletionScreen(confirmationText = 'DELETE') {
  const services = await renderApp({
    reactions: [buildReaction()],
    customFields: [buildCustomField()],
  });
  await pressButton('Settings');
  await pressButton('Delete all local data');
  await enterText('Type DELETE to confirm', confirmationText);
  return services;
}

describe('Back up first', () => {
  it('opens the backup screen', async () => {
    await openDeletionScreen();

    await pressButton('Back up first');

    expect(screen.getByRole('button', { name: 'Create backup' })).toBeOnTheScreen();
  });
});

describe('Delete everything', () => {
  it('is disabled until DELETE is typed', async () => {
    await openDeletionScreen('DELET');

    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  });

  it('returns to first run after a double press', async () => {
    await openDeletionScreen();

    await pressButtonTwice('Delete everything');

    expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
  });

  it('returns to first run over an unsent Deletion Request', async () => {
    await renderApp({ initialUrl: '/settings/deletion-request' });
    await enterText('Message', 'Hello');
    await pressButton('Delete all local data');
    await enterText('Type DELETE to confirm', 'DELETE');

    await pressButton('Delete everything');

    expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
  });

  it('keeps the screen open while it runs', async () => {
    const { files } = await openDeletionScreen();
    files.deleteTemporaryFiles = () => new Promise(() => {});
    await pressButton('Delete everything');

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Delete all local data' })).toBeOnTheScreen();
  });
});

describe('after the deletion', () => {
  it('the next launch is a first run', async () => {
    const services = await openDeletionScreen();
    await pressButton('Delete everything');

    await launchApp(services);

    expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
  });

  it('the Journal is empty', async () => {
    await openDeletionScreen();
    await pressButton('Delete everything');

    await pressButton('I understand');

    expect(screen.getByText('No reactions logged yet')).toBeOnTheScreen();
  });

  it('a subscriber opens the Editor without a restart', async () => {
    await openDeletionScreen();
    await pressButton('Delete everything');
    await pressButton('I understand');

    await pressButton('Add');

    expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
  });
});

describe('a failure', () => {
  async function failFileDeletionOnce() {
    const { files } = await openDeletionScreen();
    jest.spyOn(files, 'deleteTemporaryFiles').mockRejectedValueOnce(new Error('File is locked'));
    await pressButton('Delete everything');
  }

  it('of the database says that nothing was deleted', async () => {
    const { connection } = await openDeletionScreen();
    injectStatementFailure(connection, (sql) => sql.includes('DELETE FROM'));

    await pressButton('Delete everything');

    expect(screen.getByText(/^Nothing was deleted/)).toBeOnTheScreen();
  });

  it('of a later step says that something may remain', async () => {
    await failFileDeletionOnce();

    expect(screen.getByText(/some files or reminders may remain/)).toBeOnTheScreen();
  });

  it('of a later step can be retried', async () => {
    await failFileDeletionOnce();

    await pressButton('Delete everything');

    expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
  });

  it('of a later step leaves no deleted reaction in the Journal', async () => {
    await failFileDeletionOnce();

    await pressButton('Back');
    await pressButton('Back');

    expect(screen.getByText('No reactions logged yet')).toBeOnTheScreen();
  });
});
