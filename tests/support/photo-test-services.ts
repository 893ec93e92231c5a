import { writeReactions } from '@/db/repositories/reaction-write-repository';
import type { FakeServices } from '@dockleaf/dev/fakeServices';
import { buildReaction, generatePhotoName } from './fixtures';

export function writeNamedPhoto(
  { files }: FakeServices,
  fileName: string,
  content: string | Uint8Array,
) {
  return files.writeFile(files.getFileUri('photos', fileName), content);
}

/** Writes a file to the `photos` directory, and returns its name. A fake photo is text. */
export async function writePhoto(services: FakeServices, content: string) {
  const fileName = generatePhotoName();
  await writeNamedPhoto(services, fileName, content);
  return fileName;
}

export async function storeReactionWithPhotos(services: FakeServices, contents: string[]) {
  const photoFileNames = await Promise.all(contents.map((text) => writePhoto(services, text)));
  const reaction = buildReaction({ photoFileNames });
  await services.database.runTransaction((connection) => writeReactions(connection, [reaction]));
  return reaction;
}

export function readPhotos({ files }: FakeServices, fileNames: string[]) {
  return fileNames.map((fileName) => {
    const bytes = files.contentsByUri.get(files.getFileUri('photos', fileName));
    return bytes && Buffer.from(bytes).toString();
  });
}

/** Returns the sorted contents of every file, including those in the cache. */
export function readAllFiles({ files }: FakeServices) {
  return [...files.contentsByUri.values()].map((bytes) => Buffer.from(bytes).toString()).sort();
}
