import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/hooks/use-palette';
import { messages } from '@/i18n/messages';

interface LoadingPlaceholderProps {
  /** The height of each card that is loading. */
  heights: readonly number[];
}

export function LoadingPlaceholder({ heights }: LoadingPlaceholderProps): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={messages.common.loading} style={styles.list}>
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  list: { gap: SPACING.md },
  block: { borderRadius: RADIUS.card, backgroundColor: palette.surfaceVariant },
}));
