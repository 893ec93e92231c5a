import type { ReactNode } from 'react';

export function PhotoField(): ReactNode {
  return null;
}
