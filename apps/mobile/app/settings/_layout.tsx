import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

/** Puts Settings behind any of its screens that a deep link opens. */
export const unstable_settings = { anchor: 'index' };

export default function SettingsLayout(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}
