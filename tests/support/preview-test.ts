import path from 'node:path';
import { test as baseTest, expect, type Page } from '@playwright/test';
import { listAccessibilityViolations } from './preview-accessibility';
import { applyTextScale, fitViewportToContent } from './preview-layout';

const SCREENSHOT_DIRECTORY = path.join(__dirname, '../../screenshots');
const ANIMATION_SETTLE_MS = 300;

export interface PreviewOptions {
  /** What `captureScreen` does: write a picture, or run axe. */
  captureMode: 'screenshot' | 'audit';
  textScale: number;
}

interface CaptureOptions {
  /** Includes the content that is scrolled out of view. */
  fullHeight?: boolean;
  /** Waits for a loading placeholder to appear, instead of for it to disappear. */
  isLoading?: boolean;
}

interface PreviewFixtures {
  /** Captures the current state in light and dark. */
  captureScreen: (name: string, options?: CaptureOptions) => Promise<void>;
}

/** Every test also fails on a console error, and on a request outside the preview's origin. */
export const test = baseTest.extend<PreviewOptions & PreviewFixtures>({
  captureMode: ['screenshot', { option: true }],
  textScale: [1, { option: true }],

  async page({ page, baseURL }, provideFixture) {
    const problems = collectPageProblems(page, baseURL!);
    await provideFixture(page);
    expect(problems).toEqual([]);
  },

  async captureScreen({ page, viewport, captureMode, textScale }, provideFixture, { project }) {
    await provideFixture(async (name, { fullHeight = false, isLoading = false } = {}) => {
      await page.mouse.move(0, 0);
      await page.waitForTimeout(ANIMATION_SETTLE_MS);
      const placeholder = page.getByRole('progressbar', { name: 'Loading' }).first();
      if (isLoading) await expect(placeholder).toBeVisible();
      else await expect(placeholder).not.toBeInViewport();
      if (captureMode === 'audit') {
        expect.soft(await listAccessibilityViolations(page), name).toEqual([]);
        return;
      }

      await applyTextScale(page, textScale);
      if (fullHeight) await fitViewportToContent(page);
      // A render that overlaps `emulateMedia` makes Chromium drop the media query's change event.
      await page.waitForTimeout(ANIMATION_SETTLE_MS);
      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(ANIMATION_SETTLE_MS);
        await page.screenshot({
          path: path.join(SCREENSHOT_DIRECTORY, project.name, `${name}-${colorScheme}.png`),
        });
      }
      await applyTextScale(page, 1);
      await page.setViewportSize(viewport!);
    });
  },
});

function collectPageProblems(page: Page, origin: string) {
  const problems: string[] = [];
  page.on('pageerror', (error) => problems.push(`Uncaught error: ${error.message}`));
  page.on('console', (message) => {
    if (message.type() === 'error') problems.push(`Console error: ${message.text()}`);
  });
  page.context().on('request', (request) => {
    const url = new URL(request.url());
    const isNetworkRequest = /^(http|ws)s?:$/.test(url.protocol);
    if (isNetworkRequest && url.origin !== origin) problems.push(`External request: ${url}`);
  });
  return problems;
}
