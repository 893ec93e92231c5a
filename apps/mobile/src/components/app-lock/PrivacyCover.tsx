import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Logo } from '@/components/ui/Logo';

const LOGO_SIZE = 112;

/** Looks like the splash screen. The iOS app switcher shows it in place of the content. */
export function PrivacyCover(): ReactNode {
  return (
    <View style={styles.cover}>
      <Logo size={LOGO_SIZE} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
