import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** The markup of react-native-paper-dates, which the app cannot change. */
const PICKER_SELECTOR =
  '[data-testid=time-dial], [aria-modal]:has([data-testid=react-native-paper-dates-close])';

/** Longer than the fade of a dialog, a menu or a snackbar. */
const FADE_TIMEOUT_MS = 500;

/**
 * Returns one line for each serious or critical axe violation on the page. Text has too little
 * contrast while it fades, so a second run confirms the violations of the first.
 */
export async function listAccessibilityViolations(page: Page) {
  if ((await runAxe(page)).length === 0) return [];
  await page.waitForTimeout(FADE_TIMEOUT_MS);
  return runAxe(page);
}

async function runAxe(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .exclude(PICKER_SELECTOR)
    // This rule is about keyboard scrolling in a browser, and has no equivalent on a phone.
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}
