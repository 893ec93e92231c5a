import { z } from 'zod';
import { sanitizeText } from './text-normalization';

/** Sanitizes user text, then reports `tooLongCode` if it exceeds `maxLength`. */
export function createTextSchema(maxLength: number, tooLongCode: string): z.ZodString {
  return z.string().overwrite(sanitizeText).max(maxLength, tooLongCode);
}
