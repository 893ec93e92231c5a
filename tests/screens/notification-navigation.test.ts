import { describe, expect, it } from '@jest/globals';
import { cleanupAsync, screen } from '@testing-library/react-native';
import { DAY_MS } from '@dockleaf/core/time/timestamp';
import type { FakeServices } from '@dockleaf/dev/fakeServices';
import { answerPrompt } from '../support/app-lock-user-actions';
import { buildReaction, buildReminder } from '../support/fixtures';
import { fireNotificationsAfter } from '../support/reminder-test-services';
import { launchApp, renderApp } from '../support/render-app';
import {
  changeBillingState,
  enterText,
  pressButton,
  pressControl,
  runExternalEvent,
} from '../support/user-actions';

const NOTES_LABEL = 'Notes (optional)';
const reaction = buildReaction();
const storedData = { reactions: [reaction], reminders: [buildReminder()] };

function tapNextNotification(services: FakeServices) {
  fireNotificationsAfter(services, DAY_MS);
  services.notifications.tapNotification();
}

async function launchFromNotification(services: FakeServices) {
  await cleanupAsync();
  tapNextNotification(services);
  await launchApp(services);
}

async function expectEditorAboveJournal() {
  expect(screen).toHavePathname('/reaction/new');
  await pressButton('Cancel');
  expect(screen).toHavePathname('/');
}

describe('a tap that launches the app', () => {
  it('opens the Editor once, above the Journal', async () => {
    await launchFromNotification(await renderApp(storedData));

    await expectEditorAboveJournal();
  });

  it('is not repeated on the next launch', async () => {
    const services = await renderApp(storedData);
    await launchFromNotification(services);

    await launchApp(services);

    expect(screen).toHavePathname('/');
  });

  it('shows a lapsed user the Paywall, then the Editor', async () => {
    await launchFromNotification(await renderApp({ ...storedData, billingState: 'lapsed' }));

    await pressButton('Subscribe');

    expect(screen.getByLabelText(NOTES_LABEL)).toBeOnTheScreen();
  });

  it('shows the Editor only after the app is unlocked', async () => {
    const services = await renderApp({ ...storedData, settings: { appLockEnabled: true } });
    await launchFromNotification(services);
    expect(screen.queryByLabelText(NOTES_LABEL)).toBeNull();
    expect(screen.getByRole('button')).toHaveAccessibleName('Unlock');

    await answerPrompt(services, 'success');

    await expectEditorAboveJournal();
  });

  it('does not bypass the disclaimer', async () => {
    await launchFromNotification(
      await renderApp({ ...storedData, settings: { disclaimerAcceptedAt: null } }),
    );

    expect(screen).toHavePathname('/welcome');
  });
});

describe('a tap while the app is running', () => {
  it.each([
    ['Journal', '/'],
    ['Insights', '/insights'],
    ['Detail', `/reaction/${reaction.id}`],
    ['Reminders', '/settings/reminders'],
  ])('opens the Editor above the Journal from %s', async (_screenName, initialUrl) => {
    const services = await renderApp({ ...storedData, initialUrl });

    await runExternalEvent(() => tapNextNotification(services));

    await expectEditorAboveJournal();
  });

  it.each(['/', '/settings/reminders'])(
    'opens one Editor for two taps at %s',
    async (initialUrl) => {
      const services = await renderApp({ ...storedData, initialUrl });

      await runExternalEvent(() => {
        tapNextNotification(services);
        tapNextNotification(services);
      });

      await expectEditorAboveJournal();
    },
  );

  it('opens one Editor when Add had already opened the Paywall', async () => {
    const services = await renderApp({ ...storedData, billingState: 'lapsed' });
    await pressButton('Add');

    await runExternalEvent(() => tapNextNotification(services));
    await pressButton('Subscribe');

    await expectEditorAboveJournal();
  });

  it.each([
    ['a new reaction', '/reaction/new'],
    ['a repeated reaction', `/reaction/new?sourceId=${reaction.id}`],
    ['an edit', `/reaction/${reaction.id}/edit`],
  ])('keeps the open form of %s', async (_description, initialUrl) => {
    const services = await renderApp({ ...storedData, initialUrl });
    await enterText(NOTES_LABEL, 'Itchy eyes');

    await runExternalEvent(() => tapNextNotification(services));

    expect(screen.getByLabelText(NOTES_LABEL)).toHaveDisplayValue('Itchy eyes');
  });

  it('keeps an Editor that is beneath the Paywall', async () => {
    const services = await renderApp({ ...storedData, initialUrl: '/reaction/new' });
    await pressControl('radio', 'Severity 3, Moderate');
    await enterText(NOTES_LABEL, 'Itchy eyes');
    await changeBillingState(services, 'lapsed');
    await pressButton('Save');

    await runExternalEvent(() => tapNextNotification(services));
    await pressButton('Close');

    expect(screen.getByLabelText(NOTES_LABEL)).toHaveDisplayValue('Itchy eyes');
  });

  it('opens the Editor above another unsaved form, which keeps its text', async () => {
    const services = await renderApp({ ...storedData, initialUrl: '/settings/reminders/new' });
    await enterText('Label (optional)', 'Pollen check');

    await runExternalEvent(() => tapNextNotification(services));
    expect(screen).toHavePathname('/reaction/new');
    await pressButton('Cancel');

    expect(screen.getByLabelText('Label (optional)')).toHaveDisplayValue('Pollen check');
  });
});
