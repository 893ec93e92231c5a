import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { DateRangePickerSheet } from '@/components/pickers/DateRangePickerSheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { SegmentedPicker } from '@/components/ui/SegmentedPicker';
import { WrapRow } from '@/components/ui/WrapRow';
import { messages } from '@/i18n/messages';
import type { ExportOptions } from '@dockleaf/core/export/export-options';
import type { ExportScope } from '@dockleaf/core/export/export-scope';
import type { DateSelection } from '@dockleaf/core/journal/journal-filters';
import { formatDateRange } from '@dockleaf/core/time/time-format';

/** A number is a count of recent days. */
type Segment = number | 'all' | 'custom';

const SEGMENT_OPTIONS: { value: Segment; label: string }[] = [
  { value: 30, label: messages.common.formatDayCount(30) },
  { value: 90, label: messages.common.formatDayCount(90) },
  { value: 'all', label: messages.export.allDates },
  { value: 'custom', label: messages.export.customDates },
];

interface DateRangeFieldProps {
  scope: ExportScope;
}

export function DateRangeField({ scope }: DateRangeFieldProps): ReactNode {
  const { field } = useController<ExportOptions, 'dates'>({ name: 'dates' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dates = field.value;
  const setDates: (selection: DateSelection) => void = field.onChange;

  function selectSegment(segment: Segment): void {
    if (segment === 'custom') setIsPickerOpen(true);
    else setDates(segment === 'all' ? { type: 'all' } : { type: 'recent', dayCount: segment });
  }

  return (
    <Section label={messages.export.dateRange}>
      <SegmentedPicker
        label={messages.export.dateRange}
        options={SEGMENT_OPTIONS}
        value={dates.type === 'recent' ? dates.dayCount : dates.type}
        onChange={selectSegment}
      />
      <WrapRow style={styles.summary}>
        <AppText variant="secondary" muted aria-live="polite" style={styles.summaryText}>
          {messages.export.formatRangeSummary(formatDateRange(scope.range), scope.reactionCount)}
        </AppText>
        {dates.type === 'custom' && (
          <ActionButton
            variant="text"
            compact
            label={messages.export.changeDates}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </WrapRow>
      {scope.reactionCount === 0 && (
        <Notice tone="warning" icon="calendar-clear-outline" {...messages.export.emptyRange} />
      )}
      {isPickerOpen && (
        <DateRangePickerSheet
          range={dates.type === 'custom' ? dates.range : null}
          onConfirm={(range) => setDates({ type: 'custom', range })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  summary: { justifyContent: 'space-between', gap: 0 },
  summaryText: { flexShrink: 1 },
});
