/** An estimate of how many reactions take as long to process as one photo. */
const PHOTO_WORK = 100;
const RECORD_BATCH_SIZE = 500;

export function estimateWork({ reactionCount = 0, photoCount = 0 }): number {
  return reactionCount + photoCount * PHOTO_WORK;
}

/** Splits `records` into batches that are small enough to process between two progress reports. */
export function splitIntoBatches<Item>(records: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(records.length / RECORD_BATCH_SIZE) }, (_, index) =>
    records.slice(index * RECORD_BATCH_SIZE, (index + 1) * RECORD_BATCH_SIZE),
  );
}
