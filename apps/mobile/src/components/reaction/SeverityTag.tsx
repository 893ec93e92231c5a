import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { RADIUS, SINGLE_LINE_MAX_FONT_SCALE, SPACING } from '@/constants/layout';
import { usePalette } from '@/hooks/use-palette';
import { SEVERITIES, type Severity } from '@dockleaf/core/reaction/reaction';
import { SEVERITY_LEVEL_LABELS } from '@dockleaf/core/reaction/reaction-labels';
import { tagStyles } from './tag-styles';

const BAR_WIDTH = 3;
const BAR_GAP = 1;
const UNFILLED_BAR_OPACITY = 0.25;

interface SeverityTagProps {
  severity: Severity;
}

export function SeverityTag({ severity }: SeverityTagProps): ReactNode {
  const { container, onContainer } = usePalette().severity[severity];
  return (
    <View style={[tagStyles.tag, { backgroundColor: container }]}>
      <View style={styles.bars}>
        {SEVERITIES.map((level) => {
          const height = (level + 1) * SPACING.xxs;
          const opacity = level <= severity ? 1 : UNFILLED_BAR_OPACITY;
          return (
            <View
              key={level}
              style={[styles.bar, { height, opacity, backgroundColor: onContainer }]}
            />
          );
        })}
      </View>
      <AppText
        variant="caption"
        weight="semibold"
        color={onContainer}
        maxFontSizeMultiplier={SINGLE_LINE_MAX_FONT_SCALE}>
        {SEVERITY_LEVEL_LABELS[severity]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: BAR_GAP },
  bar: { width: BAR_WIDTH, borderRadius: RADIUS.bar },
});
