import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { WrapRow } from '@/components/ui/WrapRow';
import { RADIUS, SPACING } from '@/constants/layout';
import { useDeviceLocale } from '@/hooks/use-device-locale';
import { createStyleHook, usePalette } from '@/hooks/use-palette';
import { messages } from '@/i18n/messages';
import { formatAverageSeverity } from '@dockleaf/core/insights/insight-format';
import type { ReactionSummary } from '@dockleaf/core/insights/reaction-summary';
import { MAX_SEVERITY } from '@dockleaf/core/reaction/reaction';
import { formatMinutes } from '@dockleaf/core/time/time-format';

const text = messages.insights.summary;

interface SummaryProps {
  summary: ReactionSummary;
}

interface SummaryTileProps {
  label: string;
  value: string;
}

export function SummaryTiles({ summary }: SummaryProps): ReactNode {
  const { decimalSeparator } = useDeviceLocale();
  const { reactionCount, averageSeverity, medianDurationMin } = summary;
  return (
    <WrapRow>
      <SummaryTile label={text.reactionCount} value={String(reactionCount)} />
      {averageSeverity !== null && (
        <SummaryTile
          label={text.averageSeverity}
          value={formatAverageSeverity(averageSeverity, decimalSeparator)}
        />
      )}
      {medianDurationMin !== null && (
        <SummaryTile label={text.medianDuration} value={formatMinutes(medianDurationMin)} />
      )}
      <SeriousCountTile summary={summary} />
    </WrapRow>
  );
}

function SummaryTile({ label, value }: SummaryTileProps): ReactNode {
  const palette = usePalette();
  const styles = useStyles();
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.tile}>
      <AppText variant="screenTitle" color={palette.onPrimaryContainer}>
        {value}
      </AppText>
      <AppText variant="caption" muted>
        {label}
      </AppText>
    </View>
  );
}

function SeriousCountTile({ summary: { seriousCount, reactionCount } }: SummaryProps): ReactNode {
  const palette = usePalette();
  const styles = useStyles();
  const value = text.formatSeriousCount(seriousCount, reactionCount);
  const { container, onContainer } =
    seriousCount > 0
      ? palette.severity[MAX_SEVERITY]
      : { container: palette.surfaceVariant, onContainer: palette.onSurfaceVariant };
  return (
    <WrapRow
      accessible
      role="group"
      aria-label={`${value} ${text.serious}`}
      style={[styles.tile, styles.seriousTile, { backgroundColor: container }]}>
      <AppText variant="screenTitle" color={onContainer}>
        {value}
      </AppText>
      <AppText variant="secondary" color={onContainer} style={styles.seriousLabel}>
        {text.serious}
      </AppText>
    </WrapRow>
  );
}

const useStyles = createStyleHook((palette) => ({
  tile: {
    flexGrow: 1,
    minWidth: '27%',
    maxWidth: '100%',
    padding: SPACING.md,
    // Lets three tiles share a row at 320 points.
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: palette.primaryContainer,
  },
  seriousTile: { width: '100%', columnGap: SPACING.md, rowGap: 0, paddingRight: SPACING.md },
  seriousLabel: { flexGrow: 1, flexBasis: '55%' },
}));
