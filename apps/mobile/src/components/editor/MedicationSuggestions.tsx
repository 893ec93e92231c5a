import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type {
  MedicationFormValues,
  ReactionFormValues,
} from '@dockleaf/core/reaction/reaction-form';
import { formatMedication } from '@dockleaf/core/reaction/reaction-labels';
import { includesMedication, toggleMedication } from '@dockleaf/core/reaction/suggestions';
import { SuggestionChips } from './SuggestionChips';

interface MedicationSuggestionsProps {
  suggestions: MedicationFormValues[];
  onChange: (medications: MedicationFormValues[]) => void;
}

export function MedicationSuggestions({
  suggestions,
  onChange,
}: MedicationSuggestionsProps): ReactNode {
  const medications = useWatch<ReactionFormValues, 'medications'>({ name: 'medications' });
  const chips = suggestions.map((suggestion) => ({
    label: formatMedication(suggestion),
    selected: includesMedication(medications, suggestion),
    onPress: () => onChange(toggleMedication(medications, suggestion)),
  }));
  return <SuggestionChips chips={chips} />;
}
