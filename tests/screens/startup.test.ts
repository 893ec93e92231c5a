import { describe, expect, it, jest } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createDatabase } from '@/db/database';
import { STARTUP_TIMEOUT_MS } from '@/services/startup-service';
import { createDeferred } from '../support/deferred';
import { buildReaction } from '../support/fixtures';
import { launchApp, renderApp } from '../support/render-app';
import { createTestContext, readReactions } from '../support/test-services';
import { advanceTimers, pressButton } from '../support/user-actions';

const reactions = [buildReaction({ triggers: [{ kind: 'pollen', detail: 'Birch' }] })];

describe('startup', () => {
  it('does not wait for the store', async () => {
    const services = await createTestContext({ reactions });
    jest.spyOn(services.billing, 'getEntitlement').mockReturnValue(createDeferred<never>().promise);

    await launchApp(services);

    expect(screen.getByText('Birch')).toBeOnTheScreen();
  });

  it('skips the first run once the disclaimer was accepted', async () => {
    const services = await renderApp({ settings: { disclaimerAcceptedAt: null } });
    await pressButton('I understand');

    await launchApp(services);

    expect(screen.getByText('No reactions logged yet')).toBeOnTheScreen();
  });

  it('opens the journal on Retry after the database failed to open', async () => {
    const services = await createTestContext({ reactions });
    const openConnection = jest.fn(async () => services.connection);
    openConnection.mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'));
    await launchApp({ ...services, database: createDatabase(openConnection) });

    await pressButton('Retry');

    expect(screen.getByText('Birch')).toBeOnTheScreen();
  });

  it('shows an error when the database never opens', async () => {
    const database = createDatabase(() => createDeferred<never>().promise);
    await launchApp({ ...(await createTestContext()), database });

    await advanceTimers(STARTUP_TIMEOUT_MS);

    expect(screen.getByText('Your journal didn’t open')).toBeOnTheScreen();
  });

  it('asks for an update and keeps the data when the database is newer than the app', async () => {
    const services = await createTestContext({ reactions });
    await services.connection.executeScript('PRAGMA user_version = 99');

    await launchApp({ ...services, database: createDatabase(async () => services.connection) });

    expect(screen.getByText('Update Dockleaf to continue')).toBeOnTheScreen();
    expect(await readReactions(services)).toEqual(reactions);
  });
});

describe('error boundary', () => {
  it('recovers on Retry after a screen throws', async () => {
    const services = await createTestContext({ reactions });
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    jest.spyOn(services.lifecycle, 'addStateListener').mockImplementationOnce(() => {
      throw new Error('Injected failure in an effect');
    });
    await launchApp(services);
    consoleError.mockRestore();

    await pressButton('Retry');

    expect(screen.getByText('Birch')).toBeOnTheScreen();
  });
});
