import { formatAverageSeverity, roundAverageSeverity } from '../../insights/insight-format';
import { computeMonthlySeverities, type MonthlySeverity } from '../../insights/time-counts';
import { MAX_SEVERITY } from '../../reaction/reaction';
import type { DecimalSeparator } from '../../text/decimal';
import { parseCalendarDate } from '../../time/calendar-date';
import { formatCalendarDate, MONTH_NAMES } from '../../time/time-format';
import type { Report } from '../report';
import { renderSection, renderTable } from './html-elements';
import { buildHtml, type Html, type HtmlValue } from './html-template';

/** A range of 365 days overlaps 13 months. More bars would have no room for their labels. */
const MAX_CHART_MONTH_COUNT = 13;

const GRID_LINE_SEVERITIES = [1, 3, 5];

export function renderMonthlySeverity({
  reactions,
  range,
  timeZone,
  decimalSeparator,
}: Report): Html {
  const months = computeMonthlySeverities(reactions, range, timeZone);
  const renderMonths = months.length <= MAX_CHART_MONTH_COUNT ? renderMonthChart : renderMonthTable;
  return renderSection('Average severity by month', renderMonths(months, decimalSeparator));
}

function renderMonthChart(months: MonthlySeverity[], separator: DecimalSeparator): Html {
  const gridLines = GRID_LINE_SEVERITIES.map(
    (severity) =>
      buildHtml`<div class="grid-line" style="bottom: ${formatHeight(severity)}"><span>${severity}</span></div>`,
  );
  const columns = months.map(({ startDate, averageSeverity }, index) => {
    const { year, month } = parseCalendarDate(startDate);
    const yearLabel = (index === 0 || month === 1) && buildHtml`<br>${year}`;
    return buildHtml`<div class="month">
      <span>${formatCalendarDate(startDate, 'month')}${yearLabel}</span>
      ${averageSeverity !== null && renderBar(averageSeverity, separator)}
    </div>`;
  });
  return buildHtml`<div class="chart">${gridLines}${columns}</div>`;
}

/** Has a row for each year with a reaction, and a column for each month. */
function renderMonthTable(months: MonthlySeverity[], separator: DecimalSeparator): Html {
  const rowsByYear = new Map<number, HtmlValue[]>();
  for (const { startDate, averageSeverity } of months) {
    if (averageSeverity === null) continue;
    const { year, month } = parseCalendarDate(startDate);
    const row = rowsByYear.get(year) ?? [year, ...MONTH_NAMES.map(() => null)];
    row[month] = renderAverage(averageSeverity, separator);
    rowsByYear.set(year, row);
  }
  return renderTable('months', ['Year', ...MONTH_NAMES], [...rowsByYear.values()]);
}

function renderBar(average: number, separator: DecimalSeparator): Html {
  return buildHtml`<div class="bar" style="height: ${formatHeight(average)}">${renderAverage(average, separator)}</div>`;
}

function renderAverage(average: number, separator: DecimalSeparator): Html {
  const text = formatAverageSeverity(average, separator);
  return buildHtml`<div class="severity-${roundAverageSeverity(average)}"><b>${text}</b></div>`;
}

function formatHeight(severity: number): string {
  return `${((100 * severity) / MAX_SEVERITY).toFixed(1)}%`;
}
