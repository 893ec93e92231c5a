import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '@/hooks/use-palette';
import { useAcceptsPresses } from '@/hooks/use-press-guard';

interface PageProps {
  children: ReactNode;
}

/** The frame of every route. The content applies the bottom safe area inset. */
export function Page({ children }: PageProps): ReactNode {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const acceptsPresses = useAcceptsPresses();
  return (
    <View
      style={[
        styles.page,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
        !acceptsPresses && styles.inert,
      ]}>
      {children}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  page: { flex: 1, backgroundColor: palette.background },
  inert: { pointerEvents: 'box-only' },
}));
