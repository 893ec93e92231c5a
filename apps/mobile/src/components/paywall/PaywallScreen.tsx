import { useIsFocused } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { navigateBack } from '@/components/page/navigate-back';
import { PageHeader } from '@/components/page/PageHeader';
import { ScrollPage } from '@/components/page/ScrollPage';
import { AppText } from '@/components/ui/AppText';
import { Logo } from '@/components/ui/Logo';
import { SIZE, SPACING } from '@/constants/layout';
import { useIsEntitled } from '@/hooks/use-entitlement';
import { usePalette } from '@/hooks/use-palette';
import { usePaywall } from '@/hooks/use-paywall';
import { useIsWindowShort } from '@/hooks/use-short-window';
import { messages } from '@/i18n/messages';
import { BenefitList, type Benefit } from './BenefitList';
import { PackagePicker } from './PackagePicker';
import { PaywallFooter } from './PaywallFooter';

const LOGO_SIZE = 56;
const TITLE_MAX_WIDTH = 288;

const BENEFITS: Benefit[] = [
  { icon: 'create-outline', text: messages.paywall.benefits.log },
  { icon: 'stats-chart-outline', text: messages.paywall.benefits.insights },
  { icon: 'document-text-outline', text: messages.paywall.benefits.export },
  { icon: 'notifications-outline', text: messages.paywall.benefits.reminders },
];

export function PaywallScreen(): ReactNode {
  const palette = usePalette();
  const paywall = usePaywall();
  const isEntitled = useIsEntitled();
  const isFocused = useIsFocused();
  const isWindowShort = useIsWindowShort();

  // Closing on the entitlement also covers a purchase that succeeds after its timeout.
  useEffect(() => {
    if (isEntitled && isFocused) navigateBack();
  }, [isEntitled, isFocused]);

  const header = (
    <PageHeader exitAction="close">
      <View style={styles.logo}>
        <Logo size={LOGO_SIZE} />
      </View>
    </PageHeader>
  );
  // In a short window, a pinned footer would offer Subscribe while it hides the prices.
  const footer = <PaywallFooter paywall={paywall} />;
  return (
    <ScrollPage header={header} footer={!isWindowShort && footer}>
      <AppText role="heading" variant="tabTitle" centered style={styles.title}>
        {messages.paywall.title}
      </AppText>
      <AppText variant="secondary" weight="medium" color={palette.error} centered>
        {messages.paywall.emergency}
      </AppText>
      {!isWindowShort && <BenefitList benefits={BENEFITS} />}
      <PackagePicker paywall={paywall} />
      {isWindowShort && (
        <>
          {footer}
          <BenefitList benefits={BENEFITS} />
        </>
      )}
      <AppText variant="secondary" muted centered>
        {messages.paywall.readableAfterLapse}
      </AppText>
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  // The margin equals the close button and its gap, which centers the logo on the screen.
  logo: { flex: 1, alignItems: 'center', marginRight: SIZE.touchTarget + SPACING.sm },
  title: { alignSelf: 'center', maxWidth: TITLE_MAX_WIDTH },
});
