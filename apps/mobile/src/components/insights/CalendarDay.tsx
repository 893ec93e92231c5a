import type { ReactNode } from 'react';
import { formatDayLabel } from '@/components/reaction/day-label';
import { SeverityMarker } from '@/components/reaction/SeverityMarker';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import {
  BORDER_WIDTH,
  RADIUS,
  SINGLE_LINE_MAX_FONT_SCALE,
  SIZE,
  SPACING,
} from '@/constants/layout';
import { createStyleHook, usePalette } from '@/hooks/use-palette';
import type { DailySeverity } from '@dockleaf/core/journal/daily-severity';
import { formatCalendarDate } from '@dockleaf/core/time/time-format';

interface CalendarDayProps extends DailySeverity {
  isToday: boolean;
  isFuture: boolean;
  onPress: () => void;
}

export function CalendarDay({
  date,
  worstSeverity,
  isToday,
  isFuture,
  onPress,
}: CalendarDayProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const colors = worstSeverity && palette.severity[worstSeverity];

  return (
    <Touchable
      aria-label={formatDayLabel({ date, worstSeverity })}
      disabled={worstSeverity === null}
      hitSlop={SPACING.xxs}
      onPress={onPress}
      style={[
        styles.day,
        colors && { backgroundColor: colors.container },
        isToday && styles.today,
      ]}>
      <AppText
        variant="control"
        weight={colors || isToday ? 'semibold' : 'regular'}
        color={colors?.onContainer}
        muted={isFuture}
        maxFontSizeMultiplier={SINGLE_LINE_MAX_FONT_SCALE}>
        {formatCalendarDate(date, 'day')}
      </AppText>
      <SeverityMarker severity={worstSeverity} />
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    minHeight: SIZE.touchTarget - 2 * SPACING.xxs,
    borderRadius: RADIUS.control,
    backgroundColor: palette.surface,
  },
  today: {
    outlineStyle: 'solid',
    outlineWidth: BORDER_WIDTH.regular,
    outlineColor: palette.primary,
  },
}));
