import { describe, expect, it } from 'vitest';
import { HOUR_MS } from '../time/timestamp';
import { hasLockTimeoutElapsed } from './lock-timeout';

const start = { wallTime: Date.UTC(2027, 4, 12), monotonicTimeMs: 5_000 };

describe('hasLockTimeoutElapsed', () => {
  it.each([
    ['is false just under a minute', 59_999, 59_999, false],
    ['is true at a minute', 60_000, 60_000, true],
    ['is true when the monotonic clock stopped during sleep', HOUR_MS, 2_000, true],
    ['is true when the wall clock was set to before the start', -1, 2_000, true],
    ['is true when the wall clock was set back to just after the start', 10_000, HOUR_MS, true],
  ])('%s', (_title, wallDurationMs, monotonicDurationMs, expected) => {
    const end = {
      wallTime: start.wallTime + wallDurationMs,
      monotonicTimeMs: start.monotonicTimeMs + monotonicDurationMs,
    };

    expect(hasLockTimeoutElapsed(start, end)).toBe(expected);
  });
});
