import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KindTag } from '@/components/reaction/KindTag';
import { AppText } from '@/components/ui/AppText';
import { WrapRow } from '@/components/ui/WrapRow';
import { SINGLE_LINE_MAX_FONT_SCALE, SPACING } from '@/constants/layout';
import { messages } from '@/i18n/messages';
import type { PairCount } from '@dockleaf/core/insights/kind-counts';
import { SYMPTOM_KIND_LABELS, TRIGGER_KIND_LABELS } from '@dockleaf/core/reaction/reaction-labels';
import { ExpandableList } from './ExpandableList';
import { InsightCard } from './InsightCard';
import { JournalLink } from './JournalLink';

const text = messages.insights.pairs;

interface PairCardProps {
  pairs: PairCount[];
  totalCount: number;
  onSelect: (pair: PairCount) => void;
}

export function PairCard({ pairs, totalCount, onSelect }: PairCardProps): ReactNode {
  if (pairs.length === 0) return null;

  function renderPair(pair: PairCount): ReactElement {
    const { triggerKind, symptomKind, count } = pair;
    const spokenLabel = text.formatSpokenPair(
      TRIGGER_KIND_LABELS[triggerKind],
      SYMPTOM_KIND_LABELS[symptomKind],
      count,
      totalCount,
    );
    return (
      <JournalLink
        key={`${triggerKind}-${symptomKind}`}
        spokenLabel={spokenLabel}
        onPress={() => onSelect(pair)}>
        <View style={styles.row}>
          <WrapRow style={styles.tags}>
            <KindTag kind={triggerKind} />
            <AppText variant="secondary" muted maxFontSizeMultiplier={SINGLE_LINE_MAX_FONT_SCALE}>
              {text.conjunction}
            </AppText>
            <KindTag kind={symptomKind} />
          </WrapRow>
          <AppText weight="semibold" maxFontSizeMultiplier={SINGLE_LINE_MAX_FONT_SCALE}>
            {count}
          </AppText>
        </View>
      </JournalLink>
    );
  }

  return (
    <InsightCard
      title={text.title}
      caption={text.formatCaption(totalCount)}
      footnote={text.footnote}>
      <ExpandableList items={pairs} itemName={text.itemName} renderItem={renderPair} />
    </InsightCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.sm },
  tags: { flex: 1, rowGap: SPACING.xs },
});
