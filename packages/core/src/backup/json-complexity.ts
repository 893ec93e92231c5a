import { MAX_DOCUMENT_SIZE } from './backup-format';
import { assertSizeLimit } from './backup-limits';

// A document of the maximum size from the writer stays within these, whatever the journal holds.
export const MAX_CONTAINER_COUNT = MAX_DOCUMENT_SIZE / 32;
export const MAX_COMMA_COUNT = MAX_DOCUMENT_SIZE / 10;

const QUOTE = '"'.charCodeAt(0);
const BACKSLASH = '\\'.charCodeAt(0);
const BRACE = '{'.charCodeAt(0);
const BRACKET = '['.charCodeAt(0);
const COMMA = ','.charCodeAt(0);

/**
 * Returns a function that takes each chunk of a JSON text in turn, and fails once the text has too
 * many values. The size limit is not enough: `JSON.parse` needs 2 GB for 60 MB of `[{},{},…]`.
 */
export function createComplexityCheck(): (chunk: Uint8Array) => void {
  let containerCount = 0;
  let commaCount = 0;
  let isInString = false;
  let isEscaped = false;
  return (chunk) => {
    for (let index = 0; index < chunk.length; index += 1) {
      const byte = chunk[index];
      if (isEscaped) isEscaped = false;
      else if (byte === QUOTE) isInString = !isInString;
      else if (isInString) isEscaped = byte === BACKSLASH;
      else if (byte === BRACE || byte === BRACKET) containerCount += 1;
      else if (byte === COMMA) commaCount += 1;
    }
    assertSizeLimit(containerCount, MAX_CONTAINER_COUNT);
    assertSizeLimit(commaCount, MAX_COMMA_COUNT);
  };
}
