import type { Clock } from '@dockleaf/core/platform/clock';

export const clockAdapter: Clock = {
  getCurrentTime: () => Date.now(),
  // On Hermes, a new formatter sees a time zone change and the local getters of `Date` do not.
  getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
};
