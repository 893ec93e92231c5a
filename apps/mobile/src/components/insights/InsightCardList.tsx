import type { ReactNode } from 'react';
import { useJournalNavigation } from '@/hooks/use-journal-navigation';
import { messages } from '@/i18n/messages';
import type { PeriodInsights } from '@/services/insights-service';
import type { DateSelection } from '@dockleaf/core/journal/journal-filters';
import { SYMPTOM_KIND_LABELS, TRIGGER_KIND_LABELS } from '@dockleaf/core/reaction/reaction-labels';
import { CalendarCard } from './CalendarCard';
import { EnvironmentCard } from './EnvironmentCard';
import { KindShareCard } from './KindShareCard';
import { MonthlySeverityCard } from './MonthlySeverityCard';
import { PairCard } from './PairCard';
import { ReliefCard } from './ReliefCard';
import { SummaryTiles } from './SummaryTiles';
import { TriggerNameCard } from './TriggerNameCard';

interface InsightCardListProps {
  insights: PeriodInsights;
}

/** A card renders nothing when it has no data. */
export function InsightCardList({ insights }: InsightCardListProps): ReactNode {
  const openJournal = useJournalNavigation();
  const dates: DateSelection = { type: 'recent', dayCount: insights.dayCount };
  const totalCount = insights.summary.reactionCount;
  return (
    <>
      <SummaryTiles summary={insights.summary} />
      <MonthlySeverityCard months={insights.months} />
      <KindShareCard
        title={messages.insights.triggers}
        counts={insights.triggers}
        labels={TRIGGER_KIND_LABELS}
        totalCount={totalCount}
        onSelect={(kind) => openJournal({ dates, triggerKinds: [kind] })}
      />
      <KindShareCard
        title={messages.insights.symptoms}
        counts={insights.symptoms}
        labels={SYMPTOM_KIND_LABELS}
        totalCount={totalCount}
        onSelect={(kind) => openJournal({ dates, symptomKinds: [kind] })}
      />
      <PairCard
        pairs={insights.pairs}
        totalCount={totalCount}
        onSelect={({ triggerKind, symptomKind }) =>
          openJournal({ dates, triggerKinds: [triggerKind], symptomKinds: [symptomKind] })
        }
      />
      {/* The key resets the selected month, which a new range may exclude. */}
      <CalendarCard
        key={insights.range.startDate}
        range={insights.range}
        months={insights.months}
        onSelect={(date) =>
          openJournal({ dates: { type: 'custom', range: { startDate: date, endDate: date } } })
        }
      />
      <TriggerNameCard
        names={insights.triggerNames}
        onSelect={(triggerName) => openJournal({ dates, triggerName })}
      />
      <EnvironmentCard
        settings={insights.settings}
        dayParts={insights.dayParts}
        totalCount={totalCount}
      />
      <ReliefCard
        reliefs={insights.reliefs}
        medications={insights.medications}
        totalCount={totalCount}
      />
    </>
  );
}
