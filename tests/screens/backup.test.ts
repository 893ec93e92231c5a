import { describe, expect, it, jest } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { BACKUP_TIME } from '../support/backup-fixtures';
import { suspendFileWrites } from '../support/backup-test-services';
import { buildReaction, buildReactions, generatePhotoName } from '../support/fixtures';
import { launchApp, renderApp } from '../support/render-app';
import { injectStatementFailure } from '../support/test-connection';
import { createTestContext, type TestOptions } from '../support/test-services';
import { pressButton, pressButtonTwice, runExternalEvent } from '../support/user-actions';

function renderBackupScreen(options: TestOptions = {}) {
  return renderApp({ initialUrl: '/settings/backup', reactions: [buildReaction()], ...options });
}

describe('the Backup screen', () => {
  it('opens from the Settings row, which shows the date of the last backup', async () => {
    await renderApp({ initialUrl: '/settings', settings: { lastBackupAt: BACKUP_TIME } });

    await pressButton('Backup, Last made on Apr 30, 2027');

    expect(screen.getByText('Fri, Apr 30, 6:15 PM')).toBeOnTheScreen();
  });

  it('says that anyone who has the file can read it', async () => {
    await renderBackupScreen();

    expect(screen.getByText('Anyone who has the file can read it')).toBeOnTheScreen();
  });

  it('offers a retry when its status does not load', async () => {
    const services = await createTestContext({ reactions: [buildReaction()] });
    const removeFailure = injectStatementFailure(services.connection, (sql) =>
      sql.includes('in_backup'),
    );
    await launchApp(services, '/settings/backup');
    removeFailure();

    await pressButton('Retry');

    expect(screen.getByText('1 reaction isn’t in a backup.')).toBeOnTheScreen();
  });
});

describe('Create backup', () => {
  it('shares a ZIP file without a subscription', async () => {
    const { shareSheet } = await renderBackupScreen({ billingState: 'free' });

    await pressButton('Create backup');

    expect(shareSheet.sharedFiles).toEqual([
      { uri: expect.stringMatching(/\.zip$/), mimeType: 'application/zip' },
    ]);
  });

  it('shares once after a double press', async () => {
    const { shareSheet } = await renderBackupScreen();

    await pressButtonTwice('Create backup');

    expect(shareSheet.sharedFiles).toHaveLength(1);
  });

  it('counts the backup once the user confirms that the file was saved', async () => {
    await renderBackupScreen();
    await pressButton('Create backup');

    await pressButton('Yes, I saved it');

    expect(screen.getByText('Today, 9:45 AM')).toBeOnTheScreen();
    expect(screen.getByText('Every reaction is in a backup.')).toBeOnTheScreen();
  });

  it('does not count a backup that the user leaves unconfirmed', async () => {
    await renderBackupScreen();
    await pressButton('Create backup');

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Backup, No backup yet' })).toBeOnTheScreen();
  });

  it('can be confirmed when the share sheet never answers', async () => {
    const { shareSheet } = await renderBackupScreen();
    jest.spyOn(shareSheet, 'shareFile').mockReturnValue(new Promise(() => {}));
    await pressButton('Create backup');

    await pressButton('Yes, I saved it');

    expect(screen.getByText('Backup complete.')).toBeOnTheScreen();
  });

  it('says how many photos are missing from the phone', async () => {
    await renderBackupScreen({
      reactions: [buildReaction({ photoFileNames: [generatePhotoName()] })],
    });

    await pressButton('Create backup');

    expect(screen.getByRole('alert')).toHaveTextContent(/1 photo is no longer on this phone/);
  });

  it('shows an error when the file cannot be written', async () => {
    const { files } = await renderBackupScreen();
    jest.spyOn(files, 'appendFile').mockRejectedValue(new Error('ENOSPC'));

    await pressButton('Create backup');

    expect(screen.getByRole('alert')).toHaveTextContent(/The backup wasn’t created/);
  });

  it('shows progress while it writes', async () => {
    suspendFileWrites(await renderBackupScreen());

    await pressButton('Create backup');

    expect(screen.getByRole('progressbar', { name: 'Backing up' })).toBeOnTheScreen();
  });

  it('shares nothing after Cancel is pressed while it writes', async () => {
    const services = await renderBackupScreen();
    const resumeWrites = suspendFileWrites(services);
    await pressButton('Create backup');

    await pressButton('Cancel');
    await runExternalEvent(resumeWrites);

    expect(services.shareSheet.sharedFiles).toEqual([]);
    expect(screen.getByText('Backup cancelled.')).toBeOnTheScreen();
  });

  it('says that it is still running when Back is pressed while it writes', async () => {
    suspendFileWrites(await renderBackupScreen());
    await pressButton('Create backup');

    await pressButton('Back');

    expect(screen.getByText(/This is still running/)).toBeOnTheScreen();
  });
});

describe('a share sheet that fails', () => {
  async function failShareOnce() {
    const { shareSheet } = await renderBackupScreen();
    jest.spyOn(shareSheet, 'shareFile').mockRejectedValueOnce(new Error('Unavailable'));
    await pressButton('Create backup');
    return shareSheet;
  }

  it('is reported', async () => {
    await failShareOnce();

    expect(screen.getByText(/share sheet didn’t open/)).toBeOnTheScreen();
  });

  it('opens again on request', async () => {
    const shareSheet = await failShareOnce();

    await pressButton('No, share it again');

    expect(shareSheet.sharedFiles).toHaveLength(1);
  });
});

describe('the prompt in the Journal', () => {
  const reactions = buildReactions(20);

  it('is absent with 19 reactions in no backup', async () => {
    await renderApp({ reactions: reactions.slice(1) });

    expect(screen.queryByText('Time for a backup')).not.toBeOnTheScreen();
  });

  it('is absent while the Journal is filtered', async () => {
    await renderApp({ reactions });

    await pressButton(/^Wednesday, May 12/);

    expect(screen.queryByText('Time for a backup')).not.toBeOnTheScreen();
  });

  it('is gone after the backup that it leads to', async () => {
    await renderApp({ reactions });
    await pressButton('Back up now');
    await pressButton('Create backup');
    await pressButton('Yes, I saved it');

    await pressButton('Back');

    expect(screen).toHavePathname('/');
    expect(screen.queryByText('Time for a backup')).not.toBeOnTheScreen();
  });

  it('stays dismissed after a restart', async () => {
    const services = await renderApp({ reactions });

    await pressButton('Dismiss');
    await launchApp(services);

    expect(screen.queryByText('Time for a backup')).not.toBeOnTheScreen();
  });
});
