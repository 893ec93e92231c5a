import { randomUUID } from 'node:crypto';
import { DateTime } from 'luxon';
import type { CustomField } from '@dockleaf/core/custom-field/custom-field';
import type { Reaction } from '@dockleaf/core/reaction/reaction';
import { createEmptyForm, type ReactionFormValues } from '@dockleaf/core/reaction/reaction-form';
import type { Reminder } from '@dockleaf/core/reminder/reminder';
import { MINUTE_MS } from '@dockleaf/core/time/timestamp';

export const TEST_TIME_ZONE = 'America/New_York';

/** Converts `2027-05-12T09:45` in `timeZone` to a timestamp. */
export function parseLocalTime(isoText: string, timeZone = TEST_TIME_ZONE) {
  return DateTime.fromISO(isoText, { zone: timeZone }).toMillis();
}

/** A Wednesday. */
export const TEST_DATE = '2027-05-12';
export const TEST_TIME = parseLocalTime(`${TEST_DATE}T09:45`);

/** By default, a moderate pollen reaction with itching, 65 minutes before `TEST_TIME`. */
export function buildReaction(overrides: Partial<Reaction> = {}): Reaction {
  const startedAt = overrides.startedAt ?? parseLocalTime(`${TEST_DATE}T08:40`);
  return {
    id: randomUUID(),
    startedAt,
    severity: 3,
    durationMin: null,
    ongoing: false,
    locationLabel: null,
    stress: null,
    setting: 'unknown',
    notes: '',
    triggers: [{ kind: 'pollen', detail: null }],
    symptoms: ['itching'],
    reliefs: [],
    customValues: [],
    photoFileNames: [],
    createdAt: startedAt,
    updatedAt: startedAt,
    ...overrides,
  };
}

export function buildReactionAt(localTime: string, overrides: Partial<Reaction> = {}) {
  return buildReaction({ startedAt: parseLocalTime(localTime), ...overrides });
}

/** Returns reactions one minute apart, newest first. */
export function buildReactions(
  reactionCount: number,
  getOverrides: (index: number) => Partial<Reaction> = () => ({}),
) {
  return Array.from({ length: reactionCount }, (_item, index) =>
    buildReaction({ startedAt: TEST_TIME - index * MINUTE_MS, ...getOverrides(index) }),
  );
}

export function generatePhotoName() {
  return `${randomUUID()}.jpg`;
}

export function buildFormValues(overrides: Partial<ReactionFormValues> = {}): ReactionFormValues {
  return { ...createEmptyForm(TEST_TIME, []), severity: 3, symptoms: ['itching'], ...overrides };
}

export function buildCustomField(overrides: Partial<CustomField> = {}): CustomField {
  return {
    id: randomUUID(),
    name: 'Meal',
    type: 'text',
    choices: null,
    order: 0,
    archived: false,
    ...overrides,
  };
}

export function buildReminder(overrides: Partial<Reminder> = {}): Reminder {
  return {
    id: randomUUID(),
    label: 'Evening check-in',
    time: '20:00',
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    enabled: true,
    notificationIds: [],
    ...overrides,
  };
}
