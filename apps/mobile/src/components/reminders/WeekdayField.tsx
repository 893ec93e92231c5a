import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FieldAnchor } from '@/components/form/FieldAnchor';
import { FieldError } from '@/components/form/FieldError';
import { FormSection } from '@/components/form/FormSection';
import { AppText } from '@/components/ui/AppText';
import { useControlStyles } from '@/components/ui/control-styles';
import { Touchable } from '@/components/ui/Touchable';
import { SINGLE_LINE_MAX_FONT_SCALE, SIZE, SPACING } from '@/constants/layout';
import { useDeviceLocale } from '@/hooks/use-device-locale';
import { usePalette } from '@/hooks/use-palette';
import { useServices } from '@/hooks/use-services';
import { messages } from '@/i18n/messages';
import type { ReminderFormValues } from '@dockleaf/core/reminder/reminder-schema';
import { toggleSelection } from '@dockleaf/core/selection';
import {
  listWeekdaysFrom,
  WEEKDAY_NAMES,
  WEEKDAYS,
  type Weekday,
} from '@dockleaf/core/time/weekday';
import { formatWeekdays } from './reminder-format';

export function WeekdayField(): ReactNode {
  const palette = usePalette();
  const controlStyles = useControlStyles();
  const { haptics } = useServices();
  const { firstWeekday } = useDeviceLocale();
  const { field, fieldState } = useController<ReminderFormValues, 'weekdays'>({ name: 'weekdays' });

  function toggleWeekday(weekday: Weekday): void {
    haptics.signalSelection();
    field.onChange(toggleSelection(WEEKDAYS, field.value, weekday));
  }

  function renderChip(weekday: Weekday): ReactNode {
    const isSelected = field.value.includes(weekday);
    return (
      <Touchable
        key={weekday}
        role="checkbox"
        aria-label={WEEKDAY_NAMES[weekday]}
        aria-checked={isSelected}
        hitSlop={SPACING.xxs}
        onPress={() => toggleWeekday(weekday)}
        style={[controlStyles.outlined, styles.chip, isSelected && controlStyles.selected]}>
        <AppText
          weight={isSelected ? 'semibold' : 'regular'}
          color={isSelected ? palette.onPrimaryContainer : palette.onSurfaceVariant}
          maxFontSizeMultiplier={SINGLE_LINE_MAX_FONT_SCALE}>
          {messages.common.formatWeekdayInitial(weekday)}
        </AppText>
      </Touchable>
    );
  }

  return (
    <FieldAnchor field={field}>
      <FormSection title={messages.reminders.weekdays}>
        <View style={styles.chips}>{listWeekdaysFrom(firstWeekday).map(renderChip)}</View>
        {fieldState.invalid ? (
          <FieldError message={messages.reminders.fieldErrors.weekdays_required} />
        ) : (
          <AppText variant="secondary" muted>
            {formatWeekdays(field.value, firstWeekday)}
          </AppText>
        )}
      </FormSection>
    </FieldAnchor>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', gap: SPACING.xs },
  chip: {
    flexGrow: 1,
    flexBasis: SIZE.compactControl,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: SIZE.textInput,
  },
});
