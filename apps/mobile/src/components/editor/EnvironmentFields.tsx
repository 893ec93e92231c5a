import type { ReactNode } from 'react';
import { FormSection } from '@/components/form/FormSection';
import { SegmentedPicker } from '@/components/ui/SegmentedPicker';
import { useReactionField } from '@/hooks/use-reaction-form';
import { messages } from '@/i18n/messages';
import { ENVIRONMENT_SETTINGS, MAX_STRESS } from '@dockleaf/core/reaction/reaction';
import { SETTING_LABELS } from '@dockleaf/core/reaction/reaction-labels';
import { LocationField } from './LocationField';
import { OptionalChoice } from './OptionalChoice';

const SETTING_OPTIONS = ENVIRONMENT_SETTINGS.map((value) => ({
  value,
  label: SETTING_LABELS[value],
}));
const STRESS_OPTIONS = Array.from({ length: MAX_STRESS + 1 }, (_, value) => ({
  value,
  label: String(value),
}));

interface EnvironmentFieldsProps {
  locationSuggestions: string[];
}

export function EnvironmentFields({ locationSuggestions }: EnvironmentFieldsProps): ReactNode {
  const settingField = useReactionField('setting').field;
  const stressField = useReactionField('stress').field;
  return (
    <FormSection title={messages.editor.environment}>
      <LocationField suggestions={locationSuggestions} />
      <SegmentedPicker
        label={messages.editor.setting}
        options={SETTING_OPTIONS}
        value={settingField.value}
        onChange={settingField.onChange}
      />
      <OptionalChoice
        label={messages.editor.stress}
        hint={messages.editor.stressHint}
        options={STRESS_OPTIONS}
        value={stressField.value}
        onChange={stressField.onChange}
      />
    </FormSection>
  );
}
