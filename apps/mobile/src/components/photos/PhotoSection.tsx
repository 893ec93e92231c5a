import type { ReactNode } from 'react';

export function PhotoSection(_props: { fileNames: string[] }): ReactNode {
  return null;
}
