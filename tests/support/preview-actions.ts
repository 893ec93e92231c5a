import { expect, type Locator, type Page } from '@playwright/test';
import { DateTime } from 'luxon';
import type { BillingState } from '@dockleaf/dev/fakeBilling';
import { TEST_TIME } from './fixtures';

const SEED_TIMEOUT_MS = 120_000;

export interface PreviewParameters {
  billingState?: BillingState;
  notificationPermission?: 'granted' | 'denied';
  reactionCount?: number;
}

function buildPreviewUrl(pathname: string, parameters: PreviewParameters) {
  const query = new URLSearchParams({ devMenu: 'hidden' });
  for (const [name, value] of Object.entries(parameters)) query.set(name, String(value));
  return `${pathname}?${query}`;
}

/** Opens a fresh install with a clock that runs from `TEST_TIME`, by default as a subscriber. */
export async function openFirstRun(page: Page, parameters: PreviewParameters = {}) {
  await page.clock.setSystemTime(TEST_TIME);
  await page.goto(buildPreviewUrl('/', { billingState: 'active', ...parameters }));
  await page.getByRole('button', { name: 'I understand' }).waitFor({ timeout: SEED_TIMEOUT_MS });
}

export async function openJournal(page: Page, parameters: PreviewParameters = {}) {
  await openFirstRun(page, parameters);
  await clickButton(page, 'I understand');
  await expect(page.getByRole('heading', { name: 'Journal', exact: true })).toBeVisible();
}

/** A cold start at `pathname`, with the stored data kept. */
export async function relaunchAt(page: Page, pathname: string, parameters: PreviewParameters = {}) {
  await page.goto(buildPreviewUrl(pathname, parameters));
}

/** Unlike `page.reload`, keeps the dev menu hidden. */
export async function reloadScreen(page: Page) {
  await relaunchAt(page, new URL(page.url()).pathname);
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

export async function clickTab(page: Page, name: 'Journal' | 'Insights') {
  await clickControl(page.getByRole('tab', { name }));
}

export async function clickMenuItem(page: Page, name: string) {
  await clickControl(page.getByRole('menuitem', { name }));
}

/** Clicks each of `isoDates` in the open date picker, and confirms it. */
export async function selectPickerDates(page: Page, isoDates: string[]) {
  for (const isoDate of isoDates) {
    const { year, month, day } = DateTime.fromISO(isoDate);
    await page.getByTestId(`react-native-paper-dates-day-${year}-${month - 1}-${day}`).click();
  }
  await clickButton(page, 'Done');
}

/** Saves the open Editor, and waits for Detail. */
export async function saveEntry(page: Page) {
  await clickButton(page, 'Save');
  await page.getByText('Log again').waitFor();
}
