import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppIcon, type IconName } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { WrapRow } from '@/components/ui/WrapRow';
import { RADIUS, SPACING } from '@/constants/layout';
import { createStyleHook, usePalette } from '@/hooks/use-palette';
import { messages } from '@/i18n/messages';
import { formatShare } from '@dockleaf/core/insights/insight-format';
import { JournalLink } from './JournalLink';

const BAR_HEIGHT = 6;
/** Fits `100%`, so that the counts of a card line up. */
const SHARE_COLUMN_WIDTH = 34;

interface ShareRowProps {
  icon: IconName;
  label: string;
  /** Shown below the label. */
  detail?: string;
  count: number;
  totalCount: number;
  onPress?: () => void;
}

export function ShareRow({
  icon,
  label,
  detail,
  count,
  totalCount,
  onPress,
}: ShareRowProps): ReactNode {
  const palette = usePalette();
  const styles = useStyles();
  const share = formatShare(count, totalCount);
  const spokenLabel = [label, detail, messages.insights.formatFraction(count, totalCount), share]
    .filter(Boolean)
    .join(', ');

  const content = (
    <View style={styles.row}>
      <AppIcon name={icon} color={palette.primary} />
      <View style={styles.body}>
        <WrapRow style={styles.text}>
          <AppText weight="medium" style={styles.label}>
            {label}
          </AppText>
          <View style={styles.figures}>
            <AppText weight="semibold">{count}</AppText>
            <AppText variant="secondary" muted style={styles.share}>
              {share}
            </AppText>
          </View>
        </WrapRow>
        {detail ? (
          <AppText variant="secondary" muted>
            {detail}
          </AppText>
        ) : null}
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${(count * 100) / totalCount}%` }]} />
        </View>
      </View>
    </View>
  );

  return onPress ? (
    <JournalLink spokenLabel={spokenLabel} onPress={onPress}>
      {content}
    </JournalLink>
  ) : (
    <View accessible role="group" aria-label={spokenLabel}>
      {content}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  body: { flex: 1 },
  text: { rowGap: 0 },
  label: { maxWidth: '100%' },
  figures: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginLeft: 'auto' },
  share: { minWidth: SHARE_COLUMN_WIDTH, textAlign: 'right' },
  track: {
    marginTop: SPACING.xs,
    overflow: 'hidden',
    borderRadius: RADIUS.full,
    backgroundColor: palette.surfaceVariant,
  },
  bar: { height: BAR_HEIGHT, borderRadius: RADIUS.full, backgroundColor: palette.primary },
}));
