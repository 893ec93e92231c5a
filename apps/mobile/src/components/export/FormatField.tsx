import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { useControlStyles } from '@/components/ui/control-styles';
import { RadioOption } from '@/components/ui/RadioOption';
import { Section } from '@/components/ui/Section';
import { BORDER_WIDTH, SPACING } from '@/constants/layout';
import { usePalette } from '@/hooks/use-palette';
import { messages } from '@/i18n/messages';
import type { ExportOptions } from '@dockleaf/core/export/export-options';
import { EXPORT_FORMATS } from '@dockleaf/core/settings/settings';
import { FORMAT_ICONS } from './format-icons';

export function FormatField(): ReactNode {
  const palette = usePalette();
  const controlStyles = useControlStyles();
  const { field } = useController<ExportOptions, 'format'>({ name: 'format' });
  return (
    <Section label={messages.export.format}>
      <View role="radiogroup" aria-label={messages.export.format} style={styles.grid}>
        {EXPORT_FORMATS.map((format) => {
          const { title, subtitle } = messages.export.formats[format];
          const isSelected = format === field.value;
          return (
            <View key={format} style={styles.cell}>
              <RadioOption
                label={`${title}, ${subtitle}`}
                checked={isSelected}
                onSelect={() => field.onChange(format)}
                style={[controlStyles.card, styles.option, isSelected && controlStyles.tinted]}>
                <View style={styles.titleRow}>
                  <AppIcon name={FORMAT_ICONS[format]} color={palette.primary} />
                  <AppText variant="cardTitle" style={styles.title}>
                    {title}
                  </AppText>
                  {isSelected && <AppIcon name="checkmark-circle" color={palette.primary} />}
                </View>
                <AppText variant="secondary" muted>
                  {subtitle}
                </AppText>
              </RadioOption>
            </View>
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  // Two cells share a row until large text makes one of them wider than half of it.
  cell: { flexGrow: 1, minWidth: '49.9%', padding: SPACING.xs },
  option: { gap: SPACING.xxs, padding: SPACING.md - BORDER_WIDTH.selected },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flexGrow: 1 },
});
