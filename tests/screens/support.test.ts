import { describe, expect, it } from '@jest/globals';
import { screen, userEvent } from '@testing-library/react-native';
import { COMPOSER_TIMEOUT_MS } from '@/services/composer-service';
import { launchApp, renderApp } from '../support/render-app';
import { createTestContext } from '../support/test-services';
import {
  advanceTimers,
  enterText,
  pressButton,
  pressButtonTwice,
  pressControl,
} from '../support/user-actions';

async function renderFilledForm(initialUrl = '/settings/support') {
  const services = await renderApp({ billingState: 'free', initialUrl });
  await enterText('Message', 'Hello');
  return services;
}

describe('Send', () => {
  it.each([
    ['/settings/support', 'Dockleaf%20Support%20Report'],
    ['/settings/deletion-request', 'Dockleaf%20Deletion%20Request'],
  ])('opens one composer from %s for a double press', async (initialUrl, subject) => {
    const { urlOpener } = await renderFilledForm(initialUrl);

    await pressButtonTwice('Send');

    expect(urlOpener.openedUrls).toEqual([
      `mailto:support@example.com?subject=${subject}&body=Hello`,
    ]);
  });

  it('ignores a second press that follows the opening of the composer', async () => {
    const { urlOpener } = await renderFilledForm();
    await userEvent.press(screen.getByRole('button', { name: 'Send' }));
    await advanceTimers(1);

    await pressButton('Send');

    expect(urlOpener.openedUrls).toHaveLength(1);
  });

  it('attaches exactly the diagnostics that the form shows', async () => {
    const { urlOpener } = await renderFilledForm();

    await pressControl('switch', /^Attach diagnostics/);
    await pressButton('Send');

    const [, addedText] = decodeURIComponent(urlOpener.openedUrls[0]!).split('Hello\r\n\r\n');
    expect(screen.getByText(/^App version/)).toHaveTextContent(addedText!);
  });

  it('asks for a message', async () => {
    await renderApp({ initialUrl: '/settings/support' });

    await pressButton('Send');

    expect(screen.getByText('Write a message first.')).toBeOnTheScreen();
  });

  it('keeps the form after the composer has opened', async () => {
    await renderFilledForm();

    await pressButton('Send');

    expect(screen.getByText('Finish in your mail app')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
  });

  it.each([
    ['rejects', () => Promise.reject(new Error('No app handles the URL'))],
    ['exceeds the timeout', () => new Promise<void>(() => {})],
  ])('shows the address and keeps the form when openUrl %s', async (_description, openUrl) => {
    const { urlOpener } = await renderFilledForm();
    urlOpener.openUrl = openUrl;

    await pressButton('Send');
    await advanceTimers(COMPOSER_TIMEOUT_MS);

    expect(screen.getByRole('alert')).toHaveTextContent(/No mail app opened.*support@example\.com/);
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
  });
});

describe('Back', () => {
  it('asks before it discards a message', async () => {
    await renderFilledForm();

    await pressButton('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('does not ask once the composer has the message', async () => {
    await renderFilledForm();
    await pressButton('Send');

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });
});

describe('supportAddress', () => {
  it('replaces the form with an explanation when it is null', async () => {
    await launchApp({ ...(await createTestContext()), supportAddress: null }, '/settings/support');

    expect(screen.getByText('Messages aren’t available')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
  });

  it.each(['support@example.com', null])(
    'of %j leaves the Deletion Request its link to local deletion',
    async (supportAddress) => {
      const services = { ...(await createTestContext()), supportAddress };
      await launchApp(services, '/settings/deletion-request');

      await pressButton('Delete all local data');

      expect(screen.getByLabelText('Type DELETE to confirm')).toBeOnTheScreen();
    },
  );
});
