import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { Touchable } from '@/components/ui/Touchable';
import { SINGLE_LINE_MAX_FONT_SCALE, SIZE, SPACING } from '@/constants/layout';
import type { PaywallState } from '@/hooks/use-paywall';
import { messages } from '@/i18n/messages';

const LEGAL_DOCUMENTS = ['terms', 'privacy'] as const;

interface PaywallFooterProps {
  paywall: PaywallState;
}

export function PaywallFooter({ paywall }: PaywallFooterProps): ReactNode {
  const { selectedPackage, status, isPurchasing, isRestoring } = paywall;
  return (
    <>
      {status === 'purchase_pending' && (
        <Notice tone="warning" icon="time-outline" {...messages.paywall.pending} />
      )}
      {status !== 'purchase_pending' && status !== 'idle' && (
        <Notice tone="warning" message={messages.paywall.billingErrors[status]} />
      )}
      <ActionButton
        label={isPurchasing ? messages.paywall.purchasing : messages.paywall.subscribe}
        loading={isPurchasing}
        disabled={!selectedPackage || isRestoring}
        onPress={paywall.startPurchase}
      />
      {selectedPackage && (
        <AppText
          variant="caption"
          muted
          centered
          maxFontSizeMultiplier={SINGLE_LINE_MAX_FONT_SCALE}>
          {messages.paywall.formatRenewalTerms(selectedPackage)}
        </AppText>
      )}
      <View style={styles.links}>
        <ActionButton
          variant="text"
          compact
          label={messages.paywall.restore}
          loading={isRestoring}
          disabled={isPurchasing}
          onPress={paywall.startRestore}
        />
        {LEGAL_DOCUMENTS.map((name) => (
          <Touchable
            key={name}
            role="link"
            onPress={() => router.navigate(`/legal/${name}`)}
            style={styles.link}>
            <AppText
              variant="caption"
              muted
              maxFontSizeMultiplier={SINGLE_LINE_MAX_FONT_SCALE}
              style={styles.linkText}>
              {messages.legal[name].title}
            </AppText>
          </Touchable>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    marginVertical: -SPACING.sm,
  },
  link: { minHeight: SIZE.touchTarget, justifyContent: 'center', paddingHorizontal: SPACING.sm },
  linkText: { textDecorationLine: 'underline' },
});
