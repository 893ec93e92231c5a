import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { messages } from '@/i18n/messages';

const COLLAPSED_ITEM_COUNT = 5;

interface ExpandableListProps<Item> {
  items: Item[];
  /** The singular noun for the label of the button, as in `Show all 12 pairs`. */
  itemName: string;
  /** Must set the element's `key`. */
  renderItem: (item: Item) => ReactElement;
}

export function ExpandableList<Item>({
  items,
  itemName,
  renderItem,
}: ExpandableListProps<Item>): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const { showFewer, formatShowAll } = messages.insights;
  const visibleItems = isExpanded ? items : items.slice(0, COLLAPSED_ITEM_COUNT);
  return (
    <View>
      {visibleItems.map(renderItem)}
      {items.length > COLLAPSED_ITEM_COUNT && (
        <ActionButton
          compact
          variant="text"
          label={isExpanded ? showFewer : formatShowAll(items.length, itemName)}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}
