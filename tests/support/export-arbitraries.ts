import fc from 'fast-check';
import type { Report } from '@dockleaf/core/export/report';
import { reactionArbitrary, storedTextArbitrary, timeZoneArbitrary } from './arbitraries';
import { archivedMealField, buildReport } from './export-fixtures';

const reactionWithValueArbitrary = fc
  .tuple(reactionArbitrary, storedTextArbitrary)
  .map(([reaction, value]) => ({
    ...reaction,
    customValues: [{ fieldId: archivedMealField.id, value }],
  }));

/** A report with arbitrary text in every free-text field. */
export const reportArbitrary: fc.Arbitrary<Report> = fc
  .record({
    timeZone: timeZoneArbitrary,
    reportName: storedTextArbitrary,
    customFields: storedTextArbitrary.map((name) => [{ ...archivedMealField, name }]),
    reactions: fc.array(reactionWithValueArbitrary, { minLength: 1, maxLength: 5 }),
  })
  .map(buildReport);

export function listUserTexts({ reportName, customFields, reactions }: Report) {
  const reactionTexts = reactions.flatMap((reaction) => [
    reaction.notes,
    reaction.locationLabel,
    ...reaction.triggers.map(({ detail }) => detail),
    ...reaction.reliefs.flatMap(({ medicationName, dose }) => [medicationName, dose]),
    ...reaction.customValues.map(({ value }) => value),
  ]);
  const texts = [reportName, ...customFields.map(({ name }) => name), ...reactionTexts];
  return texts.filter((text) => text !== null);
}
