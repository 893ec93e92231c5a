import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Easing, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { ANIMATION_DURATION_MS, RADIUS, SIZE } from '@/constants/layout';
import { createStyleHook } from '@/hooks/use-palette';
import { useServices } from '@/hooks/use-services';
import { Touchable } from './Touchable';

const TRACK_WIDTH = 48;
const TRACK_PADDING = 3;
const THUMB_SIZE = 22;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

interface ToggleProps {
  /** Spoken only. The visible label belongs to the enclosing row. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Toggle({ label, value, onChange }: ToggleProps): ReactNode {
  const styles = useStyles();
  const { haptics } = useServices();
  const animationScale = useTheme().animation.scale;
  const thumbOffset = value ? THUMB_TRAVEL : 0;
  const [translateX] = useState(() => new Animated.Value(thumbOffset));

  useEffect(() => {
    const animation = Animated.timing(translateX, {
      toValue: thumbOffset,
      duration: ANIMATION_DURATION_MS * animationScale,
      easing: Easing.out(Easing.ease),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [translateX, thumbOffset, animationScale]);

  function handlePress(): void {
    haptics.signalSelection();
    onChange(!value);
  }

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={handlePress}
      style={styles.target}>
      <View style={[styles.track, value && styles.checkedTrack]}>
        <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  target: { minHeight: SIZE.touchTarget, justifyContent: 'center' },
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.full,
    backgroundColor: palette.outline,
  },
  checkedTrack: { backgroundColor: palette.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.full,
    backgroundColor: palette.surface,
  },
}));
