import type { ReactNode } from 'react';
import { View } from 'react-native';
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

export function SubscriptionCard(): ReactNode {
  const styles = useStyles();
  const { timeZone } = useDeviceLocale();
  const { title, detail } = describeSubscription(useSubscriptionStatus(), timeZone);
  return (
    <WrapRow style={styles.card}>
      <View style={styles.summary}>
        <View>
          <Logo size={LOGO_SIZE} />
        </View>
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
  text: { flexShrink: 1 },
}));
