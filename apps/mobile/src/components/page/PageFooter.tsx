import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BORDER_WIDTH, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/hooks/use-palette';
import { pageStyles } from './page-styles';

interface PageFooterProps {
  onHeightChange: (height: number) => void;
  children: ReactNode;
}

export function PageFooter({ onHeightChange, children }: PageFooterProps): ReactNode {
  const styles = useStyles();
  const bottomInset = useSafeAreaInsets().bottom;
  return (
    <KeyboardStickyView
      offset={{ opened: bottomInset }}
      style={[styles.footer, { paddingBottom: bottomInset }]}>
      <View
        onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
        style={[pageStyles.column, styles.content]}>
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createStyleHook((palette) => ({
  footer: {
    borderTopWidth: BORDER_WIDTH.regular,
    borderColor: palette.outlineVariant,
    backgroundColor: palette.background,
  },
  content: { gap: SPACING.sm, paddingVertical: SPACING.md },
}));
