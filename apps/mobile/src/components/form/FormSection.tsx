import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { WrapRow } from '@/components/ui/WrapRow';
import { SPACING } from '@/constants/layout';

interface FormSectionProps {
  title: string;
  /** Shown at the end of the title row. */
  accessory?: ReactNode;
  children: ReactNode;
}

export function FormSection({ title, accessory, children }: FormSectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <WrapRow style={styles.titleRow}>
        <AppText role="heading" variant="cardTitle">
          {title}
        </AppText>
        {accessory}
      </WrapRow>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, paddingTop: SPACING.sm },
  titleRow: { justifyContent: 'space-between' },
});
