import { createStore, type StoreApi } from 'zustand/vanilla';
import { hasLockTimeoutElapsed, type ClockReading } from '@dockleaf/core/app-lock/lock-timeout';
import type { LifecycleState } from '@dockleaf/core/platform/app-lifecycle';
import { requestAuthentication, type AuthenticationErrorCode } from './app-lock-service';
import type { ServiceContext } from './app-services';

/**
 * The system prompt covers the app, so a request during a pending attempt is either a double press
 * or, after this delay, a retry of a prompt that never appeared.
 */
export const RETRY_DELAY_MS = 2_000;

export interface AppLockState {
  /**
   * `covered` hides the content from the moment the app stops being active, so that the first frame
   * after a long time in the background shows none. It ends without authentication.
   */
  status: 'unlocked' | 'covered' | 'locked';
  errorCode: AuthenticationErrorCode | null;
}

interface AppLockOptions {
  promptMessage: string;
  /** Called when the app unlocks because the device has no passcode. */
  onPasscodeMissing: () => void;
}

export interface AppLockController {
  store: StoreApi<AppLockState>;
  /** Prompts if the app is locked, and follows the lifecycle until the returned function is called. */
  startMonitoring: () => () => void;
  requestUnlock: () => Promise<void>;
}

/** Call it after the settings have loaded: with the lock on, the initial status is `locked`. */
export function createAppLockController(
  context: ServiceContext,
  { promptMessage, onPasscodeMissing }: AppLockOptions,
): AppLockController {
  const store = createStore<AppLockState>(() => ({
    status: isLockEnabled() ? 'locked' : 'unlocked',
    errorCode: null,
  }));
  let backgroundStart: ClockReading | null = null;
  let pendingAttempt: { retryTimeMs: number } | null = null;

  function isLockEnabled(): boolean {
    return context.stores.settings.getState().appLockEnabled;
  }

  function hasStatus(status: AppLockState['status']): boolean {
    return store.getState().status === status;
  }

  function readClocks(): ClockReading {
    return { wallTime: context.clock.getCurrentTime(), monotonicTimeMs: performance.now() };
  }

  async function requestUnlock(): Promise<void> {
    if (!hasStatus('locked')) return;
    if (pendingAttempt && performance.now() < pendingAttempt.retryTimeMs) return;

    const attempt = { retryTimeMs: performance.now() + RETRY_DELAY_MS };
    pendingAttempt = attempt;
    store.setState({ errorCode: null });
    const outcome = await requestAuthentication(context, promptMessage);
    if (pendingAttempt !== attempt) return;
    pendingAttempt = null;

    // Time spent in Android's passcode activity must not start another prompt.
    if (backgroundStart) backgroundStart = readClocks();

    if (outcome !== 'success' && outcome !== 'no_passcode') {
      store.setState({ errorCode: outcome });
      return;
    }
    store.setState({ status: backgroundStart ? 'covered' : 'unlocked' });
    if (outcome === 'no_passcode') onPasscodeMissing();
  }

  function handleActivation(): void {
    const hasTimedOut = backgroundStart && hasLockTimeoutElapsed(backgroundStart, readClocks());
    backgroundStart = null;
    if (hasTimedOut && isLockEnabled()) {
      store.setState({ status: 'locked' });
      if (!pendingAttempt) void requestUnlock();
    } else if (hasStatus('covered')) {
      store.setState({ status: 'unlocked' });
    }
  }

  function handleStateChange(state: LifecycleState): void {
    if (state === 'active') return handleActivation();
    if (state === 'background') backgroundStart ??= readClocks();
    if (isLockEnabled() && hasStatus('unlocked')) store.setState({ status: 'covered' });
  }

  function startMonitoring(): () => void {
    const removeListener = context.lifecycle.addStateListener(handleStateChange);
    void requestUnlock();
    return removeListener;
  }

  return { store, startMonitoring, requestUnlock };
}
