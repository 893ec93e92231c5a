import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Logo } from '@/components/ui/Logo';
import { WrapRow } from '@/components/ui/WrapRow';
import { RADIUS, SINGLE_LINE_MAX_FONT_SCALE, SPACING } from '@/constants/layout';
import { useDeviceLocale } from '@/hooks/use-device-locale';
import { createStyleHook } from '@/hooks/use-palette';
import { useSubscriptionStatus } from '@/hooks/use-subscription-status';
import { describeSubscription } from './subscription-text';
import { SubscriptionActions } from './SubscriptionActions';

const LOGO_SIZE = 40;
/** With less room than this at a font scale of 1, the actions wrap below the summary. */
const MIN_SUMMARY_WIDTH = 208;

export function SubscriptionCard(): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { timeZone } = useDeviceLocale();
  const { title, detail } = describeSubscription(useSubscriptionStatus(), timeZone);
  return (
    <WrapRow style={styles.card}>
      <View style={[styles.summary, { flexBasis: MIN_SUMMARY_WIDTH * fontScale }]}>
        <Logo size={LOGO_SIZE} />
        <View accessible style={styles.text}>
          <AppText variant="cardTitle" maxFontSizeMultiplier={SINGLE_LINE_MAX_FONT_SCALE}>
            {title}
          </AppText>
          <AppText variant="secondary" muted>
            {detail}
          </AppText>
        </View>
      </View>
      <SubscriptionActions />
    </WrapRow>
  );
}

const useStyles = createStyleHook((palette) => ({
  card: {
    justifyContent: 'flex-end',
    rowGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: palette.primaryContainer,
  },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    maxWidth: '100%',
    gap: SPACING.md,
  },
  text: { flex: 1 },
}));
