import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { KindTag } from '@/components/reaction/KindTag';
import { OngoingRow } from '@/components/reaction/OngoingRow';
import { SeverityTag } from '@/components/reaction/SeverityTag';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import { WrapRow } from '@/components/ui/WrapRow';
import { SPACING } from '@/constants/layout';
import { useDeviceLocale } from '@/hooks/use-device-locale';
import type { Reaction } from '@dockleaf/core/reaction/reaction';
import {
  getReactionTitle,
  SEVERITY_LEVEL_LABELS,
  SYMPTOM_KIND_LABELS,
  TRIGGER_KIND_LABELS,
} from '@dockleaf/core/reaction/reaction-labels';
import { formatMinutes, formatRelativeTimestamp } from '@dockleaf/core/time/time-format';

/** When less width than this remains for the title, the severity tag moves to the next line. */
const MIN_TITLE_WIDTH = 88;

interface ReactionCardProps {
  reaction: Reaction;
}

export const ReactionCard = memo(function ReactionCard({ reaction }: ReactionCardProps): ReactNode {
  const { id, startedAt, severity, durationMin, triggers, symptoms } = reaction;
  const title = getReactionTitle(reaction);
  const startText = formatRelativeTimestamp(startedAt, useDeviceLocale());
  const timeText =
    durationMin === null ? startText : `${startText} · ${formatMinutes(durationMin)}`;
  const kinds = [...triggers.map(({ kind }) => kind), ...symptoms];
  const spokenParts = new Set([
    title,
    timeText,
    SEVERITY_LEVEL_LABELS[severity],
    ...triggers.map(({ kind }) => TRIGGER_KIND_LABELS[kind]),
    ...symptoms.map((kind) => SYMPTOM_KIND_LABELS[kind]),
  ]);

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={[...spokenParts].join(', ')}
        onPress={() => router.navigate(`/reaction/${id}`)}
        style={styles.summary}>
        <View>
          <WrapRow>
            <AppText variant="cardTitle" numberOfLines={2} style={styles.title}>
              {title}
            </AppText>
            <SeverityTag severity={severity} />
          </WrapRow>
          <AppText variant="secondary" muted>
            {timeText}
          </AppText>
        </View>
        {kinds.length > 0 && (
          <WrapRow>
            {kinds.map((kind) => (
              <KindTag key={kind} kind={kind} />
            ))}
          </WrapRow>
        )}
      </Touchable>
      {reaction.ongoing && (
        <>
          <Divider bold horizontalInset />
          <OngoingRow reaction={reaction} />
        </>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, marginBottom: SPACING.md },
  summary: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md + SPACING.xxs,
  },
  title: { flexGrow: 1, flexBasis: MIN_TITLE_WIDTH, minWidth: MIN_TITLE_WIDTH },
});
