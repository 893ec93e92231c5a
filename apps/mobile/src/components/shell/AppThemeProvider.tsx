import { ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';
import { AppIcon, type IconName } from '@/components/ui/AppIcon';
import { NAVIGATION_THEMES, PAPER_THEMES } from '@/constants/theme';
import { useColorSchemeName, usePalette } from '@/hooks/use-palette';
import { useIsMotionReduced } from '@/hooks/use-reduced-motion';

/** The Ionicons equivalents of the Material icons that Paper and the pickers request. */
const ICONS_BY_MATERIAL_NAME: Record<string, IconName> = {
  'chevron-left': 'chevron-back',
  'chevron-right': 'chevron-forward',
  'clock-outline': 'time-outline',
  'keyboard-outline': 'keypad-outline',
  'menu-down': 'chevron-down',
  'menu-up': 'chevron-up',
};

interface PaperIconProps {
  name: string;
  size: number;
  color?: string;
}

const PAPER_SETTINGS = { icon: (props: PaperIconProps) => <PaperIcon {...props} /> };

interface AppThemeProviderProps {
  children: ReactNode;
}

export function AppThemeProvider({ children }: AppThemeProviderProps): ReactNode {
  const colorScheme = useColorSchemeName();
  const animation = { scale: useIsMotionReduced() ? 0 : 1 };
  return (
    <PaperProvider theme={{ ...PAPER_THEMES[colorScheme], animation }} settings={PAPER_SETTINGS}>
      <ThemeProvider value={NAVIGATION_THEMES[colorScheme]}>
        <StatusBar style="auto" />
        {children}
      </ThemeProvider>
    </PaperProvider>
  );
}

function PaperIcon({ name, size, color }: PaperIconProps): ReactNode {
  const palette = usePalette();
  return (
    <AppIcon
      name={ICONS_BY_MATERIAL_NAME[name] ?? (name as IconName)}
      size={size}
      color={color ?? palette.onSurface}
    />
  );
}
