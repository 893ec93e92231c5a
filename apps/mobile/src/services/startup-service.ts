import { UnsupportedSchemaError } from '@/db/migration-runner';
import { selectEntitlement } from '@/db/repositories/entitlement-repository';
import { selectSettings } from '@/db/repositories/settings-repository';
import { createFailure, createSuccess, type Result } from '@dockleaf/core/result';
import { applyTimeout } from '@dockleaf/core/timeout';
import type { ServiceContext } from './app-services';

export const STARTUP_TIMEOUT_MS = 30_000;

export type StartupErrorCode = 'database_unavailable' | 'database_too_new';

/** Opens the database and loads the stores that the first screen depends on. */
export async function loadStoredState({
  database,
  stores,
  logError,
}: ServiceContext): Promise<Result<void, StartupErrorCode>> {
  try {
    const storesLoaded = database.runExclusive(async (connection) => {
      stores.settings.setState(await selectSettings(connection));
      stores.entitlement.setState({ entitlement: await selectEntitlement(connection) });
    });
    await applyTimeout(storesLoaded, STARTUP_TIMEOUT_MS);
    return createSuccess();
  } catch (error) {
    logError(error);
    return createFailure(
      error instanceof UnsupportedSchemaError ? 'database_too_new' : 'database_unavailable',
    );
  }
}
