import { MAX_SEVERITY } from './reaction';
import type { ReactionFormValues } from './reaction-form';

/** The Editor field whose value calls for the urgent notice. */
export type UrgencySource = 'severity' | 'symptoms';

/** Keeps `previousSource` while it applies, so the notice does not move when both fields do. */
export function resolveUrgencySource(
  form: Pick<ReactionFormValues, UrgencySource>,
  previousSource: UrgencySource | null,
): UrgencySource | null {
  const sources: UrgencySource[] = [];
  if (form.severity === MAX_SEVERITY) sources.push('severity');
  if (form.symptoms.includes('breathing_trouble')) sources.push('symptoms');
  return sources.find((source) => source === previousSource) ?? sources[0] ?? null;
}
