// Fails when the output of `npm run build:native` contains development code, and prints its size.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.join(__dirname, '../apps/mobile/dist');
const ENTRY_SOURCE = '/apps/mobile/index.tsx';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|tests|benchmarks)\//;

interface PlatformMetadata {
  bundle: string;
  assets: { path: string }[];
}

function readOutputJson<Value>(relativePath: string): Value {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8')) as Value;
}

function assertProductionSources({ bundle }: PlatformMetadata): void {
  const { sources } = readOutputJson<{ sources: string[] }>(`${bundle}.map`);
  // Proves that the source map has the path format that the pattern expects.
  if (!sources.includes(ENTRY_SOURCE)) throw new Error(`${bundle}.map lacks ${ENTRY_SOURCE}`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`${bundle} contains development code: ${developmentSources.join(', ')}`);
  }
}

function getExportByteCount({ bundle, assets }: PlatformMetadata): number {
  const relativePaths = new Set([bundle, ...assets.map((asset) => asset.path)]);
  return [...relativePaths]
    .map((relativePath) => statSync(path.join(OUTPUT_DIRECTORY, relativePath)).size)
    .reduce((total, size) => total + size);
}

const { fileMetadata } = readOutputJson<{ fileMetadata: Record<string, PlatformMetadata> }>(
  'metadata.json',
);
for (const [platform, metadata] of Object.entries(fileMetadata)) {
  assertProductionSources(metadata);
  const megabytes = (getExportByteCount(metadata) / 1e6).toFixed(2);
  console.log(`${platform}: no development code, ${megabytes} MB of bytecode and assets`);
}
