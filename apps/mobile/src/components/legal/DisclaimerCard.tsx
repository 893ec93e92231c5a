import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/layout';
import { usePalette } from '@/hooks/use-palette';
import { messages } from '@/i18n/messages';

export function DisclaimerCard(): ReactNode {
  const palette = usePalette();
  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <AppIcon name="information-circle-outline" color={palette.primary} />
        <AppText role="heading" variant="cardTitle" style={styles.title}>
          {messages.welcome.disclaimerTitle}
        </AppText>
      </View>
      <AppText variant="control" weight="regular" muted>
        {messages.welcome.disclaimer}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
