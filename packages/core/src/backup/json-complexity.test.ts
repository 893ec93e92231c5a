import { strToU8 } from 'fflate';
import { expect, it } from 'vitest';
import { buildReaction } from '../../../../tests/support/fixtures';
import { SYMPTOM_KINDS, TRIGGER_KINDS } from '../reaction/reaction';
import { MAX_DOCUMENT_SIZE } from './backup-format';
import { createComplexityCheck, MAX_COMMA_COUNT, MAX_CONTAINER_COUNT } from './json-complexity';

const braces = '{'.repeat(MAX_CONTAINER_COUNT + 1);

function checkChunks(...chunks: string[]) {
  const checkComplexity = createComplexityCheck();
  for (const chunk of chunks) checkComplexity(strToU8(chunk));
}

it.each([
  ['objects', braces],
  ['arrays', '['.repeat(MAX_CONTAINER_COUNT + 1)],
  ['numbers', '0,'.repeat(MAX_COMMA_COUNT + 1)],
  ['objects after a string that ends with a backslash', `"\\\\"${braces}`],
])('fails for too many %s', (_description, text) => {
  expect(() => checkChunks(text)).toThrow('size_limit_exceeded');
});

it('ignores the content of a string whose escaped quote spans two chunks', () => {
  expect(() => checkChunks('"\\', `"${braces}"`)).not.toThrow();
});

it('accepts a document of the maximum size that consists of the densest reactions', () => {
  const triggers = TRIGGER_KINDS.map((kind) => ({ kind, detail: 'a' }));
  const line = `${JSON.stringify(buildReaction({ startedAt: 0, triggers, symptoms: [...SYMPTOM_KINDS] }))},\n`;

  expect(() => checkChunks(line.repeat(MAX_DOCUMENT_SIZE / line.length))).not.toThrow();
});
