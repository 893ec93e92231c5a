import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '@/constants/layout';

export const tagStyles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.tag,
  },
});
