import type { Timestamp } from '../time/timestamp';

export const SEVERITIES = [1, 2, 3, 4, 5] as const;
export const TRIGGER_KINDS = ['food', 'pollen', 'medication', 'dander', 'dust', 'weather'] as const;
export const SYMPTOM_KINDS = [
  'rash',
  'itching',
  'swelling',
  'congestion',
  'breathing_trouble',
] as const;
export const RELIEF_KINDS = ['medication', 'rest', 'removed_trigger'] as const;
export const ENVIRONMENT_SETTINGS = ['indoor', 'outdoor', 'unknown'] as const;

export const MAX_SEVERITY = 5;
export const MAX_STRESS = 10;
export const MAX_DURATION_MIN = 10_080;
export const MAX_FUTURE_START_MIN = 5;
/** Applies to trigger details, the location, medication names and doses. */
export const MAX_SHORT_TEXT_LENGTH = 100;
export const MAX_NOTES_LENGTH = 2000;
export const MAX_MEDICATION_COUNT = 10;
export const MAX_PHOTO_COUNT = 4;

export type Severity = (typeof SEVERITIES)[number];
export type TriggerKind = (typeof TRIGGER_KINDS)[number];
export type SymptomKind = (typeof SYMPTOM_KINDS)[number];
export type ReliefKind = (typeof RELIEF_KINDS)[number];
export type EnvironmentSetting = (typeof ENVIRONMENT_SETTINGS)[number];

export interface ReactionTrigger {
  kind: TriggerKind;
  detail: string | null;
}

/** A reaction has one relief per medication. The other kinds have no name or dose. */
export interface ReactionRelief {
  kind: ReliefKind;
  medicationName: string | null;
  dose: string | null;
}

export interface CustomValue {
  fieldId: string;
  value: string;
}

/** The fields that the user records. Kinds are in the order of their constants above. */
export interface ReactionContent {
  startedAt: Timestamp;
  severity: Severity;
  durationMin: number | null;
  ongoing: boolean;
  locationLabel: string | null;
  stress: number | null;
  setting: EnvironmentSetting;
  notes: string;
  triggers: ReactionTrigger[];
  symptoms: SymptomKind[];
  reliefs: ReactionRelief[];
  customValues: CustomValue[];
  /** Names in the `photos` directory, each `<uuid>.jpg`. */
  photoFileNames: string[];
}

export interface Reaction extends ReactionContent {
  id: string;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}
