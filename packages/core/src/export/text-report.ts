import { DISCLAIMER_LINE } from '../brand/brand';
import { rankSymptomKinds, rankTriggerKinds, type KindCount } from '../insights/kind-counts';
import type { Reaction } from '../reaction/reaction';
import {
  SEVERITY_LEVEL_LABELS,
  SYMPTOM_KIND_LABELS,
  TRIGGER_KIND_LABELS,
} from '../reaction/reaction-labels';
import { formatDateRange, formatTimestamp } from '../time/time-format';
import {
  formatOmittedPhotos,
  formatReactionDuration,
  formatSeverityScore,
  listDetailFields,
  type ReportField,
} from './reaction-fields';
import { LIST_SEPARATOR, REPORT_TITLE, type Report } from './report';
import { listReportFigures } from './report-figures';

export function* renderTextReport(report: Report): Generator<string> {
  yield renderHeader(report, [{ label: 'Reactions', text: String(report.reactions.length) }]);
  for (const reaction of report.reactions) yield renderReaction(reaction, report);
}

/** Its only user text is the name, so it always fits in an SMS. */
export function renderTextSummary(report: Report): string {
  const triggers = rankTriggerKinds(report.reactions);
  const symptoms = rankSymptomKinds(report.reactions);
  const header = renderHeader(report, [
    ...listReportFigures(report),
    { label: 'Suspected triggers', text: formatKindCounts(triggers, TRIGGER_KIND_LABELS) },
    { label: 'Symptoms', text: formatKindCounts(symptoms, SYMPTOM_KIND_LABELS) },
  ]);
  return `${header}\nThis is a summary. The full report lists every reaction.\n`;
}

function renderHeader({ reportName, range, timeZone }: Report, figures: ReportField[]): string {
  const fields = [
    { label: 'Name', text: reportName },
    { label: 'Period', text: formatDateRange(range) },
    { label: 'Time zone', text: timeZone },
    ...figures,
  ];
  return `${DISCLAIMER_LINE}\n${renderBlock(REPORT_TITLE.toUpperCase(), fields)}`;
}

function renderReaction(reaction: Reaction, report: Report): string {
  const { startedAt, severity, notes } = reaction;
  const severityText = `${SEVERITY_LEVEL_LABELS[severity]} (${formatSeverityScore(severity)})`;
  return renderBlock(formatTimestamp(startedAt, report), [
    { label: 'Severity', text: severityText },
    { label: 'Duration', text: formatReactionDuration(reaction) },
    ...listDetailFields(reaction, report),
    { label: 'Photos', text: formatOmittedPhotos(reaction) },
    { label: 'Notes', text: notes },
  ]);
}

/** The later lines of a value are indented, so that they cannot be read as another field. */
function renderBlock(heading: string, fields: ReportField[]): string {
  const lines = fields
    .filter(({ text }) => text !== '')
    .map(({ label, text }) => `${label}: ${text.replaceAll('\n', '\n    ')}\n`);
  return `\n${heading}\n${lines.join('')}`;
}

function formatKindCounts<Kind extends string>(
  counts: KindCount<Kind>[],
  labels: Record<Kind, string>,
): string {
  return counts.map(({ kind, count }) => `${labels[kind]} ${count}`).join(LIST_SEPARATOR);
}
