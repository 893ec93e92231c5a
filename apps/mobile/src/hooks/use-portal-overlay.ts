import { createContext, use, useEffect } from 'react';
import { Keyboard } from 'react-native';
import { useBlurListener } from './use-blur-listener';

/** Tells the enclosing `Page` whether an overlay covers it. */
export const PageCoverContext = createContext<((isCovered: boolean) => void) | null>(null);

/**
 * Adds what Paper's `Portal` lacks: it dismisses the keyboard, hides the enclosing `Page` from
 * screen readers while the caller is mounted, and calls `onDismiss` when the screen loses focus.
 */
export function usePortalOverlay(onDismiss: () => void): void {
  const setIsCovered = use(PageCoverContext);
  if (!setIsCovered) throw new Error('usePortalOverlay was called outside Page');
  useBlurListener(onDismiss);

  useEffect(() => {
    Keyboard.dismiss();
    setIsCovered(true);
    return () => setIsCovered(false);
  }, [setIsCovered]);
}
