import type { MedicationCount, TriggerNameCount } from '../../insights/name-counts';
import { isSeriousReaction, MIN_HIGH_SEVERITY } from '../../insights/reaction-summary';
import type { Reaction } from '../../reaction/reaction';
import { SYMPTOM_KIND_LABELS, TRIGGER_KIND_LABELS } from '../../reaction/reaction-labels';
import { formatTimestamp } from '../../time/time-format';
import { formatReliefs, formatSeverityScore, formatTriggers } from '../reaction-fields';
import { LIST_SEPARATOR, type Report } from '../report';
import { renderSection, renderTable } from './html-elements';
import { buildHtml, type Html, type HtmlValue } from './html-template';

/** These limits keep the most serious reactions on the first page. */
const MAX_TRIGGER_NAME_ROW_COUNT = 12;
const MAX_MEDICATION_ROW_COUNT = 6;
const MAX_DOSE_COUNT = 3;

/** A name that had a high severity is listed however rare it is. */
export function renderTriggerNames(triggerNames: TriggerNameCount[]): Html {
  const listedNames = triggerNames.filter(
    ({ worstSeverity }, index) =>
      index < MAX_TRIGGER_NAME_ROW_COUNT || worstSeverity >= MIN_HIGH_SEVERITY,
  );
  const rows = listedNames.map(({ label, kind, count, worstSeverity }) => [
    buildHtml`${label} <span class="muted">(${TRIGGER_KIND_LABELS[kind].toLowerCase()})</span>`,
    count,
    formatSeverityScore(worstSeverity),
  ]);
  const headers = ['Trigger', 'Reactions', 'Worst'];
  return renderSection('Named triggers', renderRanking(headers, rows, triggerNames.length));
}

export function renderMedications(medications: MedicationCount[]): Html {
  const rows = medications
    .slice(0, MAX_MEDICATION_ROW_COUNT)
    .map(({ label, doses, count }) => [
      buildHtml`${label} <span class="muted">${formatDoses(doses)}</span>`,
      count,
    ]);
  const headers = ['Medication', 'Reactions'];
  return renderSection('Medications taken', renderRanking(headers, rows, medications.length));
}

export function renderSeriousReactions(report: Report): Html {
  const headers = ['Started', 'Severity', 'Suspected triggers', 'Symptoms', 'Relief'];
  const rows = report.reactions
    .filter(isSeriousReaction)
    .map((reaction) => [
      formatTimestamp(reaction.startedAt, report),
      formatSeverityScore(reaction.severity),
      formatTriggers(reaction),
      renderSymptoms(reaction),
      formatReliefs(reaction),
    ]);
  return renderSection(
    buildHtml`Most serious reactions <small>severity 4 or 5, or breathing trouble</small>`,
    rows.length > 0 && renderTable('serious', headers, rows),
  );
}

function renderRanking(headers: string[], rows: HtmlValue[][], totalCount: number): HtmlValue {
  if (rows.length === 0) return null;
  const omittedCount = totalCount - rows.length;
  return [
    renderTable('ranking', headers, rows),
    omittedCount > 0 && buildHtml`<small>${omittedCount} more under All reactions</small>`,
  ];
}

function formatDoses(doses: string[]): string {
  return doses.length > MAX_DOSE_COUNT
    ? `${doses.length} different doses`
    : doses.join(LIST_SEPARATOR);
}

function renderSymptoms({ symptoms }: Reaction): HtmlValue {
  return symptoms.map((kind, index) => {
    const label = SYMPTOM_KIND_LABELS[kind];
    return [
      index > 0 && LIST_SEPARATOR,
      kind === 'breathing_trouble' ? buildHtml`<b>${label}</b>` : label,
    ];
  });
}
