import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { StandalonePage } from '@/components/page/StandalonePage';
import { LoadErrorView } from '@/components/ui/LoadErrorView';
import { messages } from '@/i18n/messages';
import { AppThemeProvider } from './AppThemeProvider';

/** Replaces the root layout after a render error, so it needs its own theme provider. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <AppThemeProvider>
      <StandalonePage>
        <LoadErrorView {...messages.common.crash} onRetry={() => void retry()} />
      </StandalonePage>
    </AppThemeProvider>
  );
}
