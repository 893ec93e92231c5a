import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { WrapRow } from '@/components/ui/WrapRow';
import { SPACING } from '@/constants/layout';
import { useJournalFilters } from '@/hooks/use-journal-filters';
import { messages } from '@/i18n/messages';
import { hasActiveFilter } from '@dockleaf/core/journal/journal-filters';
import { SYMPTOM_KINDS, TRIGGER_KINDS } from '@dockleaf/core/reaction/reaction';
import { SYMPTOM_KIND_LABELS, TRIGGER_KIND_LABELS } from '@dockleaf/core/reaction/reaction-labels';
import { DateFilter } from './DateFilter';
import { FilterButton } from './FilterButton';
import { KindFilter } from './KindFilter';

export function FilterBar(): ReactNode {
  const { filters, updateFilters, clearFilters } = useJournalFilters();
  const { triggerName } = filters;
  const hasButtonFilter = hasActiveFilter({ ...filters, searchText: '' });
  return (
    <WrapRow style={styles.bar}>
      <DateFilter selection={filters.dates} onChange={(dates) => updateFilters({ dates })} />
      <KindFilter
        title={messages.journal.triggerFilter}
        kinds={TRIGGER_KINDS}
        labels={TRIGGER_KIND_LABELS}
        selectedKinds={filters.triggerKinds}
        onChange={(triggerKinds) => updateFilters({ triggerKinds })}
      />
      <KindFilter
        title={messages.journal.symptomFilter}
        kinds={SYMPTOM_KINDS}
        labels={SYMPTOM_KIND_LABELS}
        selectedKinds={filters.symptomKinds}
        onChange={(symptomKinds) => updateFilters({ symptomKinds })}
      />
      {triggerName && (
        <FilterButton
          active
          icon="close"
          text={triggerName.label}
          accessibilityLabel={messages.journal.formatRemoveFilter(triggerName.label)}
          onPress={() => updateFilters({ triggerName: null })}
        />
      )}
      {hasButtonFilter && (
        <FilterButton
          active={false}
          icon="close"
          text={messages.common.clear}
          accessibilityLabel={messages.journal.clearAllFilters}
          onPress={clearFilters}
        />
      )}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  // A child's `hitSlop` does not extend past the bounds of its parent.
  bar: { paddingVertical: SPACING.xs },
});
