import { useEffect, type ReactNode } from 'react';
import { BackHandler, Keyboard, Modal, Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { createStyleHook } from '@/hooks/use-palette';
import { PRODUCT_NAME } from '@dockleaf/core/brand/brand';

interface LockOverlayProps {
  children: ReactNode;
}

/** An opaque layer above the whole app, including native modals such as the date picker. */
export function LockOverlay({ children }: LockOverlayProps): ReactNode {
  const styles = useStyles();

  useEffect(() => {
    Keyboard.dismiss();
    // A deep link can open a screen underneath whose input takes focus.
    const subscription = Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, []);

  const content = <SafeAreaProvider style={styles.overlay}>{children}</SafeAreaProvider>;
  // iOS cannot present a `Modal` while the date picker or a system sheet is presented.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal transparent aria-label={PRODUCT_NAME} onRequestClose={() => BackHandler.exitApp()}>
      {content}
    </Modal>
  );
}

const useStyles = createStyleHook((palette) => ({
  overlay: { backgroundColor: palette.background },
}));
