import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from '@dockleaf/dev/chromiumLaunchOptions';
import { TEST_TIME_ZONE } from './fixtures';

// Sized for a slow two-core machine, where a step can include a launch or a restore.
const STEP_TIMEOUT_MS = 60_000;
const TEST_TIMEOUT_MS = 300_000;

const port = Number(process.env.PREVIEW_PORT ?? 4173);

/** Serves the output of `npm run build:preview` to a phone-sized Chromium. */
export const previewConfig = defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: TEST_TIMEOUT_MS,
  expect: { timeout: STEP_TIMEOUT_MS },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    actionTimeout: STEP_TIMEOUT_MS,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: TEST_TIME_ZONE,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: getChromiumLaunchOptions(),
  },
  webServer: {
    command: `npx sirv dev/dist --single --quiet --host 127.0.0.1 --port ${port}`,
    cwd: path.join(__dirname, '../..'),
    port,
  },
});
