import { useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Menu } from 'react-native-paper';
import { BORDER_WIDTH, RADIUS, SPACING } from '@/constants/layout';
import { TEXT_STYLES } from '@/constants/typography';
import { useBlurListener } from '@/hooks/use-blur-listener';
import { createStyleHook } from '@/hooks/use-palette';
import type { IconName } from './AppIcon';

export interface PopupMenuItem {
  label: string;
  onPress: () => void;
  icon?: IconName;
  selected?: boolean;
}

interface PopupMenuProps {
  items: PopupMenuItem[];
  renderAnchor: (openMenu: () => void) => ReactNode;
}

export function PopupMenu({ items, renderAnchor }: PopupMenuProps): ReactNode {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  // A new `onDismiss` function makes `Menu` drop its Android back handler.
  const closeMenu = useCallback(() => setIsOpen(false), []);
  useBlurListener(closeMenu);

  function selectItem(item: PopupMenuItem): void {
    closeMenu();
    item.onPress();
  }

  function renderItem(item: PopupMenuItem): ReactNode {
    return (
      <Menu.Item
        key={item.label}
        title={item.label}
        leadingIcon={item.icon}
        trailingIcon={item.selected ? 'checkmark' : undefined}
        accessibilityLabel={item.label}
        accessibilityState={{ selected: item.selected }}
        titleStyle={TEXT_STYLES.body}
        onPress={() => selectItem(item)}
      />
    );
  }

  // `Menu` is mounted only while open: in Paper 5.15, a hide animation that is still running closes
  // a menu that has just been opened.
  return (
    <View>
      {renderAnchor(() => setIsOpen(true))}
      {isOpen && (
        <View style={styles.anchorEdge}>
          <Menu
            visible
            onDismiss={closeMenu}
            anchor={<View style={styles.gap} />}
            anchorPosition="bottom"
            // Edge-to-edge Android already includes the status bar in the anchor's position.
            statusBarHeight={0}
            contentStyle={styles.menu}>
            <View role="menu">{items.map(renderItem)}</View>
          </Menu>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  anchorEdge: { position: 'absolute', top: '100%', width: '100%' },
  gap: { height: SPACING.xs },
  menu: {
    borderRadius: RADIUS.card,
    borderWidth: BORDER_WIDTH.regular,
    borderColor: palette.outlineVariant,
  },
}));
