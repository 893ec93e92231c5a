import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { RADIUS, SINGLE_LINE_MAX_FONT_SCALE, SPACING } from '@/constants/layout';
import { useDeviceLocale } from '@/hooks/use-device-locale';
import { createStyleHook, usePalette } from '@/hooks/use-palette';
import { messages } from '@/i18n/messages';
import { listWeekdaysFrom, type Weekday } from '@dockleaf/core/time/weekday';

const DAY_SIZE = 30;

interface WeekdayStripProps {
  weekdays: Weekday[];
}

/** Decorative: the enclosing control speaks the weekdays. */
export function WeekdayStrip({ weekdays }: WeekdayStripProps): ReactNode {
  const palette = usePalette();
  const styles = useStyles();
  const { firstWeekday } = useDeviceLocale();

  function renderDay(weekday: Weekday): ReactNode {
    const isSelected = weekdays.includes(weekday);
    return (
      <View key={weekday} style={[styles.day, isSelected && styles.selectedDay]}>
        <AppText
          variant="secondary"
          weight={isSelected ? 'semibold' : 'regular'}
          color={isSelected ? palette.onPrimaryContainer : palette.onSurfaceVariant}
          maxFontSizeMultiplier={SINGLE_LINE_MAX_FONT_SCALE}>
          {messages.common.formatWeekdayInitial(weekday)}
        </AppText>
      </View>
    );
  }

  return (
    <View aria-hidden style={styles.strip}>
      {listWeekdaysFrom(firstWeekday).map(renderDay)}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  strip: { flexDirection: 'row', gap: SPACING.xs },
  day: {
    width: DAY_SIZE,
    height: DAY_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tag,
  },
  selectedDay: { backgroundColor: palette.primaryContainer },
}));
