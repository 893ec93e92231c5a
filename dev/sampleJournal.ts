import { countReactions } from '@/db/repositories/reaction-read-repository';
import { writeReactions } from '@/db/repositories/reaction-write-repository';
import type { AppServices } from '@/services/app-services';
import { generateSampleReactions } from './sampleReactions';

export function addSampleReactions(
  { database, clock }: AppServices,
  reactionCount: number,
): Promise<void> {
  const reactions = generateSampleReactions({
    reactionCount,
    currentTime: clock.getCurrentTime(),
    timeZone: clock.getTimeZone(),
  });
  return database.runTransaction((connection) => writeReactions(connection, reactions));
}

export async function seedEmptyJournal(
  services: AppServices,
  reactionCount: number,
): Promise<void> {
  const existingCount = await services.database.runExclusive((connection) =>
    countReactions(connection, {}),
  );
  if (existingCount === 0) await addSampleReactions(services, reactionCount);
}
