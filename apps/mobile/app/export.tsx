import type { ReactNode } from 'react';

export default function ExportRoute(): ReactNode {
  return null;
}
