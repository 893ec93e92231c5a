import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '@/hooks/use-palette';
import { PageCoverContext } from '@/hooks/use-portal-overlay';
import { useAcceptsPresses } from '@/hooks/use-press-guard';

interface PageProps {
  children: ReactNode;
}

/** The frame of every route. The content applies the bottom safe area inset. */
export function Page({ children }: PageProps): ReactNode {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const acceptsPresses = useAcceptsPresses();
  const [isCovered, setIsCovered] = useState(false);
  return (
    <View
      // Otherwise `aria-hidden` and `pointerEvents` toggle view flattening, which reattaches the
      // native children and takes focus from an input.
      collapsable={false}
      aria-hidden={isCovered}
      style={[
        styles.page,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
        !acceptsPresses && styles.inert,
      ]}>
      <PageCoverContext value={setIsCovered}>{children}</PageCoverContext>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  page: { flex: 1, backgroundColor: palette.background },
  inert: { pointerEvents: 'box-only' },
}));
