import type { DateRange } from '../time/date-range';
import type { Timestamp } from '../time/timestamp';
import { shouldEmbedPhotos, type ExportOptions } from './export-options';

export const MAX_REPORT_PHOTO_COUNT = 20;

/** Android's WebView loads at most 20 MB, and a photo is encoded as base64 twice on its way there. */
export const MAX_REPORT_PHOTO_BYTES = 10_000_000;

/** What a date selection covers. It changes whenever a reaction in the range changes. */
export interface ExportScope {
  range: DateRange;
  timeZone: string;
  reactionCount: number;
  lastUpdatedAt: Timestamp | null;
  photoCount: number;
  exceedsPhotoLimit: boolean;
}

export type ScopeErrorCode = 'range_empty' | 'photo_limit_exceeded';

export function findScopeError(scope: ExportScope, options: ExportOptions): ScopeErrorCode | null {
  if (scope.reactionCount === 0) return 'range_empty';
  if (scope.exceedsPhotoLimit && shouldEmbedPhotos(options)) return 'photo_limit_exceeded';
  return null;
}
