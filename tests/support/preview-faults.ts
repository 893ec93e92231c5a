import type { Page } from '@playwright/test';

/**
 * Affects each SQL statement that contains `sqlFragment`, until the next launch. In a browser,
 * expo-sqlite posts each statement to a worker.
 */
export async function injectDatabaseFault(
  page: Page,
  faultKind: 'reject' | 'hang',
  sqlFragment = '',
) {
  await page.evaluate(
    (fault) => {
      Worker.prototype.postMessage = new Proxy(Worker.prototype.postMessage, {
        apply(postMessage, worker, values) {
          const isAffected = JSON.stringify(values).includes(fault.sqlFragment);
          if (!isAffected) return Reflect.apply(postMessage, worker, values);
          if (fault.faultKind === 'reject')
            throw new Error('Injected failure of Worker.postMessage');
        },
      });
    },
    { faultKind, sqlFragment },
  );
}

/**
 * Suspends an export, a backup or a restore, which waits for a timer of 0 ms after a progress
 * report. Returns a function that restores `setTimeout`.
 */
export async function dropZeroDelayTimers(page: Page) {
  const originalTimers = await page.evaluateHandle(() => {
    const { setTimeout } = window;
    Object.assign(window, {
      setTimeout: (handler: TimerHandler, delayMs?: number) =>
        delayMs === 0 ? 0 : setTimeout(handler, delayMs),
    });
    return { setTimeout };
  });
  return () => originalTimers.evaluate((timers) => void Object.assign(window, timers));
}
