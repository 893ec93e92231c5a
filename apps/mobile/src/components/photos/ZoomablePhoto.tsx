import { useState, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { usePhotoGestures } from '@/hooks/use-photo-gestures';
import { useServices } from '@/hooks/use-services';
import type { Size } from '@dockleaf/core/photo/photo-size';

const UNMEASURED_SIZE: Size = { width: 1, height: 1 };

interface ZoomablePhotoProps {
  uri: string;
  label: string;
  onError: () => void;
  onSwipe: (step: number) => void;
}

export function ZoomablePhoto({ uri, label, onError, onSwipe }: ZoomablePhotoProps): ReactNode {
  const { logError } = useServices();
  const [frameSize, setFrameSize] = useState(UNMEASURED_SIZE);
  const [photoSize, setPhotoSize] = useState(UNMEASURED_SIZE);
  const { gesture, zoom } = usePhotoGestures(photoSize, frameSize, onSwipe);
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  function measurePhoto(): void {
    if (photoSize !== UNMEASURED_SIZE) return;
    Image.getSize(uri, (width, height) => setPhotoSize({ width, height }), logError);
  }

  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          onLayout={({ nativeEvent }) => setFrameSize(nativeEvent.layout)}
          style={styles.frame}>
          <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
            <Image
              accessible
              accessibilityIgnoresInvertColors
              role="img"
              aria-label={label}
              source={{ uri }}
              resizeMode="contain"
              // By default Android decodes a local file at the view's size, which blurs the zoom.
              resizeMethod="scale"
              onLoad={measurePhoto}
              onError={onError}
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
});
