import { getNameKey, type CustomField } from '../custom-field/custom-field';
import { formatCustomValue } from '../custom-field/custom-value';
import type { Reaction } from '../reaction/reaction';
import {
  formatMedication,
  RELIEF_KIND_LABELS,
  SEVERITY_LEVEL_LABELS,
  SYMPTOM_KIND_LABELS,
} from '../reaction/reaction-labels';
import { findUniqueName } from '../text/unique-name';
import type { LocalTimeCells } from './csv-time';
import { LIST_SEPARATOR, type Report } from './report';

export type CsvCell = string | number | null;

export type CsvColumn = [
  header: string,
  getCell: (reaction: Reaction, start: LocalTimeCells) => CsvCell,
];

const STANDARD_COLUMNS: CsvColumn[] = [
  ['Date', (_reaction, start) => start.date],
  ['Time', (_reaction, start) => start.time],
  ['UTC offset', (_reaction, start) => start.offset],
  ['Time zone', (_reaction, start) => start.timeZone],
  ['Severity', ({ severity }) => severity],
  ['Severity label', ({ severity }) => SEVERITY_LEVEL_LABELS[severity]],
  ['Duration (min)', ({ durationMin }) => durationMin],
  ['Ongoing', ({ ongoing }) => (ongoing ? 'Yes' : 'No')],
  ['Triggers', ({ triggers }) => joinItems(triggers.map(({ kind }) => kind))],
  [
    'Trigger details',
    ({ triggers }) => joinItems(triggers.map(({ kind, detail }) => detail && `${kind}: ${detail}`)),
  ],
  ['Symptoms', ({ symptoms }) => joinKinds(symptoms.map((kind) => SYMPTOM_KIND_LABELS[kind]))],
  ['Relief', ({ reliefs }) => joinKinds(reliefs.map(({ kind }) => RELIEF_KIND_LABELS[kind]))],
  ['Medications', ({ reliefs }) => joinItems(reliefs.map(formatMedication))],
  ['Location', ({ locationLabel }) => locationLabel],
  ['Setting', ({ setting }) => setting],
  ['Stress', ({ stress }) => stress],
  ['Photos', ({ photoFileNames }) => photoFileNames.length],
  ['Notes', ({ notes }) => notes],
];

export function listCsvColumns({ reportName, customFields }: Report): CsvColumn[] {
  const columns = [...STANDARD_COLUMNS];
  if (reportName !== '') columns.push(['Name', () => reportName]);
  for (const field of customFields) {
    columns.push([findUniqueHeader(field, columns), (reaction) => getCustomCell(reaction, field)]);
  }
  return columns;
}

/** A field can have the name of a standard column or of an archived field. */
function findUniqueHeader({ name }: CustomField, columns: CsvColumn[]): string {
  const usedKeys = columns.map(([header]) => getNameKey(header));
  return findUniqueName(
    name,
    (copyNumber) => `${name} (${copyNumber})`,
    (header) => usedKeys.includes(getNameKey(header)),
  );
}

/** A number keeps its period on every device, because the comma separates the cells. */
function getCustomCell({ customValues }: Reaction, field: CustomField): CsvCell {
  const customValue = customValues.find(({ fieldId }) => fieldId === field.id);
  return customValue ? formatCustomValue(field, customValue.value, '.') : null;
}

/** Lists a kind once, although a reaction has one relief for each medication. */
function joinKinds(labels: string[]): string {
  const distinctLabels = labels.filter((label, index) => labels.indexOf(label) === index);
  return distinctLabels.join(LIST_SEPARATOR).toLowerCase();
}

function joinItems(items: (string | null)[]): CsvCell {
  return items.filter(Boolean).join(LIST_SEPARATOR) || null;
}
