import type { ReactNode } from 'react';
import { Section } from '@/components/ui/Section';
import { messages } from '@/i18n/messages';
import type { KindCount } from '@dockleaf/core/insights/kind-counts';
import type { MedicationCount } from '@dockleaf/core/insights/name-counts';
import type { ReliefKind } from '@dockleaf/core/reaction/reaction';
import { RELIEF_KIND_LABELS } from '@dockleaf/core/reaction/reaction-labels';
import { ExpandableList } from './ExpandableList';
import { KindShareCard } from './KindShareCard';
import { ShareRow } from './ShareRow';

const text = messages.insights.relief;

interface ReliefCardProps {
  reliefs: KindCount<ReliefKind>[];
  medications: MedicationCount[];
  totalCount: number;
}

export function ReliefCard({ reliefs, medications, totalCount }: ReliefCardProps): ReactNode {
  return (
    <KindShareCard
      title={text.title}
      counts={reliefs}
      labels={RELIEF_KIND_LABELS}
      totalCount={totalCount}>
      {medications.length > 0 && (
        <Section label={text.medications}>
          <ExpandableList
            items={medications}
            itemName={text.itemName}
            renderItem={({ key, label, doses, count }) => (
              <ShareRow
                key={key}
                icon="medication"
                label={label}
                detail={doses.join(' · ')}
                count={count}
                totalCount={totalCount}
              />
            )}
          />
        </Section>
      )}
    </KindShareCard>
  );
}
