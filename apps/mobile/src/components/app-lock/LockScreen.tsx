import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { pageStyles } from '@/components/page/page-styles';
import { StandalonePage } from '@/components/page/StandalonePage';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { SPACING } from '@/constants/layout';
import { useIsWindowShort } from '@/hooks/use-short-window';
import { messages } from '@/i18n/messages';
import type { AuthenticationErrorCode } from '@/services/app-lock-service';
import { LockIllustration } from './LockIllustration';

const MAX_TEXT_WIDTH = 300;
/** Below this window height, the illustration would push an error out of view. */
const MIN_HEIGHT_FOR_ILLUSTRATION = 520;

interface LockScreenProps {
  errorCode: AuthenticationErrorCode | null;
  onUnlock: () => void;
}

export function LockScreen({ errorCode, onUnlock }: LockScreenProps): ReactNode {
  const isWindowShort = useIsWindowShort(MIN_HEIGHT_FOR_ILLUSTRATION);
  const errorMessage = errorCode && messages.appLock.errors[errorCode];
  return (
    <>
      <StandalonePage>
        <View style={styles.content}>
          {!isWindowShort && <LockIllustration />}
          <View style={styles.text}>
            <AppText role="heading" variant="tabTitle" centered>
              {messages.appLock.title}
            </AppText>
            {errorMessage ? (
              <Notice tone="error" message={errorMessage} />
            ) : (
              <AppText muted centered>
                {messages.appLock.message}
              </AppText>
            )}
          </View>
        </View>
        <AppText variant="secondary" muted centered>
          {messages.appLock.emergency}
        </AppText>
      </StandalonePage>
      <SafeAreaView edges={['bottom']} style={[pageStyles.column, styles.footer]}>
        <ActionButton label={messages.appLock.unlock} icon="lock-open-outline" onPress={onUnlock} />
      </SafeAreaView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl, paddingVertical: SPACING.lg },
  text: { alignSelf: 'center', width: '100%', maxWidth: MAX_TEXT_WIDTH, gap: SPACING.sm },
  footer: { paddingVertical: SPACING.md },
});
