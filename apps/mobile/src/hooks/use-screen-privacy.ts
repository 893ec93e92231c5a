import { useEffect } from 'react';
import { messages } from '@/i18n/messages';
import { useServices } from './use-services';
import { useSetting } from './use-settings';
import { useSnackbar } from './use-snackbar';

/** Hides the app's content in the app switcher while the lock is on. */
export function useScreenPrivacy(): void {
  const { screenPrivacy, logError } = useServices();
  const isLockEnabled = useSetting('appLockEnabled');
  const showSnackbar = useSnackbar();

  useEffect(() => {
    if (!isLockEnabled) return;
    screenPrivacy.enableProtection().catch((error: unknown) => {
      logError(error);
      showSnackbar(messages.appLock.screenPrivacyError);
    });
    return () => void screenPrivacy.disableProtection().catch(logError);
  }, [isLockEnabled, screenPrivacy, logError, showSnackbar]);
}
