import { afterEach, describe, expect, it, vi } from 'vitest';
import { selectSettings } from '@/db/repositories/settings-repository';
import type { AuthenticationOutcome } from '@dockleaf/core/platform/authenticator';
import { createTestContext } from '../../../../tests/support/test-services';
import {
  AUTHENTICATION_TIMEOUT_MS,
  changeAppLock,
  requestAuthentication,
} from './app-lock-service';

afterEach(() => void vi.useRealTimers());

describe('requestAuthentication', () => {
  it('fails and logs the error when the authenticator rejects', async () => {
    const context = await createTestContext();
    const error = new Error('MissingActivity');

    const outcome = requestAuthentication(context, 'Unlock');
    context.authenticator.answerPrompt(error);

    expect(await outcome).toBe('failed');
    expect(context.loggedErrors).toEqual([error]);
  });

  it('fails when the authenticator exceeds its timeout', async () => {
    const context = await createTestContext();
    vi.useFakeTimers();

    const outcome = requestAuthentication(context, 'Unlock');
    await vi.advanceTimersByTimeAsync(AUTHENTICATION_TIMEOUT_MS);

    expect(await outcome).toBe('failed');
  });
});

describe('changeAppLock', () => {
  async function attemptChange(enabled: boolean, outcome: AuthenticationOutcome) {
    const context = await createTestContext({
      billingState: 'free',
      settings: { appLockEnabled: !enabled },
    });
    const change = changeAppLock(context, { enabled, promptMessage: 'Change' });
    context.authenticator.answerPrompt(outcome);
    const result = await change;
    const { appLockEnabled } = await context.database.runExclusive(selectSettings);
    return { result, appLockEnabled };
  }

  it.each([true, false])('stores enabled %s for a free user who authenticates', async (enabled) => {
    expect(await attemptChange(enabled, 'success')).toEqual({
      result: { ok: true },
      appLockEnabled: enabled,
    });
  });

  describe.each(['cancelled', 'too_many_attempts', 'failed'] as const)('after %s', (outcome) => {
    it.each([true, false])('does not store enabled %s', async (enabled) => {
      expect(await attemptChange(enabled, outcome)).toEqual({
        result: { ok: false, code: outcome },
        appLockEnabled: !enabled,
      });
    });
  });

  it('does not enable the lock on a device without a passcode', async () => {
    expect(await attemptChange(true, 'no_passcode')).toEqual({
      result: { ok: false, code: 'no_passcode' },
      appLockEnabled: false,
    });
  });

  it('disables the lock on a device whose passcode was removed', async () => {
    expect(await attemptChange(false, 'no_passcode')).toEqual({
      result: { ok: true },
      appLockEnabled: false,
    });
  });
});
