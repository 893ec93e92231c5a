import type {
  EnvironmentSetting,
  ReactionContent,
  ReactionRelief,
  ReliefKind,
  Severity,
  SymptomKind,
  TriggerKind,
} from './reaction';

// These labels are in core because screens, exports and the search index share them.

export const SEVERITY_LEVEL_LABELS: Record<Severity, string> = {
  1: 'Mild',
  2: 'Mild–moderate',
  3: 'Moderate',
  4: 'Moderate–severe',
  5: 'Severe',
};

export const TRIGGER_KIND_LABELS: Record<TriggerKind, string> = {
  food: 'Food',
  pollen: 'Pollen',
  medication: 'Medication',
  dander: 'Dander',
  dust: 'Dust',
  weather: 'Weather',
};

export const SYMPTOM_KIND_LABELS: Record<SymptomKind, string> = {
  rash: 'Rash',
  itching: 'Itching',
  swelling: 'Swelling',
  congestion: 'Congestion',
  breathing_trouble: 'Breathing trouble',
};

export const RELIEF_KIND_LABELS: Record<ReliefKind, string> = {
  medication: 'Medication taken',
  rest: 'Rest',
  removed_trigger: 'Removed trigger',
};

export const SETTING_LABELS: Record<EnvironmentSetting, string> = {
  indoor: 'Indoor',
  outdoor: 'Outdoor',
  unknown: 'Unknown',
};

/** Returns `Cetirizine, 10 mg`, or an empty string when neither part was recorded. */
export function formatMedication(relief: Pick<ReactionRelief, 'medicationName' | 'dose'>): string {
  return [relief.medicationName, relief.dose].filter(Boolean).join(', ');
}

/** Names a reaction by its triggers, otherwise by its symptoms, otherwise by its notes. */
export function getReactionTitle({ triggers, symptoms, notes }: ReactionContent): string {
  const triggerText = triggers
    .map(({ kind, detail }) => detail ?? TRIGGER_KIND_LABELS[kind])
    .join(', ');
  const symptomText = symptoms.map((kind) => SYMPTOM_KIND_LABELS[kind]).join(', ');
  return triggerText || symptomText || notes.replace(/\s+/g, ' ');
}
