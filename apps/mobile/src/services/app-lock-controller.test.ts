import { afterEach, describe, expect, it, vi } from 'vitest';
import { LOCK_TIMEOUT_MS } from '@dockleaf/core/app-lock/lock-timeout';
import type { AuthenticationOutcome } from '@dockleaf/core/platform/authenticator';
import { HOUR_MS } from '@dockleaf/core/time/timestamp';
import { createTestContext } from '../../../../tests/support/test-services';
import { createAppLockController, RETRY_DELAY_MS } from './app-lock-controller';

afterEach(() => void vi.useRealTimers());

async function startApp({ appLockEnabled = true } = {}) {
  const context = await createTestContext({ settings: { appLockEnabled } });
  const { authenticator, clock, lifecycle } = context;
  vi.useFakeTimers();
  const { store, startMonitoring, requestUnlock } = createAppLockController(context, {
    promptMessage: 'Unlock',
    onPasscodeMissing: vi.fn(),
  });
  startMonitoring();
  return {
    clock,
    emitState: lifecycle.emitState,
    getState: store.getState,
    getStatus: () => store.getState().status,
    getPromptCount: () => authenticator.promptMessages.length,
    requestUnlock: () => void requestUnlock(),
    async answerPrompt(outcome: AuthenticationOutcome) {
      authenticator.answerPrompt(outcome);
      await vi.advanceTimersByTimeAsync(0);
    },
    stayInBackground(durationMs: number) {
      lifecycle.emitState('background');
      clock.advanceTime(durationMs);
    },
  };
}

async function startUnlockedApp() {
  const app = await startApp();
  await app.answerPrompt('success');
  return app;
}

describe('with the lock off', () => {
  it('does not cover the content in the background', async () => {
    const app = await startApp({ appLockEnabled: false });

    app.emitState('background');

    expect(app.getStatus()).toBe('unlocked');
  });

  it('does not lock after the timeout', async () => {
    const app = await startApp({ appLockEnabled: false });

    app.stayInBackground(HOUR_MS);
    app.emitState('active');

    expect(app.getStatus()).toBe('unlocked');
    expect(app.getPromptCount()).toBe(0);
  });
});

describe('leaving and returning', () => {
  it.each(['inactive', 'background'] as const)('covers the content when %s', async (state) => {
    const app = await startUnlockedApp();

    app.emitState(state);

    expect(app.getStatus()).toBe('covered');
  });

  it('removes the cover just before the timeout', async () => {
    const app = await startUnlockedApp();

    app.stayInBackground(LOCK_TIMEOUT_MS - 1);
    app.emitState('active');

    expect(app.getStatus()).toBe('unlocked');
  });

  it('locks and prompts at the timeout', async () => {
    const app = await startUnlockedApp();

    app.stayInBackground(LOCK_TIMEOUT_MS);
    app.emitState('active');

    expect(app.getStatus()).toBe('locked');
    expect(app.getPromptCount()).toBe(2);
  });

  it('measures from the first of repeated background events', async () => {
    const app = await startUnlockedApp();

    app.stayInBackground(LOCK_TIMEOUT_MS);
    app.stayInBackground(0);
    app.emitState('active');

    expect(app.getStatus()).toBe('locked');
  });

  it('does not sum separate periods in the background', async () => {
    const app = await startUnlockedApp();
    app.stayInBackground(LOCK_TIMEOUT_MS - 1);
    app.emitState('active');

    app.stayInBackground(LOCK_TIMEOUT_MS - 1);
    app.emitState('active');

    expect(app.getStatus()).toBe('unlocked');
  });

  it('does not count time under a system sheet', async () => {
    const app = await startUnlockedApp();

    app.emitState('inactive');
    app.clock.advanceTime(HOUR_MS);
    app.emitState('active');

    expect(app.getStatus()).toBe('unlocked');
  });

  it('locks when the wall clock was set back to the time of leaving', async () => {
    const app = await startUnlockedApp();

    app.stayInBackground(0);
    vi.advanceTimersByTime(HOUR_MS);
    app.emitState('active');

    expect(app.getStatus()).toBe('locked');
  });
});

describe('state changes caused by the prompt', () => {
  it.each(['inactive', 'background'] as const)(
    'stays locked with no second prompt after a cancel while %s',
    async (state) => {
      const app = await startApp();

      app.emitState(state);
      await app.answerPrompt('cancelled');
      app.emitState('active');

      expect(app.getStatus()).toBe('locked');
      expect(app.getPromptCount()).toBe(1);
    },
  );

  it('stays unlocked when a slow passcode entry succeeds before activation', async () => {
    const app = await startApp();

    app.stayInBackground(LOCK_TIMEOUT_MS);
    await app.answerPrompt('success');
    app.emitState('active');

    expect(app.getStatus()).toBe('unlocked');
  });

  it('keeps the pending prompt when activation precedes its result', async () => {
    const app = await startApp();

    app.stayInBackground(LOCK_TIMEOUT_MS);
    vi.advanceTimersByTime(LOCK_TIMEOUT_MS);
    app.emitState('active');

    expect(app.getPromptCount()).toBe(1);
  });

  it('keeps the content covered after a success in the background', async () => {
    const app = await startApp();

    app.emitState('background');
    await app.answerPrompt('success');

    expect(app.getStatus()).toBe('covered');
  });

  it('locks again when the app stays in the background after a success', async () => {
    const app = await startApp();
    app.emitState('background');
    await app.answerPrompt('success');

    app.clock.advanceTime(LOCK_TIMEOUT_MS);
    app.emitState('active');

    expect(app.getStatus()).toBe('locked');
  });
});

describe('requestUnlock', () => {
  it.each(['cancelled', 'too_many_attempts', 'failed'] as const)(
    'stays locked after %s',
    async (outcome) => {
      const app = await startApp();

      await app.answerPrompt(outcome);

      expect(app.getState()).toEqual({ status: 'locked', errorCode: outcome });
    },
  );

  it('ignores a request that immediately follows a pending one', async () => {
    const app = await startApp();

    app.requestUnlock();

    expect(app.getPromptCount()).toBe(1);
  });

  it('replaces a prompt that is still pending after the retry delay', async () => {
    const app = await startApp();
    vi.advanceTimersByTime(RETRY_DELAY_MS);

    app.requestUnlock();
    await app.answerPrompt('success');

    expect(app.getPromptCount()).toBe(2);
    expect(app.getState()).toEqual({ status: 'unlocked', errorCode: null });
  });
});
