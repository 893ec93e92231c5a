import Papa from 'papaparse';
import { DISCLAIMER_LINE } from '../brand/brand';
import { listCsvColumns, type CsvCell } from './csv-columns';
import { formatLocalTimeCells } from './csv-time';
import type { Report } from './report';

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

/**
 * Matches text that a spreadsheet would run as a formula, and not a negative number. Papa Parse's
 * own pattern misses text that contains a line break.
 */
const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)[=+\-@\t\r＝＋－＠]/;

export function* renderCsvReport(report: Report): Generator<string> {
  const columns = listCsvColumns(report);
  const headers = columns.map(([header]) => header);
  const disclaimerCells = headers.map((_header, index) => (index === 0 ? DISCLAIMER_LINE : null));
  yield BYTE_ORDER_MARK + renderRecord(disclaimerCells) + renderRecord(headers);

  for (const reaction of report.reactions) {
    const start = formatLocalTimeCells(reaction.startedAt, report.timeZone);
    yield renderRecord(columns.map(([, getCell]) => getCell(reaction, start)));
  }
}

function renderRecord(cells: CsvCell[]): string {
  return `${Papa.unparse([cells], { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}
