import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useAppLock } from '@/hooks/use-app-lock';
import { createStyleHook } from '@/hooks/use-palette';
import { useScreenPrivacy } from '@/hooks/use-screen-privacy';
import { LockOverlay } from './LockOverlay';
import { LockScreen } from './LockScreen';
import { PrivacyCover } from './PrivacyCover';

interface AppLockBoundaryProps {
  /** Mounted only while unlocked, so that its message is neither spoken nor timed out earlier. */
  snackbar: ReactNode;
  children: ReactNode;
}

/** `children` stay mounted while hidden, so forms keep their state and links reach their route. */
export function AppLockBoundary({ snackbar, children }: AppLockBoundaryProps): ReactNode {
  const styles = useStyles();
  const { status, errorCode, requestUnlock } = useAppLock();
  const isContentHidden = status !== 'unlocked';
  useScreenPrivacy();

  return (
    <View style={styles.container}>
      <View
        // Otherwise hiding the view unflattens it, which reparents the native navigator.
        collapsable={false}
        aria-hidden={isContentHidden}
        style={[styles.container, isContentHidden && styles.hidden]}>
        {/* Dialogs and menus render in the nearest host, so this one hides them too. */}
        <Portal.Host>
          {children}
          {!isContentHidden && snackbar}
        </Portal.Host>
      </View>
      {isContentHidden && (
        <LockOverlay>
          {status === 'locked' ? (
            <LockScreen errorCode={errorCode} onUnlock={requestUnlock} />
          ) : (
            <PrivacyCover />
          )}
        </LockOverlay>
      )}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  container: { flex: 1, backgroundColor: palette.background },
  hidden: { opacity: 0, pointerEvents: 'none' },
}));
