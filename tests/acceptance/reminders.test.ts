import { describe, expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '@dockleaf/core/time/timestamp';
import {
  fireNotificationsAfter,
  listDisplayedTitles,
  listScheduled,
  readReminders,
} from '../support/reminder-test-services';
import { renderApp } from '../support/render-app';
import {
  enterText,
  pressButton,
  runExternalEvent,
  selectPickerTime,
} from '../support/user-actions';

describe('reminder fires', () => {
  async function createReminderTwoMinutesAhead() {
    const services = await renderApp({ initialUrl: '/settings/reminders' });
    await pressButton('Add reminder');
    await pressButton(/^Time: /);
    await pressButton('AM');
    await selectPickerTime('9', '47');
    await enterText('Label (optional)', 'Morning check');
    await pressButton('Save');
    return services;
  }

  it('shows nothing before the time', async () => {
    const services = await createReminderTwoMinutesAhead();

    fireNotificationsAfter(services, 2 * MINUTE_MS - 1);

    expect(listDisplayedTitles(services)).toEqual([]);
  });

  it('shows the notification after two minutes', async () => {
    const services = await createReminderTwoMinutesAhead();

    fireNotificationsAfter(services, 2 * MINUTE_MS);

    expect(listDisplayedTitles(services)).toEqual(['Morning check']);
  });

  it('opens the Editor when the notification is tapped', async () => {
    const services = await createReminderTwoMinutesAhead();
    fireNotificationsAfter(services, 2 * MINUTE_MS);

    await runExternalEvent(() => services.notifications.tapNotification());

    expect(screen.getByRole('radio', { name: 'Severity 3, Moderate' })).toBeOnTheScreen();
  });
});

describe('reminder with permission denied', () => {
  it.each([
    ['was denied earlier', { permission: 'denied' }],
    ['is denied at the prompt', { permission: 'requestable', promptResult: 'denied' }],
    [
      'is denied at the first Android prompt',
      { permission: 'requestable', promptResult: 'requestable' },
    ],
  ] as const)(
    'stores it disabled and shows the banner when permission %s',
    async (_title, state) => {
      const services = await renderApp({ initialUrl: '/settings/reminders' });
      services.notifications.store.setState(state);

      await pressButton('Add reminder');
      await pressButton('Save');

      expect(await readReminders(services)).toMatchObject([
        { enabled: false, notificationIds: [] },
      ]);
      expect(listScheduled(services)).toEqual([]);
      expect(screen.getByRole('switch')).not.toBeChecked();
      expect(screen.getByText('Notifications are turned off')).toBeOnTheScreen();
    },
  );
});
