import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { ANIMATION_DURATION_MS } from '@/constants/layout';
import type { Size } from '@dockleaf/core/photo/photo-size';
import {
  clampZoomOffset,
  INITIAL_ZOOM,
  scaleZoom,
  type PhotoZoom,
} from '@dockleaf/core/photo/photo-zoom';

const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;
const TIMING = { duration: ANIMATION_DURATION_MS };

interface PhotoGestures {
  gesture: ComposedGesture;
  zoom: SharedValue<PhotoZoom>;
}

/**
 * A pinch or a double tap zooms. A drag moves a zoomed photo, and otherwise calls `onSwipe` with 1
 * for the next photo or -1 for the previous one.
 */
export function usePhotoGestures(
  photoSize: Size,
  frameSize: Size,
  onSwipe: (step: number) => void,
): PhotoGestures {
  const zoom = useSharedValue(INITIAL_ZOOM);
  const isSwiping = useSharedValue(false);

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    isSwiping.set(false);
    const scaled = scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, frameSize);
    zoom.set(clampZoomOffset(scaled, photoSize, frameSize));
  });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart((point) => {
      const target =
        zoom.get().scale > 1
          ? INITIAL_ZOOM
          : scaleZoom(INITIAL_ZOOM, DOUBLE_TAP_SCALE, point, frameSize);
      zoom.set(withTiming({ ...clampZoomOffset(target, photoSize, frameSize) }, TIMING));
    });

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onStart(() => isSwiping.set(zoom.get().scale === 1))
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      const moved = { scale, x: x + changeX, y: y + changeY };
      zoom.set(isSwiping.get() ? { ...moved, y } : clampZoomOffset(moved, photoSize, frameSize));
    })
    .onEnd(({ translationX }) => {
      if (!isSwiping.get()) return;
      zoom.set(withTiming({ ...INITIAL_ZOOM }, TIMING));
      if (Math.abs(translationX) < MIN_SWIPE_DISTANCE) return;
      scheduleOnRN(onSwipe, -Math.sign(translationX));
    });

  return { gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan)), zoom };
}
