import { formatAverageSeverity } from '../insights/insight-format';
import { summarizeReactions } from '../insights/reaction-summary';
import type { ReportField } from './reaction-fields';
import type { Report } from './report';

/** Returns the headline figures of the HTML report and of a message summary. */
export function listReportFigures({ reactions, decimalSeparator }: Report): ReportField[] {
  const { reactionCount, averageSeverity, highSeverityCount, breathingTroubleCount } =
    summarizeReactions(reactions);
  const averageText =
    averageSeverity === null ? '' : formatAverageSeverity(averageSeverity, decimalSeparator);
  return [
    { label: reactionCount === 1 ? 'Reaction' : 'Reactions', text: String(reactionCount) },
    { label: 'Average severity (1–5)', text: averageText },
    { label: 'Severity 4 or 5', text: String(highSeverityCount) },
    { label: 'With breathing trouble', text: String(breathingTroubleCount) },
  ];
}
