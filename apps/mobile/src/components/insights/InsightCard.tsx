import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { WrapRow } from '@/components/ui/WrapRow';
import { SPACING } from '@/constants/layout';

interface InsightCardProps {
  title: string;
  /** Shown beside the title. */
  caption?: string;
  footnote?: string;
  children: ReactNode;
}

export function InsightCard({ title, caption, footnote, children }: InsightCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <WrapRow style={styles.header}>
        <AppText role="heading" variant="cardTitle">
          {title}
        </AppText>
        {caption ? (
          <AppText variant="secondary" muted>
            {caption}
          </AppText>
        ) : null}
      </WrapRow>
      {children}
      {footnote ? (
        <AppText variant="secondary" muted>
          {footnote}
        </AppText>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  header: { justifyContent: 'space-between', rowGap: 0 },
});
