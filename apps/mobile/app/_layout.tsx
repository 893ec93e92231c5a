import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { AppLockBoundary } from '@/components/app-lock/AppLockBoundary';
import { AppSnackbar } from '@/components/shell/AppSnackbar';
import { AppThemeProvider } from '@/components/shell/AppThemeProvider';
import { RootNavigator } from '@/components/shell/RootNavigator';
import { StartupBoundary } from '@/components/shell/StartupBoundary';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

/** Puts the tabs behind any screen that a deep link opens. */
export const unstable_settings = { anchor: '(tabs)' };

void preventAutoHideAsync();

export default function RootLayout(): ReactNode {
  return (
    <KeyboardProvider>
      <AppThemeProvider>
        <StartupBoundary>
          <AppLockBoundary snackbar={<AppSnackbar />}>
            <RootNavigator />
          </AppLockBoundary>
        </StartupBoundary>
      </AppThemeProvider>
    </KeyboardProvider>
  );
}
