import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** The markup of react-native-paper-dates, which the app cannot change. */
const PICKER_SELECTOR =
  '[data-testid=time-dial], [aria-modal]:has([data-testid=react-native-paper-dates-close])';

/** Returns one line for each serious or critical axe violation on the page. */
export async function listAccessibilityViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .exclude(PICKER_SELECTOR)
    // This rule is about keyboard scrolling in a browser, and has no equivalent on a phone.
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}
