import type { CustomField } from '../custom-field/custom-field';
import type { Reaction } from '../reaction/reaction';
import type { DecimalSeparator } from '../text/decimal';
import type { DateRange } from '../time/date-range';
import type { TimeFormatOptions } from '../time/time-format';

export const REPORT_TITLE = 'Allergy reaction report';

/** Joins the items of a field. A single item, such as `Cetirizine, 10 mg`, may contain a comma. */
export const LIST_SEPARATOR = '; ';

/**
 * The input of every renderer. A renderer yields its output in chunks, one for each reaction, so
 * that the caller can show progress and stop early.
 */
export interface Report extends TimeFormatOptions {
  range: DateRange;
  decimalSeparator: DecimalSeparator;
  /** An empty string means none. */
  reportName: string;
  /** Active and archived. */
  customFields: CustomField[];
  /** Newest first. Notes that the user excluded are already removed. */
  reactions: Reaction[];
}

/** Base64 JPEG data by file name. */
export type ReportPhotos = ReadonlyMap<string, string>;
