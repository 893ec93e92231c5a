import { expect, type Locator, type Page } from '@playwright/test';
import type { BillingState } from '@dockleaf/dev/fakeBilling';
import { TEST_TIME } from './fixtures';

const SEED_TIMEOUT_MS = 120_000;

interface PreviewParameters {
  billingState?: BillingState;
  notificationPermission?: 'granted' | 'denied';
  reactionCount?: number;
}

/** Opens a fresh install at `TEST_TIME`. By default the user is a subscriber. */
export async function openFirstRun(page: Page, parameters: PreviewParameters = {}) {
  const query = new URLSearchParams({ devMenu: 'hidden', billingState: 'active' });
  for (const [name, value] of Object.entries(parameters)) query.set(name, String(value));
  await page.clock.setSystemTime(TEST_TIME);
  await page.goto(`/?${query}`);
  await page.getByRole('button', { name: 'I understand' }).waitFor({ timeout: SEED_TIMEOUT_MS });
}

export async function openJournal(page: Page, parameters: PreviewParameters = {}) {
  await openFirstRun(page, parameters);
  await clickButton(page, 'I understand');
  await expect(page.getByRole('heading', { name: 'Journal', exact: true })).toBeVisible();
}

/** A cold start at `pathname`, with the stored data kept. */
export async function relaunchAt(page: Page, pathname: string) {
  await page.goto(`${pathname}?devMenu=hidden`);
}

/** Waits for the press guard first, because Playwright scrolls the page when it retries a click. */
export async function clickControl(control: Locator) {
  await expect(control).not.toHaveCSS('pointer-events', 'none');
  await control.click();
}

export async function clickButton(page: Page, name: string | RegExp) {
  await clickControl(page.getByRole('button', { name, exact: true }).first());
}

export async function clickRadio(page: Page, name: string | RegExp) {
  await clickControl(page.getByRole('radio', { name, exact: true }));
}

export async function fillInput(page: Page, name: string | RegExp, text: string) {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}
