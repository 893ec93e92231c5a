import { MAX_SEVERITY } from './reaction';
import type { ReactionFormValues } from './reaction-form';

/** The Editor field whose value calls for the urgent notice. */
export type UrgencySource = 'severity' | 'symptoms';

/** Returns the sources that apply to `form`. Those that `previousSources` lacks come first. */
export function listUrgencySources(
  form: Pick<ReactionFormValues, UrgencySource>,
  previousSources: UrgencySource[],
): UrgencySource[] {
  const sources: UrgencySource[] = [];
  if (form.severity === MAX_SEVERITY) sources.push('severity');
  if (form.symptoms.includes('breathing_trouble')) sources.push('symptoms');
  return [
    ...sources.filter((source) => !previousSources.includes(source)),
    ...previousSources.filter((source) => sources.includes(source)),
  ];
}
