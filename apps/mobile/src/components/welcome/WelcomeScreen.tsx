import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { DisclaimerCard } from '@/components/legal/DisclaimerCard';
import { ScrollPage } from '@/components/page/ScrollPage';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Illustration } from '@/components/ui/Illustration';
import { ListRow } from '@/components/ui/ListRow';
import { Logo } from '@/components/ui/Logo';
import { SPACING } from '@/constants/layout';
import { useServiceAction } from '@/hooks/use-service-action';
import { useIsWindowShort } from '@/hooks/use-short-window';
import { messages } from '@/i18n/messages';
import { acceptDisclaimer } from '@/services/settings-service';
import { PRODUCT_NAME } from '@dockleaf/core/brand/brand';

const LOGO_SIZE = 80;

export function WelcomeScreen(): ReactNode {
  const acceptAction = useServiceAction(acceptDisclaimer, {
    errorMessages: messages.welcome.acceptErrors,
  });
  // In a short window, the feature list would push the disclaimer out of view.
  const showsFeatures = !useIsWindowShort();
  return (
    <ScrollPage
      footer={<ActionButton label={messages.welcome.accept} onPress={acceptAction.execute} />}>
      <View style={styles.content}>
        <Illustration badges={['pollen', 'medication', 'food', 'dander']}>
          <Logo size={LOGO_SIZE} />
        </Illustration>
        <View>
          <AppText role="heading" variant="tabTitle" centered>
            {PRODUCT_NAME}
          </AppText>
          <AppText muted centered>
            {messages.welcome.tagline}
          </AppText>
        </View>
        {showsFeatures && (
          <View style={styles.features}>
            <ListRow icon="flash-outline" {...messages.welcome.logFeature} />
            <Divider bold />
            <ListRow icon="document-text-outline" {...messages.welcome.reportFeature} />
            <Divider bold />
            <ListRow icon="lock-closed-outline" {...messages.welcome.privacyFeature} />
          </View>
        )}
        <DisclaimerCard />
      </View>
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg, paddingTop: SPACING.lg },
  features: { paddingHorizontal: SPACING.sm },
});
