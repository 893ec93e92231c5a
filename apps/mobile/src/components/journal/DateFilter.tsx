import { useState, type ReactNode } from 'react';
import { DateRangePickerSheet } from '@/components/pickers/DateRangePickerSheet';
import { PopupMenu } from '@/components/ui/PopupMenu';
import { messages } from '@/i18n/messages';
import type { DateSelection } from '@dockleaf/core/journal/journal-filters';
import { PERIOD_DAY_COUNTS } from '@dockleaf/core/time/date-range';
import { formatDateRange } from '@dockleaf/core/time/time-format';
import { FilterButton } from './FilterButton';

const PRESETS: DateSelection[] = [
  { type: 'all' },
  ...[7, ...PERIOD_DAY_COUNTS].map((dayCount): DateSelection => ({ type: 'recent', dayCount })),
];

interface DateFilterProps {
  selection: DateSelection;
  onChange: (selection: DateSelection) => void;
}

export function DateFilter({ selection, onChange }: DateFilterProps): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectionText = formatSelection(selection);
  const customRange = selection.type === 'custom' ? selection.range : null;

  const presetItems = PRESETS.map((preset) => {
    const label = formatSelection(preset);
    return { label, selected: label === selectionText, onPress: () => onChange(preset) };
  });
  const customItem = {
    label: messages.journal.customRange,
    selected: customRange !== null,
    onPress: () => setIsPickerOpen(true),
  };

  return (
    <>
      <PopupMenu
        items={[...presetItems, customItem]}
        renderAnchor={(openMenu) => (
          <FilterButton
            text={selectionText}
            accessibilityLabel={messages.journal.formatFilterLabel(
              messages.journal.dateFilter,
              selectionText,
            )}
            active={selection.type !== 'all'}
            onPress={openMenu}
          />
        )}
      />
      {isPickerOpen && (
        <DateRangePickerSheet
          range={customRange}
          onConfirm={(range) => onChange({ type: 'custom', range })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

function formatSelection(selection: DateSelection): string {
  switch (selection.type) {
    case 'all':
      return messages.journal.allDates;
    case 'recent':
      return messages.journal.formatRecentDays(selection.dayCount);
    case 'custom':
      return formatDateRange(selection.range);
  }
}
