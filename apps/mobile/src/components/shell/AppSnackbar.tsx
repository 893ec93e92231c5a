import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useStore } from 'zustand';
import { RADIUS, SIZE, SPACING } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useServices } from '@/hooks/use-services';
import { messages } from '@/i18n/messages';

export function AppSnackbar(): ReactNode {
  const store = useServices().stores.snackbar;
  const { message } = useStore(store);
  useAnnouncement(message);

  function clearMessage(): void {
    store.setState({ message: null });
  }

  if (message === null) return null;
  return (
    <Snackbar
      key={message}
      visible
      icon="close"
      iconAccessibilityLabel={messages.common.dismiss}
      onIconPress={clearMessage}
      onDismiss={clearMessage}
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}>
      {message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  // Clears a pinned footer and the tab bar.
  wrapper: {
    alignSelf: 'center',
    maxWidth: SIZE.maxContentWidth,
    bottom: SIZE.primaryButton + SPACING.lg,
  },
  snackbar: { margin: SPACING.lg, borderRadius: RADIUS.control },
});
