import Ionicons from '@expo/vector-icons/Ionicons';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ICON_SIZE, SIZE } from '@/constants/layout';
import { FONT_FAMILY, TEXT_STYLES } from '@/constants/typography';
import { usePalette } from '@/hooks/use-palette';
import { messages } from '@/i18n/messages';

const TABS = [
  { name: 'index', title: messages.common.journalTab, icon: 'book' },
  { name: 'insights', title: messages.common.insightsTab, icon: 'stats-chart' },
] as const;

export default function TabsLayout(): ReactNode {
  const palette = usePalette();
  const bottomInset = useSafeAreaInsets().bottom;
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: palette.onSurfaceVariant,
        tabBarLabelStyle: {
          ...TEXT_STYLES.caption,
          fontFamily: FONT_FAMILY.semibold,
          fontWeight: 'normal',
        },
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: SIZE.tabBar + bottomInset },
      }}>
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused, color }) => (
              <Ionicons
                aria-hidden
                name={focused ? icon : `${icon}-outline`}
                color={color}
                size={ICON_SIZE.lg}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
