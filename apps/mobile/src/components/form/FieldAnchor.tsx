import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';
import { useScrollIntoView } from '@/hooks/use-scroll-into-view';

interface FieldAnchorProps extends ViewProps {
  /** The `field` of `useController`. */
  field: { ref: Ref<{ focus: () => void }> };
}

/** Scrolls into view when react-hook-form focuses `field` as the first one with an error. */
export function FieldAnchor({ field, ...viewProps }: FieldAnchorProps): ReactNode {
  const viewRef = useRef<View>(null);
  const scrollIntoView = useScrollIntoView();
  useImperativeHandle(field.ref, () => ({ focus: () => void scrollIntoView(viewRef.current) }));
  return <View {...viewProps} ref={viewRef} collapsable={false} />;
}
