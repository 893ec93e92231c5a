import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SIZE, SPACING } from '@/constants/layout';
import { usePortalOverlay } from '@/hooks/use-portal-overlay';
import { AppText } from './AppText';
import { WrapRow } from './WrapRow';

interface AppDialogProps {
  title: string;
  onDismiss: () => void;
  buttons: ReactNode;
  maxWidth?: number;
  children: ReactNode;
}

/** Visible while it is mounted. It does not avoid the keyboard, so it must hold no text input. */
export function AppDialog({
  title,
  onDismiss,
  buttons,
  maxWidth = SIZE.maxDialogWidth,
  children,
}: AppDialogProps): ReactNode {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  // On iOS, a percentage would resolve against the outer view of Paper's `Surface`, which is only
  // as tall as the content, and would clip every dialog.
  const maxHeight = height - insets.top - insets.bottom - 2 * SPACING.xl;
  usePortalOverlay(onDismiss);

  return (
    <Portal>
      <Dialog visible onDismiss={onDismiss} style={[styles.dialog, { maxWidth, maxHeight }]}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <AppText role="heading" variant="screenTitle">
            {title}
          </AppText>
          {children}
        </ScrollView>
        <WrapRow style={styles.buttons}>{buttons}</WrapRow>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '90%',
    minWidth: SIZE.minDialogWidth,
    marginHorizontal: 0,
    borderRadius: RADIUS.dialog,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.xl, paddingBottom: SPACING.xxs },
  buttons: { justifyContent: 'flex-end', padding: SPACING.md },
});
