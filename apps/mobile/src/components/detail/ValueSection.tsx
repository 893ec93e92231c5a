import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { WrapRow } from '@/components/ui/WrapRow';
import { SPACING } from '@/constants/layout';

export interface LabeledValue {
  label: string;
  text: string;
}

interface ValueSectionProps {
  label: string;
  values: LabeledValue[];
}

export function ValueSection({ label, values }: ValueSectionProps): ReactNode {
  if (values.length === 0) return null;
  return (
    <Section label={label}>
      <RowGroup>
        {values.map((value, index) => (
          <WrapRow key={index} accessible style={styles.row}>
            <AppText muted style={styles.text}>
              {value.label}
            </AppText>
            <AppText weight="medium" style={styles.text}>
              {value.text}
            </AppText>
          </WrapRow>
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', rowGap: SPACING.xxs, paddingVertical: SPACING.md },
  text: { maxWidth: '100%' },
});
