import { afterEach, describe, expect, it, vi } from 'vitest';
import { deleteReminderRow, writeReminders } from '@/db/repositories/reminder-repository';
import { MAX_REMINDER_COUNT, type Reminder } from '@dockleaf/core/reminder/reminder';
import { DAY_MS, MINUTE_MS } from '@dockleaf/core/time/timestamp';
import { buildReminder, parseLocalTime, TEST_DATE } from '../../../../tests/support/fixtures';
import {
  fireNotificationsAfter,
  listDisplayedTitles,
  listScheduled,
  listScheduledTriggers,
  readReminders,
} from '../../../../tests/support/reminder-test-services';
import { createTestContext, type TestContext } from '../../../../tests/support/test-services';
import { NOTIFICATION_TIMEOUT_MS } from './notification-permission-service';
import { needsSynchronization, synchronizeReminders } from './reminder-sync-service';

const IOS_PENDING_NOTIFICATION_LIMIT = 64;
const dailyReminder = buildReminder({ label: 'Morning check', time: '10:00' });
const weeklyReminder = buildReminder({ time: '16:00', weekdays: [2, 3] });

async function createSynchronizedContext(reminders: Reminder[]) {
  const context = await createTestContext({ reminders });
  await synchronizeReminders(context);
  return context;
}

function storeReminder({ database }: TestContext, reminder: Reminder) {
  return database.runTransaction((connection) => writeReminders(connection, [reminder]));
}

function removeReminder({ database }: TestContext, { id }: Reminder) {
  return database.runTransaction((connection) => deleteReminderRow(connection, id));
}

afterEach(() => {
  vi.useRealTimers();
});

describe('synchronizeReminders', () => {
  it('schedules one notification for each weekday', async () => {
    const context = await createSynchronizedContext([weeklyReminder]);

    expect(listScheduledTriggers(context)).toEqual([
      { weekday: 2, hour: 16, minute: 0 },
      { weekday: 3, hour: 16, minute: 0 },
    ]);
  });

  it('stores the scheduled IDs in notificationIds', async () => {
    const context = await createSynchronizedContext([weeklyReminder]);

    const [reminder] = await readReminders(context);
    expect(reminder!.notificationIds).toEqual(listScheduled(context).map(({ id }) => id));
  });

  it.each([
    ['Morning check', 'Morning check'],
    ['', 'Anything to log today?'],
  ])('gives the label "%s" the title "%s"', async (label, title) => {
    const context = await createSynchronizedContext([buildReminder({ label })]);

    expect(listScheduled(context)).toMatchObject([{ title, body: 'Tap to add an entry.' }]);
  });

  it('schedules nothing for a disabled reminder', async () => {
    const context = await createSynchronizedContext([buildReminder({ enabled: false })]);

    expect(listScheduled(context)).toEqual([]);
  });

  it('stays within the iOS limit with the largest possible schedule', async () => {
    const context = await createSynchronizedContext(
      Array.from({ length: MAX_REMINDER_COUNT }, () =>
        buildReminder({ weekdays: [1, 2, 3, 4, 5, 6] }),
      ),
    );

    expect(listScheduled(context).length).toBeLessThanOrEqual(IOS_PENDING_NOTIFICATION_LIMIT);
  });

  it('leaves the same schedule when it runs again', async () => {
    const context = await createSynchronizedContext([dailyReminder, weeklyReminder]);
    const expected = listScheduled(context);

    await synchronizeReminders(context);

    expect(listScheduled(context)).toEqual(expected);
  });

  it('schedules for a lapsed subscriber', async () => {
    const context = await createTestContext({ billingState: 'lapsed', reminders: [dailyReminder] });

    await synchronizeReminders(context);

    expect(listScheduled(context)).toHaveLength(1);
  });

  it('leaves nothing scheduled or displayed when no reminder is stored', async () => {
    const context = await createSynchronizedContext([dailyReminder]);
    fireNotificationsAfter(context, DAY_MS);
    await removeReminder(context, dailyReminder);

    await synchronizeReminders(context);

    expect(context.notifications.store.getState()).toMatchObject({ scheduled: [], displayed: [] });
  });

  it('moves a notification to the local time of a new zone', async () => {
    const context = await createSynchronizedContext([dailyReminder]);
    context.clock.setTimeZone('America/Halifax');

    await synchronizeReminders(context);

    const fireAt = parseLocalTime('2027-05-13T10:00', 'America/Halifax');
    expect(listScheduled(context)).toMatchObject([{ fireAt }]);
  });

  it('keeps a notification whose delivery is overdue', async () => {
    const context = await createSynchronizedContext([dailyReminder]);
    context.clock.advanceTime(45 * MINUTE_MS);

    await synchronizeReminders(context);

    context.notifications.fireDueNotifications();
    expect(listDisplayedTitles(context)).toEqual(['Morning check']);
  });

  it('updates the label of a notification that was due within the last hour', async () => {
    const context = await createSynchronizedContext([dailyReminder]);
    fireNotificationsAfter(context, 45 * MINUTE_MS);
    await storeReminder(context, { ...dailyReminder, label: 'Pollen check' });

    await synchronizeReminders(context);

    expect(listScheduled(context)).toMatchObject([{ title: 'Pollen check' }]);
  });

  it('restores an alarm that a force stop removed', async () => {
    const context = await createSynchronizedContext([dailyReminder]);
    const [notification] = listScheduled(context);
    context.notifications.store.setState({ scheduled: [{ ...notification!, fireAt: Infinity }] });

    await synchronizeReminders(context);

    expect(listScheduled(context)).toMatchObject([
      { fireAt: parseLocalTime(`${TEST_DATE}T10:00`) },
    ]);
  });

  it('keeps the schedule while permission is revoked', async () => {
    const context = await createSynchronizedContext([dailyReminder]);
    context.notifications.store.setState({ permission: 'denied' });

    await synchronizeReminders(context);

    expect(listScheduled(context)).toHaveLength(1);
  });

  it('does not show the permission prompt', async () => {
    const context = await createTestContext({ reminders: [dailyReminder] });
    context.notifications.store.setState({ permission: 'requestable' });

    await synchronizeReminders(context);

    expect(await context.notifications.getPermission()).toBe('requestable');
  });

  it('leaves no trace of a reminder that is deleted during an overlapping call', async () => {
    const context = await createTestContext({ reminders: [weeklyReminder] });
    const { scheduleNotification } = context.notifications;
    let secondCall: Promise<void> | undefined;
    vi.spyOn(context.notifications, 'scheduleNotification').mockImplementationOnce(
      async (request) => {
        await removeReminder(context, weeklyReminder);
        secondCall = synchronizeReminders(context);
        await new Promise((resolve) => setImmediate(resolve));
        await scheduleNotification(request);
      },
    );

    await synchronizeReminders(context);
    await secondCall;

    expect(listScheduled(context)).toEqual([]);
    expect(await readReminders(context)).toEqual([]);
  });

  it.each([
    'listScheduledNotifications',
    'cancelNotification',
    'getPermission',
    'scheduleNotification',
  ] as const)('leaves no duplicate or orphan on the run after %s rejects', async (methodName) => {
    const context = await createSynchronizedContext([weeklyReminder]);
    await storeReminder(context, { ...weeklyReminder, weekdays: [3, 4] });
    vi.spyOn(context.notifications, methodName).mockRejectedValueOnce(new Error('Native failure'));
    await expect(synchronizeReminders(context)).rejects.toThrow('Native failure');

    await synchronizeReminders(context);

    expect(listScheduledTriggers(context)).toMatchObject([{ weekday: 3 }, { weekday: 4 }]);
  });

  it('runs the next call after a native call times out', async () => {
    const context = await createTestContext({ reminders: [dailyReminder] });
    vi.useFakeTimers();
    vi.spyOn(context.notifications, 'scheduleNotification').mockReturnValueOnce(
      new Promise(() => {}),
    );

    const results = Promise.allSettled([
      synchronizeReminders(context),
      synchronizeReminders(context),
    ]);
    await vi.advanceTimersByTimeAsync(NOTIFICATION_TIMEOUT_MS);

    expect(await results).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled' }]);
  });
});

describe('needsSynchronization', () => {
  it('is false after a complete synchronization', async () => {
    expect(needsSynchronization(await createSynchronizedContext([dailyReminder]))).toBe(false);
  });

  it('is true after a time zone change', async () => {
    const context = await createSynchronizedContext([dailyReminder]);

    context.clock.setTimeZone('Europe/Berlin');

    expect(needsSynchronization(context)).toBe(true);
  });

  it('is true after a failed synchronization', async () => {
    const context = await createSynchronizedContext([dailyReminder]);
    vi.spyOn(context.notifications, 'scheduleNotification').mockRejectedValue(
      new Error('Native failure'),
    );

    await Promise.allSettled([synchronizeReminders(context)]);

    expect(needsSynchronization(context)).toBe(true);
  });
});
