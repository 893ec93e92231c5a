import type { ReactNode } from 'react';

export function AppLockBoundary({ children }: { children: ReactNode }): ReactNode {
  return children;
}
