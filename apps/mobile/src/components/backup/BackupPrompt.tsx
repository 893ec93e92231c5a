import type { ReactNode } from 'react';

export function BackupPrompt(): ReactNode {
  return null;
}
