import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { PageHeader } from '@/components/page/PageHeader';
import { ScrollPage } from '@/components/page/ScrollPage';
import { useIsEntitled } from '@/hooks/use-entitlement';
import { LockedView, type LockedViewProps } from './LockedView';

interface SubscriptionBoundaryProps {
  pageTitle: string;
  lockedView: LockedViewProps;
  children: ReactNode;
}

/**
 * Opens the Paywall when a deep link or a notification brings a free user to a gated route. Once
 * shown, `children` stay mounted through a lapse, so that an open form is not lost.
 */
export function SubscriptionBoundary({
  pageTitle,
  lockedView,
  children,
}: SubscriptionBoundaryProps): ReactNode {
  const isEntitled = useIsEntitled();
  const [isUnlocked, setIsUnlocked] = useState(isEntitled);
  if (isEntitled && !isUnlocked) setIsUnlocked(true);

  useEffect(() => {
    if (!isUnlocked) router.navigate('/paywall');
  }, [isUnlocked]);

  if (isUnlocked) return children;
  return (
    <ScrollPage header={<PageHeader title={pageTitle} />}>
      <LockedView {...lockedView} />
    </ScrollPage>
  );
}
