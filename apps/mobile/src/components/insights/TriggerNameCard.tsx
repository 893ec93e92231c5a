import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SeverityTag } from '@/components/reaction/SeverityTag';
import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { WrapRow } from '@/components/ui/WrapRow';
import { SPACING } from '@/constants/layout';
import { messages } from '@/i18n/messages';
import type { TriggerNameCount } from '@dockleaf/core/insights/name-counts';
import {
  SEVERITY_LEVEL_LABELS,
  TRIGGER_KIND_LABELS,
} from '@dockleaf/core/reaction/reaction-labels';
import type { TriggerName } from '@dockleaf/core/reaction/trigger-names';
import { ExpandableList } from './ExpandableList';
import { InsightCard } from './InsightCard';
import { JournalLink } from './JournalLink';

const text = messages.insights.triggerNames;

interface TriggerNameCardProps {
  names: TriggerNameCount[];
  onSelect: (name: TriggerName) => void;
}

export function TriggerNameCard({ names, onSelect }: TriggerNameCardProps): ReactNode {
  if (names.length === 0) return null;

  function renderName({ count, worstSeverity, ...name }: TriggerNameCount): ReactElement {
    const spokenLabel = text.formatSpokenName(
      name.label,
      TRIGGER_KIND_LABELS[name.kind],
      count,
      SEVERITY_LEVEL_LABELS[worstSeverity],
    );
    return (
      <JournalLink
        key={`${name.kind}-${name.key}`}
        spokenLabel={spokenLabel}
        onPress={() => onSelect(name)}>
        <WrapRow style={styles.row}>
          <View style={styles.name}>
            <IconTile icon={name.kind} />
            <View style={styles.nameText}>
              <AppText weight="medium">{name.label}</AppText>
              <AppText variant="secondary" muted>
                {messages.common.formatReactionCount(count)}
              </AppText>
            </View>
          </View>
          <SeverityTag severity={worstSeverity} />
        </WrapRow>
      </JournalLink>
    );
  }

  return (
    <InsightCard title={text.title} caption={text.caption}>
      <ExpandableList items={names} itemName={text.itemName} renderItem={renderName} />
    </InsightCard>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end', rowGap: SPACING.xs, paddingVertical: SPACING.sm },
  name: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    gap: SPACING.md,
    maxWidth: '100%',
  },
  nameText: { flexShrink: 1 },
});
