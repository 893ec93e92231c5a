import { describe, expect, it, jest } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { BILLING_TIMEOUT_MS } from '@/services/entitlement-service';
import { buildCustomField } from '../support/fixtures';
import { renderApp } from '../support/render-app';
import type { TestOptions } from '../support/test-services';
import {
  advanceTimers,
  changeBillingState,
  pressButton,
  pressButtonTwice,
} from '../support/user-actions';

function renderSettings(options: TestOptions = {}) {
  return renderApp({ ...options, initialUrl: '/settings' });
}

describe('the subscription status', () => {
  it.each([
    ['free', 'Free plan', /^Subscribe to log reactions/],
    ['active', 'Yearly subscription', /^Active until May 11, 2028$/],
    ['lapsed', 'Subscription expired', /^Ended on May 5, 2027/],
    ['unreachable', 'Subscription not confirmed', /^You’re offline/],
  ] as const)('describes the billing state %s', async (billingState, title, detail) => {
    await renderSettings({ billingState });

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.getByText(detail)).toBeOnTheScreen();
  });

  it('tells an offline subscriber when the grace ends', async () => {
    const services = await renderSettings();
    await changeBillingState(services, 'unreachable');

    expect(screen.getByText(/Works offline until May 14, 2028/)).toBeOnTheScreen();
  });
});

describe('Subscribe', () => {
  it('returns to an active status after the purchase', async () => {
    await renderSettings({ billingState: 'free' });

    await pressButton('Subscribe');
    await pressButton('Subscribe');

    expect(screen.getByText('Active until May 11, 2028')).toBeOnTheScreen();
  });
});

describe('Restore', () => {
  it('activates a subscription that the store has', async () => {
    const { billing } = await renderSettings({ billingState: 'free' });
    billing.setState('active');

    await pressButton('Restore');

    expect(screen.getByText('Yearly subscription')).toBeOnTheScreen();
  });

  it.each([
    ['free', 'No active subscription found'],
    ['unreachable', 'Store unavailable, try later'],
  ] as const)('reports the billing state %s', async (billingState, expectedText) => {
    await renderSettings({ billingState });

    await pressButton('Restore');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('Manage', () => {
  it('opens the store page once for a double press', async () => {
    const { billing } = await renderSettings();
    const openManage = jest.spyOn(billing, 'openManage');

    await pressButtonTwice('Manage');

    expect(openManage).toHaveBeenCalledTimes(1);
  });

  it('reports a store that exceeds the timeout', async () => {
    const { billing } = await renderSettings();
    billing.openManage = () => new Promise(() => {});

    await pressButton('Manage');
    await advanceTimers(BILLING_TIMEOUT_MS);

    expect(screen.getByText('Store unavailable, try later')).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  it('shows the app version', async () => {
    await renderApp();

    await pressButton('Settings');

    expect(screen.getByText('Dockleaf version 1.0.0')).toBeOnTheScreen();
  });

  it('opens from the Insights tab', async () => {
    await renderApp({ billingState: 'free', initialUrl: '/insights' });

    await pressButton('Settings');

    expect(screen).toHavePathname('/settings');
  });

  it('counts the active custom fields', async () => {
    await renderSettings({
      customFields: [buildCustomField(), buildCustomField({ archived: true })],
    });

    expect(screen.getByRole('button', { name: 'Custom Fields, 1' })).toBeOnTheScreen();
  });

  it.each([
    ['Custom Fields', /No custom fields yet/],
    ['Disclaimer', /is not a medical device/],
    ['Support Report', /How can we help/],
    ['Deletion Request', /Your records are only on this phone/],
    ['Terms of Use', /Cancelling and refunds/],
    ['Privacy Policy', /What leaves your phone/],
    ['Delete all local data', /It is not cancelled/],
  ])('opens %s for a free user', async (rowTitle, expectedText) => {
    await renderSettings({ billingState: 'free' });

    await pressButton(rowTitle);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
