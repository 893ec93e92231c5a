import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppIcon, type IconName } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { RADIUS, SPACING } from '@/constants/layout';
import { createStyleHook, usePalette } from '@/hooks/use-palette';

export interface Benefit {
  icon: IconName;
  text: string;
}

interface BenefitListProps {
  benefits: Benefit[];
}

export function BenefitList({ benefits }: BenefitListProps): ReactNode {
  const { onPrimaryContainer } = usePalette();
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {benefits.map(({ icon, text }) => (
        <View key={text} style={styles.row}>
          <AppIcon name={icon} color={onPrimaryContainer} />
          <AppText weight="medium" color={onPrimaryContainer} style={styles.text}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  list: {
    alignSelf: 'stretch',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: palette.primaryContainer,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
}));
