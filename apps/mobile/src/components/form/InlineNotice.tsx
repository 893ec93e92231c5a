import { useEffect, useRef, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { useScrollIntoView } from '@/hooks/use-scroll-into-view';

/** A `Notice` in the content of a `ScrollPage`, which scrolls into view when it appears. */
export function InlineNotice(props: ComponentProps<typeof Notice>): ReactNode {
  const viewRef = useRef<View>(null);
  const scrollIntoView = useScrollIntoView();
  useEffect(() => void scrollIntoView(viewRef.current), [scrollIntoView]);
  return (
    <View ref={viewRef} collapsable={false}>
      <Notice {...props} />
    </View>
  );
}
