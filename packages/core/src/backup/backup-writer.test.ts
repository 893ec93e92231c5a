import { describe, expect, it, vi } from 'vitest';
import { createFakeFileStore } from '@dockleaf/dev/fakeFileStore';
import {
  buildCustomField,
  buildReaction,
  generatePhotoName,
  TEST_TIME,
} from '../../../../tests/support/fixtures';
import type { Reaction } from '../reaction/reaction';
import { INITIAL_SETTINGS } from '../settings/settings';
import { catchBackupError } from './backup-error';
import {
  MAX_BACKUP_FIELD_COUNT,
  MAX_BACKUP_PHOTO_COUNT,
  MAX_BACKUP_PHOTO_SIZE,
  MAX_BACKUP_REACTION_COUNT,
  MAX_DOCUMENT_SIZE,
} from './backup-format';
import { writeBackupArchive, type BackupSource } from './backup-writer';

const photoNames = [generatePhotoName(), generatePhotoName()];

async function createPhotoStore() {
  const files = createFakeFileStore();
  for (const name of photoNames) await files.writeFile(files.getFileUri('photos', name), 'pixels');
  return files;
}

async function writeArchive(
  reactions: Reaction[],
  overrides: Partial<BackupSource> = {},
  files = createFakeFileStore(),
) {
  async function* readBatches() {
    yield reactions;
  }
  const source = {
    createdAt: TEST_TIME,
    reportSettings: INITIAL_SETTINGS,
    customFields: [],
    reminders: [],
    reactionCount: reactions.length,
    reactionBatches: readBatches(),
    ...overrides,
  };
  return catchBackupError(writeBackupArchive(files, 'file:///cache/backup.zip', source, {}));
}

describe('the writer refuses what the reader would reject', () => {
  it('refuses too many reactions', async () => {
    const result = await writeArchive([], { reactionCount: MAX_BACKUP_REACTION_COUNT + 1 });

    expect(result).toMatchObject({ code: 'reaction_limit_exceeded' });
  });

  it('refuses too many fields', async () => {
    const customFields = Array(MAX_BACKUP_FIELD_COUNT + 1).fill(buildCustomField());

    expect(await writeArchive([], { customFields })).toMatchObject({ code: 'size_limit_exceeded' });
  });

  it('refuses an oversized document', async () => {
    const reaction = buildReaction({ notes: 'a'.repeat(MAX_DOCUMENT_SIZE) });

    expect(await writeArchive([reaction])).toMatchObject({ code: 'size_limit_exceeded' });
  });

  it('refuses too many photos', async () => {
    const photoFileNames = Array(MAX_BACKUP_PHOTO_COUNT + 1).fill(photoNames[0]);

    const result = await writeArchive(
      [buildReaction({ photoFileNames })],
      {},
      await createPhotoStore(),
    );

    expect(result).toMatchObject({ code: 'size_limit_exceeded' });
  });

  it('refuses an oversized photo', async () => {
    const files = await createPhotoStore();
    vi.spyOn(files, 'getFileSize').mockResolvedValue(MAX_BACKUP_PHOTO_SIZE + 1);

    const result = await writeArchive([buildReaction({ photoFileNames: photoNames })], {}, files);

    expect(result).toMatchObject({ code: 'size_limit_exceeded' });
  });
});

it('writes a photo to the file before it reads the next one', async () => {
  const files = await createPhotoStore();
  const reads = vi.spyOn(files, 'readBytes').mock;
  const appends = vi.spyOn(files, 'appendFile').mock;

  await writeArchive([buildReaction({ photoFileNames: photoNames })], {}, files);

  const firstPhotoIndex = appends.calls.findIndex(([, chunk]) =>
    Buffer.from(chunk).includes('pixels'),
  );
  expect(appends.invocationCallOrder[firstPhotoIndex]).toBeLessThan(reads.invocationCallOrder[1]!);
});
