import Papa from 'papaparse';
import type { Report } from '@dockleaf/core/export/report';
import { getRecentRange } from '@dockleaf/core/time/date-range';
import {
  buildCustomField,
  buildReaction,
  buildReactions,
  TEST_DATE,
  TEST_TIME_ZONE,
} from './fixtures';

export const archivedMealField = buildCustomField({ name: 'Meal', archived: true });

/** Has a value in every field. */
export const completeReaction = buildReaction({
  severity: 4,
  durationMin: 95,
  triggers: [
    { kind: 'food', detail: 'Peanut' },
    { kind: 'dust', detail: null },
  ],
  symptoms: ['rash', 'breathing_trouble'],
  reliefs: [
    { kind: 'medication', medicationName: 'Cetirizine', dose: '10 mg' },
    { kind: 'medication', medicationName: 'Epinephrine', dose: '0.3 mg' },
    { kind: 'removed_trigger', medicationName: null, dose: null },
  ],
  locationLabel: 'Thai restaurant',
  setting: 'indoor',
  stress: 0,
  notes: 'Lips tingled.',
  customValues: [{ fieldId: archivedMealField.id, value: 'Satay' }],
  photoFileNames: ['rash.jpg'],
});

export function buildReport(overrides: Partial<Report> = {}): Report {
  return {
    range: getRecentRange(90, TEST_DATE),
    timeZone: TEST_TIME_ZONE,
    uses24HourClock: false,
    decimalSeparator: '.',
    reportName: '',
    customFields: [archivedMealField],
    reactions: [completeReaction],
    ...overrides,
  };
}

export function buildReactionsWithPhotos(photoCount: number) {
  return buildReactions(photoCount, (index) => ({ photoFileNames: [`${index}.jpg`] }));
}

/** Returns every record, including the disclaimer and the header. */
export function parseCsvRecords(csv: string) {
  const config = { delimiter: ',', newline: '\r\n', skipEmptyLines: true } as const;
  return Papa.parse<string[]>(csv, config).data;
}

/** Returns the cells of each reaction by header. */
export function parseCsvRows(csv: string) {
  const [, headers = [], ...rows] = parseCsvRecords(csv);
  return rows.map((row) => Object.fromEntries(headers.map((name, index) => [name, row[index]])));
}
