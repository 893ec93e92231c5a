import type { ReactNode } from 'react';
import { View } from 'react-native';
import { messages } from '@/i18n/messages';
import type { IconKind } from '@dockleaf/core/brand/icon-paths';
import type { KindCount } from '@dockleaf/core/insights/kind-counts';
import { InsightCard } from './InsightCard';
import { ShareRow } from './ShareRow';

interface KindShareCardProps<Kind extends IconKind> {
  title: string;
  counts: KindCount<Kind>[];
  labels: Record<Kind, string>;
  totalCount: number;
  onSelect?: (kind: Kind) => void;
  /** Shown below the rows. */
  children?: ReactNode;
}

export function KindShareCard<Kind extends IconKind>({
  title,
  counts,
  labels,
  totalCount,
  onSelect,
  children,
}: KindShareCardProps<Kind>): ReactNode {
  if (counts.length === 0) return null;
  return (
    <InsightCard title={title} caption={messages.insights.formatShareCaption(totalCount)}>
      <View>
        {counts.map(({ kind, count }) => (
          <ShareRow
            key={kind}
            icon={kind}
            label={labels[kind]}
            count={count}
            totalCount={totalCount}
            onPress={onSelect && (() => onSelect(kind))}
          />
        ))}
      </View>
      {children}
    </InsightCard>
  );
}
