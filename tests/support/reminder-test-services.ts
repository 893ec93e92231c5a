import { selectReminders } from '@/db/repositories/reminder-repository';
import type { FakeServices } from '@dockleaf/dev/fakeServices';

export function readReminders({ database }: FakeServices) {
  return database.runExclusive(selectReminders);
}

export function listScheduled({ notifications }: FakeServices) {
  return notifications.store.getState().scheduled;
}

export function listScheduledTriggers(services: FakeServices) {
  return listScheduled(services).map(({ trigger }) => trigger);
}

export function listDisplayedTitles({ notifications }: FakeServices) {
  return notifications.store.getState().displayed.map(({ title }) => title);
}

/** Advances the injected clock and displays the notifications that became due. */
export function fireNotificationsAfter({ clock, notifications }: FakeServices, durationMs: number) {
  clock.advanceTime(durationMs);
  notifications.fireDueNotifications();
}
