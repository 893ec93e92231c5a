import { formatCustomValues } from '../custom-field/custom-value';
import { MAX_SEVERITY, MAX_STRESS, type Reaction, type Severity } from '../reaction/reaction';
import {
  formatMedication,
  RELIEF_KIND_LABELS,
  SETTING_LABELS,
  SYMPTOM_KIND_LABELS,
  TRIGGER_KIND_LABELS,
} from '../reaction/reaction-labels';
import { formatMinutes } from '../time/time-format';
import { LIST_SEPARATOR, type Report } from './report';

// The wording that the text and HTML reports share. An empty string means not recorded.

export interface ReportField {
  label: string;
  text: string;
}

/** Returns the fields between a reaction's severity and duration, and its notes and photos. */
export function listDetailFields(reaction: Reaction, report: Report): ReportField[] {
  const { customFields, decimalSeparator } = report;
  const customValues = formatCustomValues(reaction.customValues, customFields, decimalSeparator);
  return [
    { label: 'Triggers', text: formatTriggers(reaction) },
    { label: 'Symptoms', text: formatSymptoms(reaction) },
    { label: 'Relief', text: formatReliefs(reaction) },
    { label: 'Environment', text: formatEnvironment(reaction) },
    ...customValues.map(({ field, text }) => ({ label: field.name, text })),
  ];
}

export function formatSeverityScore(severity: Severity): string {
  return `${severity} of ${MAX_SEVERITY}`;
}

export function formatReactionDuration({ ongoing, durationMin }: Reaction): string {
  if (ongoing) return 'ongoing';
  return durationMin === null ? '' : formatMinutes(durationMin);
}

export function formatTriggers({ triggers }: Reaction): string {
  return triggers
    .map(({ kind, detail }) => TRIGGER_KIND_LABELS[kind] + (detail === null ? '' : ` (${detail})`))
    .join(LIST_SEPARATOR);
}

export function formatReliefs({ reliefs }: Reaction): string {
  return reliefs
    .map(({ kind, medicationName, dose }) =>
      formatMedication({ medicationName: medicationName ?? RELIEF_KIND_LABELS[kind], dose }),
    )
    .join(LIST_SEPARATOR);
}

export function formatOmittedPhotos({ photoFileNames }: Reaction): string {
  return photoFileNames.length === 0 ? '' : `${photoFileNames.length} (not included)`;
}

function formatSymptoms({ symptoms }: Reaction): string {
  return symptoms.map((kind) => SYMPTOM_KIND_LABELS[kind]).join(LIST_SEPARATOR);
}

function formatEnvironment({ locationLabel, setting, stress }: Reaction): string {
  const parts = [
    locationLabel,
    setting !== 'unknown' && SETTING_LABELS[setting],
    stress !== null && `Stress ${stress} of ${MAX_STRESS}`,
  ];
  return parts.filter(Boolean).join(LIST_SEPARATOR);
}
