import { localizeDecimal, type DecimalSeparator } from '../text/decimal';

/** Returns `84 KB` or `2.4 MB`, in the decimal units that iOS and Android show. */
export function formatFileSize(byteCount: number, decimalSeparator: DecimalSeparator): string {
  const kilobytes = Math.ceil(byteCount / 1000);
  if (kilobytes < 1000) return `${kilobytes} KB`;
  return `${localizeDecimal(String(Math.round(kilobytes / 100) / 10), decimalSeparator)} MB`;
}
