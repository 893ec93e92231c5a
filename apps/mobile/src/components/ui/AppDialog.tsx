import { useEffect, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { RADIUS, SIZE, SPACING } from '@/constants/layout';
import { usePageCover } from '@/hooks/use-page-cover';
import { AppText } from './AppText';
import { WrapRow } from './WrapRow';

interface AppDialogProps {
  title: string;
  onDismiss: () => void;
  buttons: ReactNode;
  children: ReactNode;
}

/** Visible while it is mounted. It does not avoid the keyboard, so it must hold no text input. */
export function AppDialog({ title, onDismiss, buttons, children }: AppDialogProps): ReactNode {
  useEffect(() => Keyboard.dismiss(), []);
  usePageCover();
  return (
    <Portal>
      <Dialog visible onDismiss={onDismiss} style={styles.dialog}>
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
    maxWidth: SIZE.maxDialogWidth,
    maxHeight: '90%',
    marginHorizontal: 0,
    borderRadius: RADIUS.dialog,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.xl, paddingBottom: SPACING.xxs },
  buttons: { justifyContent: 'flex-end', padding: SPACING.md },
});
