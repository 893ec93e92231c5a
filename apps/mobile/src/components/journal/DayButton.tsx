import type { ReactNode } from 'react';
import { formatDayLabel } from '@/components/reaction/day-label';
import { SeverityMarker } from '@/components/reaction/SeverityMarker';
import { AppText } from '@/components/ui/AppText';
import { useControlStyles } from '@/components/ui/control-styles';
import { Touchable } from '@/components/ui/Touchable';
import { BORDER_WIDTH, SINGLE_LINE_MAX_FONT_SCALE, SPACING } from '@/constants/layout';
import { createStyleHook, usePalette } from '@/hooks/use-palette';
import { messages } from '@/i18n/messages';
import type { Severity } from '@dockleaf/core/reaction/reaction';
import type { CalendarDate } from '@dockleaf/core/time/calendar-date';
import { formatCalendarDate } from '@dockleaf/core/time/time-format';

interface DayButtonProps {
  date: CalendarDate;
  isToday: boolean;
  worstSeverity: Severity | null;
  selected: boolean;
  onPress: () => void;
}

export function DayButton({
  date,
  isToday,
  worstSeverity,
  selected,
  onPress,
}: DayButtonProps): ReactNode {
  const palette = usePalette();
  const styles = useStyles();
  const controlStyles = useControlStyles();

  return (
    <Touchable
      aria-label={formatDayLabel({ date, worstSeverity })}
      accessibilityState={{ selected }}
      hitSlop={SPACING.xxs}
      onPress={onPress}
      style={[
        controlStyles.outlined,
        styles.day,
        isToday && styles.today,
        selected && [controlStyles.tinted, styles.selectedDay],
      ]}>
      <AppText
        variant="caption"
        color={isToday ? palette.primary : palette.onSurfaceVariant}
        allowFontScaling={false}
        style={styles.weekday}>
        {isToday ? messages.journal.today : formatCalendarDate(date, 'weekday')}
      </AppText>
      <AppText variant="cardTitle" maxFontSizeMultiplier={SINGLE_LINE_MAX_FONT_SCALE}>
        {formatCalendarDate(date, 'day')}
      </AppText>
      <SeverityMarker severity={worstSeverity} />
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  day: { flex: 1, alignItems: 'center', gap: SPACING.xxs, paddingVertical: SPACING.sm },
  today: { borderColor: palette.primary },
  selectedDay: {
    outlineStyle: 'solid',
    outlineWidth: BORDER_WIDTH.regular,
    outlineColor: palette.primary,
  },
  // `Today` is as wide as the button on a 320-point screen and must not wrap.
  weekday: { marginHorizontal: -SPACING.xs },
}));
