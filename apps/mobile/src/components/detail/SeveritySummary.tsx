import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OngoingRow } from '@/components/reaction/OngoingRow';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { RADIUS, SINGLE_LINE_MAX_FONT_SCALE, SPACING } from '@/constants/layout';
import { useDeviceLocale } from '@/hooks/use-device-locale';
import { usePalette } from '@/hooks/use-palette';
import { messages } from '@/i18n/messages';
import { SEVERITIES, type Reaction } from '@dockleaf/core/reaction/reaction';
import { SEVERITY_LEVEL_LABELS } from '@dockleaf/core/reaction/reaction-labels';
import { formatMinutes, formatTimestamp } from '@dockleaf/core/time/time-format';

const SEGMENT_HEIGHT = 6;
const UNFILLED_SEGMENT_OPACITY = 0.25;

interface SeveritySummaryProps {
  reaction: Reaction;
}

export function SeveritySummary({ reaction }: SeveritySummaryProps): ReactNode {
  const { severity, startedAt, durationMin } = reaction;
  const { container, onContainer, fill } = usePalette().severity[severity];
  const timeParts = [formatTimestamp(startedAt, useDeviceLocale())];
  if (durationMin !== null)
    timeParts.push(messages.detail.formatDuration(formatMinutes(durationMin)));

  return (
    <>
      <View style={[styles.summary, { backgroundColor: container }]}>
        <View>
          <AppText variant="sectionLabel" color={onContainer}>
            {messages.detail.formatSeverity(severity)}
          </AppText>
          <AppText
            variant="tabTitle"
            color={onContainer}
            maxFontSizeMultiplier={SINGLE_LINE_MAX_FONT_SCALE}>
            {SEVERITY_LEVEL_LABELS[severity]}
          </AppText>
        </View>
        <View style={styles.meter}>
          {SEVERITIES.map((level) => {
            const opacity = level <= severity ? 1 : UNFILLED_SEGMENT_OPACITY;
            return (
              <View key={level} style={[styles.segment, { opacity, backgroundColor: fill }]} />
            );
          })}
        </View>
        <AppText variant="secondary" weight="medium" color={onContainer}>
          {timeParts.join(' · ')}
        </AppText>
      </View>
      {reaction.ongoing && (
        <Card style={styles.ongoingCard}>
          <OngoingRow reaction={reaction} />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.card },
  meter: { flexDirection: 'row', gap: SPACING.xs },
  segment: { flex: 1, height: SEGMENT_HEIGHT, borderRadius: RADIUS.full },
  ongoingCard: { paddingHorizontal: 0, paddingVertical: SPACING.xs },
});
