import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACING } from '@/constants/layout';
import { usePalette } from '@/hooks/use-palette';
import type { IconName } from './AppIcon';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { WrapRow } from './WrapRow';

export interface ListRowProps {
  title: string;
  subtitle?: string | null;
  /** Shown opposite the title, or below it when both do not fit. */
  valueText?: string;
  icon?: IconName;
  destructive?: boolean;
  /** Shown at the end of the row. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  valueText,
  icon,
  destructive,
  children,
}: ListRowProps): ReactNode {
  const palette = usePalette();
  return (
    <View style={styles.row}>
      {icon && <IconTile icon={icon} destructive={destructive} />}
      <View style={styles.text}>
        <WrapRow style={styles.titleRow}>
          <AppText
            weight="medium"
            color={destructive ? palette.error : undefined}
            style={styles.title}>
            {title}
          </AppText>
          {valueText ? (
            <AppText variant="secondary" muted>
              {valueText}
            </AppText>
          ) : null}
        </WrapRow>
        {subtitle ? (
          <AppText variant="secondary" muted>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZE.listRow,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
  titleRow: { justifyContent: 'space-between', rowGap: 0 },
  title: { maxWidth: '100%' },
});
