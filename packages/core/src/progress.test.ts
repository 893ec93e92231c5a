import { afterEach, describe, expect, it, vi } from 'vitest';
import { CancellationError, createProgressCounter } from './progress';

afterEach(() => vi.restoreAllMocks());

describe('createProgressCounter', () => {
  it.each([
    { stepMs: 1, expectedFractions: [0, 0.25, 1] },
    { stepMs: 100, expectedFractions: [0, 0.25, 0.5, 0.75, 1] },
  ])(
    'reports $expectedFractions for steps of $stepMs ms',
    async ({ stepMs, expectedFractions }) => {
      const fractions: number[] = [];
      const advanceProgress = createProgressCounter(
        { onProgress: (value) => fractions.push(value) },
        4,
      );

      for (const stepNumber of [1, 2, 3, 4]) {
        vi.spyOn(performance, 'now').mockReturnValue(stepNumber * stepMs);
        await advanceProgress(1);
      }

      expect(fractions).toEqual(expectedFractions);
    },
  );

  it('rejects when the signal is aborted during its pause', async () => {
    const controller = new AbortController();
    const advanceProgress = createProgressCounter(
      { onProgress() {}, signal: controller.signal },
      1,
    );
    setTimeout(() => controller.abort());

    await expect(advanceProgress(1)).rejects.toThrow(CancellationError);
  });

  it('reports nothing after the signal is aborted', async () => {
    const controller = new AbortController();
    const onProgress = vi.fn();
    const advanceProgress = createProgressCounter({ onProgress, signal: controller.signal }, 1);
    controller.abort();

    await Promise.allSettled([advanceProgress(1)]);

    expect(onProgress.mock.calls).toEqual([[0]]);
  });
});
