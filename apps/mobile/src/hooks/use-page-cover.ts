import { createContext, use, useEffect } from 'react';

/** Tells the enclosing `Page` whether an overlay covers it. */
export const PageCoverContext = createContext<((isCovered: boolean) => void) | null>(null);

/**
 * Hides the enclosing `Page` from screen readers while the caller is mounted. Paper's `Portal`
 * leaves the content behind an overlay reachable.
 */
export function usePageCover(): void {
  const setIsCovered = use(PageCoverContext);
  useEffect(() => {
    setIsCovered?.(true);
    return () => setIsCovered?.(false);
  }, [setIsCovered]);
}
