import fc from 'fast-check';
import { DateTime } from 'luxon';
import type { Reaction } from '@dockleaf/core/reaction/reaction';
import { reactionArbitrary, timestampArbitrary, timeZoneArbitrary } from './arbitraries';

/** Few enough that reactions share them. `Medication` contains `cat`. */
const nameArbitrary = fc.constantFrom('Cat', 'cat', 'CAT', 'Peanut', 'peanut oil', 'Medication');

const detailArbitrary = fc
  .array(nameArbitrary, { maxLength: 3 })
  .map((names) => names.join(' , ') || null);

/** The first millisecond of a local hour, day or month, or the last one before it. */
function createBoundaryArbitrary(timeZone: string) {
  return fc
    .tuple(timestampArbitrary, fc.constantFrom('hour', 'day', 'month'), fc.constantFrom(-1, 0))
    .map(([timestamp, unit, offsetMs]) => {
      return DateTime.fromMillis(timestamp, { zone: timeZone }).startOf(unit).toMillis() + offsetMs;
    });
}

function createReactionArbitrary(timeZone: string): fc.Arbitrary<Reaction> {
  return reactionArbitrary.chain((reaction) => {
    const triggers = reaction.triggers.map(({ kind }) =>
      detailArbitrary.map((detail) => ({ kind, detail })),
    );
    const reliefs = reaction.reliefs.map((relief) =>
      nameArbitrary.map((name) => ({ ...relief, medicationName: relief.medicationName && name })),
    );
    return fc
      .record({
        startedAt: fc.oneof(timestampArbitrary, createBoundaryArbitrary(timeZone)),
        triggers: fc.tuple(...triggers),
        reliefs: fc.tuple(...reliefs),
      })
      .map((fields) => ({ ...reaction, ...fields }));
  });
}

/** A zone, and reactions that repeat names and often start on a boundary of local time. */
export const zonedJournalArbitrary = timeZoneArbitrary.chain((timeZone) =>
  fc
    .array(createReactionArbitrary(timeZone), { maxLength: 25, size: 'max' })
    .map((reactions) => ({ timeZone, reactions })),
);
