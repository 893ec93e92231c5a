import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { InlineNotice } from '@/components/form/InlineNotice';
import { messages } from '@/i18n/messages';
import type { ReactionFormValues } from '@dockleaf/core/reaction/reaction-form';
import { listUrgencySources, type UrgencySource } from '@dockleaf/core/reaction/urgency';

interface UrgentNoticeProps {
  /** The field above this notice. The notice shows below the field that raised it last. */
  source: UrgencySource;
}

export function UrgentNotice({ source }: UrgentNoticeProps): ReactNode {
  const [severity, symptoms] = useWatch<ReactionFormValues, ['severity', 'symptoms']>({
    name: ['severity', 'symptoms'],
  });
  const [previousSources, setPreviousSources] = useState<UrgencySource[]>([]);
  const sources = listUrgencySources({ severity, symptoms }, previousSources);
  if (sources.join() !== previousSources.join()) setPreviousSources(sources);

  if (sources[0] !== source) return null;
  return <InlineNotice tone="error" icon="warning" {...messages.editor.urgentNotice} />;
}
