import type { LaunchOptions } from '@playwright/test';
import which from 'which';

/** Uses `CHROMIUM_PATH`, or else the `chromium` on `PATH`. Playwright downloads no browser. */
export function getChromiumLaunchOptions(): LaunchOptions {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    args: ['--disable-background-networking', '--disable-component-update', '--disable-gpu'],
  };
}
