import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { InlineNotice } from '@/components/form/InlineNotice';
import { messages } from '@/i18n/messages';
import type { ReactionFormValues } from '@dockleaf/core/reaction/reaction-form';
import { resolveUrgencySource, type UrgencySource } from '@dockleaf/core/reaction/urgency';

interface UrgentNoticeProps {
  /** The field above this notice. Only the notice below the field that raised it is visible. */
  source: UrgencySource;
}

export function UrgentNotice({ source }: UrgentNoticeProps): ReactNode {
  const [severity, symptoms] = useWatch<ReactionFormValues, ['severity', 'symptoms']>({
    name: ['severity', 'symptoms'],
  });
  const [previousSource, setPreviousSource] = useState<UrgencySource | null>(null);
  const activeSource = resolveUrgencySource({ severity, symptoms }, previousSource);
  if (activeSource !== previousSource) setPreviousSource(activeSource);

  if (activeSource !== source) return null;
  return <InlineNotice tone="error" icon="warning" {...messages.editor.urgentNotice} />;
}
