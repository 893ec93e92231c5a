import { describe, expect, it, vi } from 'vitest';
import { MAX_REMINDER_COUNT } from '@dockleaf/core/reminder/reminder';
import type { ReminderFormValues } from '@dockleaf/core/reminder/reminder-schema';
import { buildReminder } from '../../../../tests/support/fixtures';
import {
  listScheduled,
  listScheduledTriggers,
} from '../../../../tests/support/reminder-test-services';
import { createTestContext, type TestContext } from '../../../../tests/support/test-services';
import {
  deleteReminder,
  loadReminders,
  rescheduleReminders,
  saveReminder,
  setReminderEnabled,
  verifyReminderDelivery,
} from './reminder-service';

const storedReminder = buildReminder();
const reminderId = storedReminder.id;
const formValues: ReminderFormValues = { label: 'Morning check', time: '09:30', weekdays: [4] };
const input = { reminderId, formValues };

function buildReminders(count: number) {
  return Array.from({ length: count }, () => buildReminder());
}

describe('the subscription gate', () => {
  it.each([
    ['saveReminder', (context: TestContext) => saveReminder(context, input)],
    [
      'setReminderEnabled',
      (context: TestContext) => setReminderEnabled(context, { reminderId, enabled: false }),
    ],
    ['deleteReminder', (context: TestContext) => deleteReminder(context, reminderId)],
  ])('refuses %s for a lapsed subscriber', async (_name, callService) => {
    const context = await createTestContext({
      billingState: 'lapsed',
      reminders: [storedReminder],
    });

    expect(await callService(context)).toEqual({ ok: false, code: 'subscription_required' });
    expect(await loadReminders(context)).toEqual([storedReminder]);
  });
});

describe('saveReminder', () => {
  it('asks for permission and schedules the first reminder', async () => {
    const context = await createTestContext();
    context.notifications.store.setState({ permission: 'requestable' });

    await saveReminder(context, input);

    expect(listScheduledTriggers(context)).toEqual([{ weekday: 4, hour: 9, minute: 30 }]);
  });

  it('keeps an edited reminder disabled', async () => {
    const context = await createTestContext({ reminders: [{ ...storedReminder, enabled: false }] });

    await saveReminder(context, input);

    expect(await loadReminders(context)).toMatchObject([{ ...formValues, enabled: false }]);
  });

  it('refuses invalid values', async () => {
    const context = await createTestContext();

    const result = await saveReminder(context, {
      reminderId,
      formValues: { ...formValues, weekdays: [] },
    });

    expect(result).toEqual({ ok: false, code: 'input_invalid' });
  });

  it('refuses an eleventh reminder, also when two saves overlap', async () => {
    const context = await createTestContext({ reminders: buildReminders(MAX_REMINDER_COUNT - 1) });

    const results = await Promise.all([
      saveReminder(context, input),
      saveReminder(context, { reminderId: context.generateId(), formValues }),
    ]);

    expect(results).toMatchObject([{ ok: true }, { ok: false, code: 'limit_reached' }]);
  });

  it('accepts an edit at the limit', async () => {
    const context = await createTestContext({
      reminders: [storedReminder, ...buildReminders(MAX_REMINDER_COUNT - 1)],
    });

    expect(await saveReminder(context, input)).toMatchObject({ ok: true });
  });

  it('stores nothing when the permission check rejects', async () => {
    const context = await createTestContext();
    vi.spyOn(context.notifications, 'getPermission').mockRejectedValue(new Error('Native failure'));

    await expect(saveReminder(context, input)).rejects.toThrow('Native failure');
    expect(await loadReminders(context)).toEqual([]);
  });

  it('succeeds when scheduling fails, which verifyReminderDelivery reports', async () => {
    const context = await createTestContext();
    vi.spyOn(context.notifications, 'scheduleNotification').mockRejectedValue(
      new Error('Native failure'),
    );

    expect(await saveReminder(context, input)).toMatchObject({ ok: true });
    await expect(verifyReminderDelivery(context)).rejects.toThrow('Native failure');
  });
});

describe('setReminderEnabled', () => {
  it('disables a reminder without permission and clears its notifications', async () => {
    const context = await createTestContext();
    await saveReminder(context, input);
    context.notifications.store.setState({ permission: 'denied' });

    await setReminderEnabled(context, { reminderId, enabled: false });

    expect(await loadReminders(context)).toMatchObject([{ enabled: false, notificationIds: [] }]);
    expect(listScheduled(context)).toEqual([]);
  });
});

describe('verifyReminderDelivery', () => {
  it('reports a denied permission and stores no notificationIds', async () => {
    const context = await createTestContext({ reminders: [storedReminder] });
    context.notifications.store.setState({ permission: 'denied' });

    expect(await verifyReminderDelivery(context)).toBe('denied');
    expect(await loadReminders(context)).toMatchObject([{ notificationIds: [] }]);
  });
});

describe('rescheduleReminders', () => {
  it('also schedules a notification that was due within the last hour', async () => {
    const context = await createTestContext();
    await saveReminder(context, input);
    const scheduleSpy = vi.spyOn(context.notifications, 'scheduleNotification');

    await rescheduleReminders(context);

    expect(scheduleSpy).toHaveBeenCalledTimes(1);
  });
});
