import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { TabHeader } from '@/components/page/TabHeader';
import { IconAction } from '@/components/ui/IconAction';
import { PopupMenu, type PopupMenuItem } from '@/components/ui/PopupMenu';
import { useDeviceLocale } from '@/hooks/use-device-locale';
import { useSubscriptionGate } from '@/hooks/use-subscription-gate';
import { messages } from '@/i18n/messages';
import { formatCalendarDate } from '@dockleaf/core/time/time-format';
import { SearchHeader } from './SearchHeader';

interface JournalHeaderProps {
  isSearchable: boolean;
}

export function JournalHeader({ isSearchable }: JournalHeaderProps): ReactNode {
  const { today } = useDeviceLocale();
  const requireSubscription = useSubscriptionGate();
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  if (isSearchOpen) return <SearchHeader onClose={() => setIsSearchOpen(false)} />;

  const exportItem: PopupMenuItem = {
    label: messages.journal.export,
    icon: 'share-outline',
    onPress: () => requireSubscription(() => router.navigate('/export')),
  };
  return (
    <TabHeader
      overline={formatCalendarDate(today, 'longWeekdayMonthDay')}
      title={messages.common.journalTab}>
      {isSearchable && (
        <IconAction
          icon="search-outline"
          label={messages.journal.search}
          onPress={() => setIsSearchOpen(true)}
        />
      )}
      <PopupMenu
        items={[exportItem]}
        renderAnchor={(openMenu) => (
          <IconAction icon="ellipsis-horizontal" label={messages.journal.menu} onPress={openMenu} />
        )}
      />
    </TabHeader>
  );
}
