import type { FileStore } from '@dockleaf/core/platform/file-store';
import { createFakeFileStore, FAKE_PHOTOS_URI } from './fakeFileStore';

/** The Cache Storage cache that holds each photo under the path `/<file name>`. */
export const PHOTO_CACHE_NAME = 'photos';

/** Keeps files in memory, and a copy of each photo in Cache Storage so that it survives a reload. */
export function createBrowserFileStore(): FileStore {
  const memoryStore = createFakeFileStore();
  const photosLoaded = loadPhotos(memoryStore);

  function deferUntilLoaded<Arguments extends unknown[], Value>(
    method: (...methodArguments: Arguments) => Promise<Value>,
  ): typeof method {
    return (...methodArguments) => photosLoaded.then(() => method(...methodArguments));
  }

  async function applyChange(changedUris: string[], change: () => Promise<void>): Promise<void> {
    await photosLoaded;
    await change();
    for (const uri of changedUris) await persistPhoto(uri, memoryStore.contentsByUri.get(uri));
  }

  return {
    getFileUri: memoryStore.getFileUri,
    listFileNames: deferUntilLoaded(memoryStore.listFileNames),
    getFileSize: deferUntilLoaded(memoryStore.getFileSize),
    getImageSource: deferUntilLoaded(memoryStore.getImageSource),
    readBytes: deferUntilLoaded(memoryStore.readBytes),
    readBase64: deferUntilLoaded(memoryStore.readBase64),
    writeFile: (uri, content) => applyChange([uri], () => memoryStore.writeFile(uri, content)),
    appendFile: (uri, content) => applyChange([uri], () => memoryStore.appendFile(uri, content)),
    moveFile: (sourceUri, targetUri) =>
      applyChange([targetUri, sourceUri], () => memoryStore.moveFile(sourceUri, targetUri)),
    deleteFile: (uri) => applyChange([uri], () => memoryStore.deleteFile(uri)),
    deleteTemporaryFiles: memoryStore.deleteTemporaryFiles,
  };
}

async function loadPhotos(memoryStore: FileStore): Promise<void> {
  const cache = await caches.open(PHOTO_CACHE_NAME);
  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    if (!response) continue;
    const uri = FAKE_PHOTOS_URI + new URL(request.url).pathname.slice(1);
    await memoryStore.writeFile(uri, new Uint8Array(await response.arrayBuffer()));
  }
}

/** Ignores a `uri` outside the photos directory. Without `content`, deletes the stored copy. */
async function persistPhoto(uri: string, content: Uint8Array | undefined): Promise<void> {
  if (!uri.startsWith(FAKE_PHOTOS_URI)) return;
  const cache = await caches.open(PHOTO_CACHE_NAME);
  const path = `/${uri.slice(FAKE_PHOTOS_URI.length)}`;
  await (content ? cache.put(path, new Response(content.slice())) : cache.delete(path));
}
