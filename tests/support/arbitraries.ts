import fc from 'fast-check';
import {
  ENVIRONMENT_SETTINGS,
  MAX_DURATION_MIN,
  MAX_STRESS,
  SEVERITIES,
  SYMPTOM_KINDS,
  TRIGGER_KINDS,
  type Reaction,
} from '@dockleaf/core/reaction/reaction';
import { sanitizeText } from '@dockleaf/core/text/text-normalization';
import { DAY_MS } from '@dockleaf/core/time/timestamp';
import { TEST_TIME } from './fixtures';

/** Fragments that have a meaning in CSV, spreadsheets, HTML, SQL or URLs. */
const SYNTAX_FRAGMENTS = [...',;"\'\n\t=+-@%_\\&#?', '<b>', '</p>', '&lt;', '$&'];

/** Non-empty text as the app stores it, within the shortest length limit of 40. */
export const storedTextArbitrary = fc
  .string({
    unit: fc.oneof(
      fc.constantFrom(...SYNTAX_FRAGMENTS),
      fc.string({ minLength: 1, maxLength: 4 }),
      fc.string({ unit: 'binary', minLength: 1, maxLength: 2 }),
    ),
    maxLength: 10,
  })
  .map(sanitizeText)
  .filter((text) => text !== '');

/** Zones with daylight saving, with fractional offsets, and with a transition at midnight. */
export const timeZoneArbitrary = fc.constantFrom(
  'America/Los_Angeles',
  'America/Santiago',
  'America/St_Johns',
  'Asia/Kolkata',
  'Australia/Lord_Howe',
  'Europe/Berlin',
  'Pacific/Chatham',
);

export const timestampArbitrary = fc.integer({ min: TEST_TIME - 400 * DAY_MS, max: TEST_TIME });

const optionalTextArbitrary = fc.option(storedTextArbitrary);

const triggersArbitrary = fc
  .subarray([...TRIGGER_KINDS])
  .chain((kinds) =>
    fc.tuple(...kinds.map((kind) => optionalTextArbitrary.map((detail) => ({ kind, detail })))),
  );

const reliefsArbitrary = fc
  .tuple(
    fc.array(fc.tuple(storedTextArbitrary, optionalTextArbitrary), { maxLength: 3 }),
    fc.subarray(['rest', 'removed_trigger'] as ('rest' | 'removed_trigger')[]),
  )
  .map(([medications, otherKinds]) => [
    ...medications.map(([medicationName, dose]) => ({
      kind: 'medication' as const,
      medicationName,
      dose,
    })),
    ...otherKinds.map((kind) => ({ kind, medicationName: null, dose: null })),
  ]);

/** A valid reaction without custom values or photos. */
export const reactionArbitrary: fc.Arbitrary<Reaction> = fc
  .record({
    id: fc.noShrink(fc.noBias(fc.uuid({ version: 4 }))),
    startedAt: timestampArbitrary,
    severity: fc.constantFrom(...SEVERITIES),
    durationMin: fc.option(fc.integer({ min: 1, max: MAX_DURATION_MIN })),
    ongoing: fc.boolean(),
    locationLabel: optionalTextArbitrary,
    stress: fc.option(fc.integer({ min: 0, max: MAX_STRESS })),
    setting: fc.constantFrom(...ENVIRONMENT_SETTINGS),
    notes: fc.option(storedTextArbitrary, { nil: '' }),
    triggers: triggersArbitrary,
    symptoms: fc.subarray([...SYMPTOM_KINDS]),
    reliefs: reliefsArbitrary,
    createdAt: timestampArbitrary,
    updatedAt: timestampArbitrary,
  })
  .filter(({ triggers, symptoms, notes }) => triggers.length + symptoms.length + notes.length > 0)
  .map((fields) => ({
    ...fields,
    ongoing: fields.ongoing && fields.durationMin === null,
    customValues: [],
    photoFileNames: [],
  }));
