import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { StandalonePage } from '@/components/page/StandalonePage';
import { LoadErrorView } from '@/components/ui/LoadErrorView';
import { FONT_ASSETS } from '@/constants/typography';
import { useServices } from '@/hooks/use-services';
import { messages } from '@/i18n/messages';
import { loadStoredState, type StartupErrorCode } from '@/services/startup-service';
import type { Result } from '@dockleaf/core/result';

interface StartupBoundaryProps {
  children: ReactNode;
}

/** Keeps the splash screen until the fonts and the stored state have loaded. */
export function StartupBoundary({ children }: StartupBoundaryProps): ReactNode {
  const context = useServices();
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  const [result, setResult] = useState<Result<void, StartupErrorCode> | null>(null);
  // After a font error the app runs with the system font.
  const isSettled = result !== null && (areFontsLoaded || fontError !== null);

  const loadState = useCallback(() => {
    void loadStoredState(context).then(setResult);
  }, [context]);

  useEffect(loadState, [loadState]);

  useEffect(() => {
    if (isSettled) hideSplashScreen();
  }, [isSettled]);

  if (!isSettled) return null;
  if (result.ok) return children;
  return (
    <StandalonePage>
      <LoadErrorView {...messages.common.startupErrors[result.code]} onRetry={loadState} />
    </StandalonePage>
  );
}
