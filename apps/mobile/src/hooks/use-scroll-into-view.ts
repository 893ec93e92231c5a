import { createContext, use, useCallback, useRef, type RefObject } from 'react';
import type { ScrollViewProps, View } from 'react-native';
import {
  KeyboardController,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useTheme } from 'react-native-paper';
import { SPACING } from '@/constants/layout';

type ScrollIntoView = (view: View | null) => Promise<void>;

interface ScrollController {
  scrollViewProps: ScrollViewProps & { ref: RefObject<KeyboardAwareScrollViewRef | null> };
  /** For the scroll view's only child. */
  contentRef: RefObject<View | null>;
  scrollIntoView: ScrollIntoView;
}

export const ScrollIntoViewContext = createContext<ScrollIntoView | null>(null);

/** Returns a function that closes the keyboard and scrolls the `ScrollPage` to show `view`. */
export function useScrollIntoView(): ScrollIntoView {
  const scrollIntoView = use(ScrollIntoViewContext);
  if (!scrollIntoView) throw new Error('useScrollIntoView was called outside ScrollPage');
  return scrollIntoView;
}

export function useScrollController(): ScrollController {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });
  const animated = useTheme().animation.scale > 0;

  const scrollIntoView = useCallback<ScrollIntoView>(
    async (view) => {
      // An open keyboard could cover `view`, and `KeyboardAwareScrollView` overrides the offset
      // while the keyboard closes.
      await KeyboardController.dismiss();
      if (!view || !contentRef.current || viewportRef.current.height === 0) return;
      view.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const viewport = viewportRef.current;
        const minOffset = top + height + SPACING.lg - viewport.height;
        const maxOffset = Math.max(top - SPACING.lg, 0);
        const offset = Math.min(Math.max(viewport.offset, minOffset), maxOffset);
        scrollViewRef.current?.scrollTo({ y: offset, animated });
      });
    },
    [animated],
  );

  const scrollViewProps: ScrollController['scrollViewProps'] = {
    ref: scrollViewRef,
    onLayout: ({ nativeEvent }) => {
      viewportRef.current.height = nativeEvent.layout.height;
    },
    onScroll: ({ nativeEvent }) => {
      viewportRef.current.offset = nativeEvent.contentOffset.y;
    },
  };
  return { scrollViewProps, contentRef, scrollIntoView };
}
