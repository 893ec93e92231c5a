import { formatCount } from '@dockleaf/core/text/count-format';

function formatFraction(count: number, totalCount: number): string {
  return `${count} of ${formatCount(totalCount, 'reaction')}`;
}

export const insightsMessages = {
  period: 'Period',
  formatFraction,
  formatShareCaption: (totalCount: number) => `Share of ${formatCount(totalCount, 'reaction')}`,
  journalHint: 'Shows these reactions in the Journal',
  formatShowAll: (count: number, itemName: string) => `Show all ${formatCount(count, itemName)}`,
  showFewer: 'Show fewer',
  summary: {
    reactionCount: 'Reactions',
    averageSeverity: 'Avg. severity',
    medianDuration: 'Typical length',
    formatSeriousCount: (count: number, totalCount: number) => `${count} of ${totalCount}`,
    serious: 'had severity 4 or 5, or breathing trouble',
  },
  chart: {
    title: 'Average severity by month',
    footnote: '1 is mild and 5 is severe.',
    gapFootnote: '1 is mild and 5 is severe. A month without a bar has no entries.',
    formatSpokenMonth: (month: string, average: string, reactionCount: number) =>
      `${month}: ${average} from ${formatCount(reactionCount, 'reaction')}`,
    formatSpokenGap: (month: string) => `${month}: no entries`,
  },
  triggers: 'Triggers',
  symptoms: 'Symptoms',
  pairs: {
    title: 'Most common pairs',
    itemName: 'pair',
    formatCaption: (totalCount: number) => `Of ${formatCount(totalCount, 'reaction')}`,
    conjunction: 'with',
    formatSpokenPair: (trigger: string, symptom: string, count: number, totalCount: number) =>
      `${trigger} with ${symptom}, logged together in ${formatFraction(count, totalCount)}`,
    footnote: 'How often the two were logged together. This is a count, not a diagnosis.',
  },
  calendar: {
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    legend: 'Worst of each day',
    loadError: 'This month didn’t load.',
  },
  triggerNames: {
    title: 'Named triggers',
    itemName: 'trigger',
    caption: 'Worst severity',
    formatSpokenName: (name: string, kind: string, count: number, severity: string) =>
      `${name} (${kind}), ${formatCount(count, 'reaction')}, worst severity ${severity}`,
  },
  environment: {
    title: 'Where and when',
    setting: 'Indoor or outdoor',
    timeOfDay: 'Time of day',
    dayParts: { morning: 'Morning', afternoon: 'Afternoon', evening: 'Evening', night: 'Night' },
  },
  relief: {
    title: 'Relief used',
    medications: 'Medications',
    itemName: 'medication',
  },
  notEnoughEntries: {
    title: 'Not enough entries yet',
    formatMessage: (reactionCount: number, missingCount: number, dayCount: number) =>
      `You have ${reactionCount === 0 ? 'no reactions' : formatCount(reactionCount, 'reaction')} in the last ${dayCount} days. Patterns appear after ${missingCount} more.`,
    add: 'Log a reaction',
    formatShowPeriod: (dayCount: number) => `Show ${dayCount} days`,
  },
  locked: {
    overline: 'With a subscription',
    title: 'See your patterns',
    message: 'Subscribe to turn your journal into figures you can read at a glance.',
    benefits: {
      triggers: 'Your top triggers and symptoms',
      severity: 'Severity by month and by day',
      relief: 'Where, when and what relief you used',
    },
  },
};
