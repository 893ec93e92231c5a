import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACING } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/use-announcement';
import { createStyleHook } from '@/hooks/use-palette';
import { AppText } from './AppText';

interface ProgressMeterProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressMeter({ label, fraction }: ProgressMeterProps): ReactNode {
  const styles = useStyles();
  const percentage = Math.round(fraction * 100);
  useAnnouncement(label);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.meter}>
      <View style={styles.labelRow}>
        <AppText weight="medium" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="secondary" muted>
          {percentage}%
        </AppText>
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percentage}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  meter: { gap: SPACING.sm },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
  track: { borderRadius: RADIUS.full, backgroundColor: palette.outlineVariant },
  fill: { height: SPACING.sm, borderRadius: RADIUS.full, backgroundColor: palette.primary },
}));
