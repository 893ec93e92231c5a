import { StyleSheet } from 'react-native';
import { SIZE, SPACING } from '@/constants/layout';

export const pageStyles = StyleSheet.create({
  /** The screen margins on a phone, and a centered readable width on a tablet. */
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZE.maxContentWidth,
    paddingHorizontal: SPACING.lg,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
});
