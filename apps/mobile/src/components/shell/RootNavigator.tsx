import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useAppRefresh } from '@/hooks/use-app-refresh';
import { useFileCleanup } from '@/hooks/use-file-cleanup';
import { useNotificationNavigation } from '@/hooks/use-notification-navigation';
import { useReminderSync } from '@/hooks/use-reminder-sync';
import { useSetting } from '@/hooks/use-settings';

export function RootNavigator(): ReactNode {
  const isDisclaimerAccepted = useSetting('disclaimerAcceptedAt') !== null;
  useAppRefresh();
  useFileCleanup();
  useReminderSync();
  useNotificationNavigation();

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={!isDisclaimerAccepted}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
      <Stack.Protected guard={isDisclaimerAccepted}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="reaction/new" />
        <Stack.Screen name="reaction/[id]/index" />
        <Stack.Screen name="reaction/[id]/edit" />
        <Stack.Screen name="export" />
        <Stack.Screen name="settings" />
        <Stack.Screen name="paywall" />
        <Stack.Screen name="legal/terms" />
        <Stack.Screen name="legal/privacy" />
        <Stack.Screen name="+not-found" />
      </Stack.Protected>
    </Stack>
  );
}
