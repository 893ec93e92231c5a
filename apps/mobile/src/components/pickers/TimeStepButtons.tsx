import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SINGLE_LINE_MAX_FONT_SCALE, SIZE, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/hooks/use-palette';
import { messages } from '@/i18n/messages';

interface TimeStepButtonsProps {
  onStep: (minutes: number) => void;
}

/** An alternative to the dial, which a screen reader cannot operate. */
export function TimeStepButtons({ onStep }: TimeStepButtonsProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {messages.common.timePicker.steps.map(({ minutes, text, spokenLabel }) => (
        <Touchable
          key={minutes}
          aria-label={spokenLabel}
          onPress={() => onStep(minutes)}
          style={styles.button}>
          <AppText
            variant="secondary"
            weight="medium"
            centered
            maxFontSizeMultiplier={SINGLE_LINE_MAX_FONT_SCALE}>
            {text}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  row: { flexDirection: 'row', gap: SPACING.xs },
  button: {
    flex: 1,
    justifyContent: 'center',
    minHeight: SIZE.touchTarget,
    borderRadius: RADIUS.control,
    backgroundColor: palette.surfaceVariant,
  },
}));
