import type { CustomField } from '../custom-field/custom-field';
import { localizeDecimal, type DecimalSeparator } from '../text/decimal';
import { sanitizeText } from '../text/text-normalization';
import type { Timestamp } from '../time/timestamp';
import type {
  EnvironmentSetting,
  ReactionContent,
  ReliefKind,
  Severity,
  SymptomKind,
  TriggerKind,
} from './reaction';

export interface MedicationFormValues {
  medicationName: string;
  dose: string;
}

/** The Editor's state. Drafts store it as JSON, so a change of shape needs a migration. */
export interface ReactionFormValues {
  startedAt: Timestamp;
  severity: Severity | null;
  triggerKinds: TriggerKind[];
  triggerDetails: Record<TriggerKind, string>;
  symptoms: SymptomKind[];
  ongoing: boolean;
  durationMin: string;
  reliefKinds: ReliefKind[];
  medications: MedicationFormValues[];
  locationLabel: string;
  setting: EnvironmentSetting;
  stress: number | null;
  /** Keyed by field ID. An absent or empty value means not recorded. */
  customValues: Partial<Record<string, string>>;
  notes: string;
  photoFileNames: string[];
}

export interface ReactionDraft {
  reactionId: string;
  formValues: ReactionFormValues;
  updatedAt: Timestamp;
}

export function createEmptyMedication(): MedicationFormValues {
  return { medicationName: '', dose: '' };
}

export function createEmptyForm(
  startedAt: Timestamp,
  customFields: CustomField[],
): ReactionFormValues {
  return {
    startedAt,
    severity: null,
    triggerKinds: [],
    triggerDetails: { food: '', pollen: '', medication: '', dander: '', dust: '', weather: '' },
    symptoms: [],
    ongoing: false,
    durationMin: '',
    reliefKinds: [],
    medications: [createEmptyMedication()],
    locationLabel: '',
    setting: 'unknown',
    stress: null,
    customValues: Object.fromEntries(customFields.map((field) => [field.id, ''])),
    notes: '',
    photoFileNames: [],
  };
}

/** Copies only the triggers and symptoms of `source`, so no medication is recorded by default. */
export function createRepeatForm(
  source: ReactionContent,
  startedAt: Timestamp,
  customFields: CustomField[],
): ReactionFormValues {
  const form = createEmptyForm(startedAt, customFields);
  for (const { kind, detail } of source.triggers) {
    form.triggerKinds.push(kind);
    form.triggerDetails[kind] = detail ?? '';
  }
  return { ...form, symptoms: source.symptoms };
}

export function createEditForm(
  reaction: ReactionContent,
  customFields: CustomField[],
  decimalSeparator: DecimalSeparator,
): ReactionFormValues {
  const medications = reaction.reliefs
    .filter((relief) => relief.kind === 'medication')
    .map((relief) => ({ medicationName: relief.medicationName ?? '', dose: relief.dose ?? '' }));
  const customValueEntries = customFields.map((field) => {
    const value = reaction.customValues.find(({ fieldId }) => fieldId === field.id)?.value ?? '';
    return [field.id, field.type === 'number' ? localizeDecimal(value, decimalSeparator) : value];
  });
  return {
    ...createRepeatForm(reaction, reaction.startedAt, customFields),
    severity: reaction.severity,
    ongoing: reaction.ongoing,
    durationMin: reaction.durationMin?.toString() ?? '',
    reliefKinds: [...new Set(reaction.reliefs.map((relief) => relief.kind))],
    medications: medications.length > 0 ? medications : [createEmptyMedication()],
    locationLabel: reaction.locationLabel ?? '',
    setting: reaction.setting,
    stress: reaction.stress,
    customValues: Object.fromEntries(customValueEntries),
    notes: reaction.notes,
    photoFileNames: reaction.photoFileNames,
  };
}

/** A reaction needs at least one trigger, symptom or note. */
export function hasRequiredContent(
  form: Pick<ReactionFormValues, 'triggerKinds' | 'symptoms' | 'notes'>,
): boolean {
  return (
    form.triggerKinds.length > 0 || form.symptoms.length > 0 || sanitizeText(form.notes) !== ''
  );
}
