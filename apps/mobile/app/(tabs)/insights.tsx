import type { ReactNode } from 'react';

export default function InsightsRoute(): ReactNode {
  return null;
}
