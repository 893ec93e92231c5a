import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldAnchor } from '@/components/form/FieldAnchor';
import { FieldError } from '@/components/form/FieldError';
import { FormSection } from '@/components/form/FormSection';
import { SeverityMarker } from '@/components/reaction/SeverityMarker';
import { AppText } from '@/components/ui/AppText';
import { useControlStyles } from '@/components/ui/control-styles';
import { RadioOption } from '@/components/ui/RadioOption';
import { BORDER_WIDTH, SINGLE_LINE_MAX_FONT_SCALE, SIZE, SPACING } from '@/constants/layout';
import { usePalette } from '@/hooks/use-palette';
import { useReactionField } from '@/hooks/use-reaction-form';
import { messages } from '@/i18n/messages';
import { SEVERITIES, type Severity } from '@dockleaf/core/reaction/reaction';
import { SEVERITY_LEVEL_LABELS } from '@dockleaf/core/reaction/reaction-labels';

const CAPTIONED_SEVERITIES: Severity[] = [1, 3, 5];

export function SeverityField(): ReactNode {
  const palette = usePalette();
  const controlStyles = useControlStyles();
  const { field, fieldState } = useReactionField('severity');

  function renderOption(severity: Severity): ReactNode {
    const { container, onContainer } = palette.severity[severity];
    const isSelected = severity === field.value;
    const selectedStyle = {
      borderWidth: BORDER_WIDTH.selected,
      borderColor: onContainer,
      backgroundColor: container,
    };
    return (
      <RadioOption
        key={severity}
        label={messages.editor.formatSeverityOption(severity, SEVERITY_LEVEL_LABELS[severity])}
        checked={isSelected}
        onSelect={() => field.onChange(severity)}
        style={[controlStyles.outlined, styles.option, isSelected && selectedStyle]}>
        <AppText variant="cardTitle" color={isSelected ? onContainer : undefined}>
          {severity}
        </AppText>
        <SeverityMarker severity={severity} />
      </RadioOption>
    );
  }

  return (
    <FieldAnchor field={field}>
      <FormSection title={messages.editor.severity}>
        <View role="radiogroup" aria-label={messages.editor.severity} style={styles.options}>
          {SEVERITIES.map(renderOption)}
        </View>
        <View aria-hidden style={styles.captions}>
          {CAPTIONED_SEVERITIES.map((severity) => (
            <AppText
              key={severity}
              variant="secondary"
              muted
              centered
              maxFontSizeMultiplier={SINGLE_LINE_MAX_FONT_SCALE}
              style={styles.caption}>
              {SEVERITY_LEVEL_LABELS[severity]}
            </AppText>
          ))}
        </View>
        {fieldState.invalid && (
          <FieldError message={messages.editor.fieldErrors.severity_required} />
        )}
      </FormSection>
    </FieldAnchor>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: SPACING.sm },
  option: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    minHeight: SIZE.primaryButton,
    paddingVertical: SPACING.xs,
  },
  captions: { flexDirection: 'row', justifyContent: 'space-between', marginTop: -SPACING.xs },
  caption: { minWidth: '18%' },
});
