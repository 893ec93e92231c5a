import type { AuthenticationOutcome } from '@dockleaf/core/platform/authenticator';
import { createFailure, type Result } from '@dockleaf/core/result';
import { MINUTE_MS } from '@dockleaf/core/time/timestamp';
import { applyTimeout } from '@dockleaf/core/timeout';
import type { ServiceContext } from './app-services';
import { updateSettings } from './settings-service';

export const AUTHENTICATION_TIMEOUT_MS = 2 * MINUTE_MS;

export type AuthenticationErrorCode = Exclude<AuthenticationOutcome, 'success'>;

interface AppLockChange {
  enabled: boolean;
  promptMessage: string;
}

/** Resolves to `failed` when the authenticator rejects or exceeds its timeout. */
export async function requestAuthentication(
  { authenticator, logError }: ServiceContext,
  promptMessage: string,
): Promise<AuthenticationOutcome> {
  try {
    const outcome = authenticator.authenticateOwner(promptMessage);
    return await applyTimeout(outcome, AUTHENTICATION_TIMEOUT_MS);
  } catch (error) {
    logError(error);
    return 'failed';
  }
}

/** A device without a passcode can turn the lock off, but not on. */
export async function changeAppLock(
  context: ServiceContext,
  { enabled, promptMessage }: AppLockChange,
): Promise<Result<void, AuthenticationErrorCode>> {
  const outcome = await requestAuthentication(context, promptMessage);
  if (outcome === 'success' || (outcome === 'no_passcode' && !enabled)) {
    return updateSettings(context, { appLockEnabled: enabled });
  }
  return createFailure(outcome);
}
