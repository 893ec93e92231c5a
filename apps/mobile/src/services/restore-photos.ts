import { estimateWork } from '@dockleaf/core/backup/backup-progress';
import { extractBackupPhoto, type BackupArchive } from '@dockleaf/core/backup/backup-reader';
import type { AdvanceProgress } from '@dockleaf/core/progress';
import type { Reaction } from '@dockleaf/core/reaction/reaction';

interface PhotoRename {
  archivedName: string;
  fileName: string;
}

/**
 * Gives each photo a new name, so that a name in the archive cannot select a path or overwrite a
 * photo on the phone.
 */
export function renamePhotos(
  archivedReactions: Reaction[],
  generateId: () => string,
): { reactions: Reaction[]; photoRenames: PhotoRename[] } {
  const photoRenames: PhotoRename[] = [];

  function renamePhoto(archivedName: string): string {
    const fileName = `${generateId()}.jpg`;
    photoRenames.push({ archivedName, fileName });
    return fileName;
  }

  const reactions = archivedReactions.map((reaction) => ({
    ...reaction,
    photoFileNames: reaction.photoFileNames.map(renamePhoto),
  }));
  return { reactions, photoRenames };
}

export async function extractPhotos(
  archive: BackupArchive,
  photoRenames: PhotoRename[],
  advanceProgress: AdvanceProgress,
): Promise<void> {
  for (const { archivedName, fileName } of photoRenames) {
    await extractBackupPhoto(archive, archivedName, archive.files.getFileUri('photos', fileName));
    await advanceProgress(estimateWork({ photoCount: 1 }));
  }
}
