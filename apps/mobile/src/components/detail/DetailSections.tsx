import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PhotoSection } from '@/components/photos/PhotoSection';
import { KindTag } from '@/components/reaction/KindTag';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { WrapRow } from '@/components/ui/WrapRow';
import { SPACING } from '@/constants/layout';
import { useDeviceLocale } from '@/hooks/use-device-locale';
import { messages } from '@/i18n/messages';
import type { ReactionDetail } from '@/services/reaction-service';
import { formatCustomValues } from '@dockleaf/core/custom-field/custom-value';
import type { Reaction } from '@dockleaf/core/reaction/reaction';
import {
  formatMedication,
  RELIEF_KIND_LABELS,
  SETTING_LABELS,
  TRIGGER_KIND_LABELS,
} from '@dockleaf/core/reaction/reaction-labels';
import { ValueSection, type LabeledValue } from './ValueSection';

/** Shows each group of fields that has a recorded value. */
export function DetailSections({ reaction, customFields }: ReactionDetail): ReactNode {
  const { decimalSeparator } = useDeviceLocale();
  const { triggers, symptoms, reliefs, notes } = reaction;
  const customValues = formatCustomValues(reaction.customValues, customFields, decimalSeparator);

  return (
    <>
      {triggers.length + symptoms.length > 0 && (
        <Section label={messages.detail.triggersAndSymptoms}>
          <RowGroup>
            {triggers.map(({ kind, detail }) => (
              <ListRow key={kind} icon={kind} title={TRIGGER_KIND_LABELS[kind]} subtitle={detail} />
            ))}
            {symptoms.length > 0 && (
              <WrapRow style={styles.symptoms}>
                {symptoms.map((kind) => (
                  <KindTag key={kind} kind={kind} />
                ))}
              </WrapRow>
            )}
          </RowGroup>
        </Section>
      )}
      <PhotoSection fileNames={reaction.photoFileNames} />
      {reliefs.length > 0 && (
        <Section label={messages.editor.relief}>
          <RowGroup>
            {reliefs.map((relief, index) => (
              <ListRow
                key={index}
                icon={relief.kind}
                title={RELIEF_KIND_LABELS[relief.kind]}
                subtitle={formatMedication(relief)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <ValueSection label={messages.editor.environment} values={listEnvironmentValues(reaction)} />
      <ValueSection
        label={messages.editor.customFields}
        values={customValues.map(({ field, text }) => ({ label: field.name, text }))}
      />
      {notes !== '' && (
        <Section label={messages.editor.notes}>
          <Card>
            <AppText selectable>{notes}</AppText>
          </Card>
        </Section>
      )}
    </>
  );
}

function listEnvironmentValues({ locationLabel, setting, stress }: Reaction): LabeledValue[] {
  const values: LabeledValue[] = [];
  if (locationLabel !== null) values.push({ label: messages.editor.location, text: locationLabel });
  if (setting !== 'unknown') {
    values.push({ label: messages.editor.setting, text: SETTING_LABELS[setting] });
  }
  if (stress !== null) {
    values.push({ label: messages.editor.stress, text: messages.detail.formatStress(stress) });
  }
  return values;
}

const styles = StyleSheet.create({
  symptoms: { paddingVertical: SPACING.md },
});
