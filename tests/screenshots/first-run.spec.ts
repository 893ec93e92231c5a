import { clickButton, openFirstRun, openJournal, relaunchAt } from '../support/preview-actions';
import { test } from '../support/preview-test';

test('first run and Paywall', async ({ page, captureScreen }) => {
  await openFirstRun(page, { billingState: 'pending' });
  await captureScreen('welcome');

  await clickButton(page, 'I understand');
  await page.getByText('No reactions logged yet').waitFor();
  await captureScreen('journal-empty');

  await clickButton(page, 'Add');
  await captureScreen('paywall');

  await clickButton(page, 'Subscribe');
  await page.getByText('Purchase pending').waitFor();
  await captureScreen('paywall-pending');

  await clickButton(page, 'Restore');
  await page.getByText('No active subscription found').waitFor();
  await captureScreen('paywall-nothing-to-restore');

  await page.getByRole('link', { name: 'Terms of Use' }).click();
  await captureScreen('legal-terms');

  await clickButton(page, 'Back');
  await page.getByRole('link', { name: 'Privacy Policy' }).click();
  await captureScreen('legal-privacy');
});

test('slow store', async ({ page, captureScreen }) => {
  await openJournal(page, { billingState: 'slow' });
  await clickButton(page, 'Add');
  await captureScreen('paywall-loading', { isLoading: true });

  await page.getByRole('radio', { name: /^Yearly/ }).waitFor();
  await clickButton(page, 'Subscribe');
  await captureScreen('paywall-purchasing');
});

test('unreachable store', async ({ page, captureScreen }) => {
  await openJournal(page, { billingState: 'unreachable' });
  await relaunchAt(page, '/reaction/new');
  await page.getByText('Store unavailable, try later').waitFor();
  await captureScreen('paywall-store-unavailable');

  await clickButton(page, 'Close');
  await captureScreen('editor-locked');
});

test('invalid links', async ({ page, captureScreen }) => {
  await openJournal(page);
  await relaunchAt(page, '/unknown');
  await page.getByText('Page not found').waitFor();
  await captureScreen('not-found');

  await relaunchAt(page, '/reaction/unknown');
  await page.getByText('This reaction no longer exists').waitFor();
  await captureScreen('detail-missing');
});

test('database that fails to open', async ({ page, context, captureScreen }) => {
  // In the preview, only one tab can open the database.
  await openFirstRun(await context.newPage());
  await relaunchAt(page, '/');
  await page.getByText('Your journal didn’t open').waitFor();
  await captureScreen('startup-error');
});
