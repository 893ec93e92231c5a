import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { useScrollIntoView } from '@/hooks/use-scroll-into-view';
import { messages } from '@/i18n/messages';
import type { ReactionFormValues } from '@dockleaf/core/reaction/reaction-form';
import { resolveUrgencySource, type UrgencySource } from '@dockleaf/core/reaction/urgency';

interface UrgentNoticeProps {
  /** The field above this notice. Only the notice below the field that raised it is visible. */
  source: UrgencySource;
}

export function UrgentNotice({ source }: UrgentNoticeProps): ReactNode {
  const viewRef = useRef<View>(null);
  const scrollIntoView = useScrollIntoView();
  const [severity, symptoms] = useWatch<ReactionFormValues, ['severity', 'symptoms']>({
    name: ['severity', 'symptoms'],
  });
  const [previousSource, setPreviousSource] = useState<UrgencySource | null>(null);
  const activeSource = resolveUrgencySource({ severity, symptoms }, previousSource);
  if (activeSource !== previousSource) setPreviousSource(activeSource);
  const isVisible = activeSource === source;

  useEffect(() => {
    if (isVisible) scrollIntoView(viewRef.current);
  }, [isVisible, scrollIntoView]);

  if (!isVisible) return null;
  return (
    <View ref={viewRef} collapsable={false}>
      <Notice tone="error" icon="warning" {...messages.editor.urgentNotice} />
    </View>
  );
}
