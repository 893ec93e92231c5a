import { strFromU8, unzipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { readBackupV1 } from '../fixtures/backup-v1';
import { BACKUP_TIME } from '../support/backup-fixtures';
import { createBackupBytes, readJournal, restoreFile } from '../support/backup-test-services';
import { parseLocalTime } from '../support/fixtures';
import { createTestContext, getSuccessValue } from '../support/test-services';

async function restoreBackupV1() {
  const context = await createTestContext({ currentTime: BACKUP_TIME });
  getSuccessValue(await restoreFile(context, readBackupV1()));
  return { context, ...(await readJournal(context)) };
}

/** Leaves out the photo names, which a restore replaces. */
function readEntryContents(file: Uint8Array) {
  const { 'journal.json': document, ...photos } = unzipSync(file);
  const json = JSON.parse(strFromU8(document!).replace(/[\da-f-]{36}\.jpg/g, ''));
  return { json, photos: Object.values(photos) };
}

describe('the committed version 1 backup', () => {
  it('restores a reaction with every field', async () => {
    const { reactions } = await restoreBackupV1();

    expect(reactions[1]).toMatchObject({
      startedAt: parseLocalTime('2027-04-17T19:40'),
      severity: 5,
      durationMin: 90,
      locationLabel: 'Thai restaurant',
      stress: 0,
      setting: 'indoor',
      notes: 'Lips tingled after the "satay".\nAlso had crème brûlée, 花生 🥜',
      triggers: [{ kind: 'food', detail: 'Peanut, shrimp' }],
      symptoms: ['rash', 'swelling', 'breathing_trouble'],
      reliefs: [
        { medicationName: 'Epinephrine', dose: '0.3 mg' },
        { medicationName: 'Cetirizine', dose: null },
        { kind: 'removed_trigger' },
      ],
      customValues: [{ value: 'Satay' }, { value: '-2.7' }, { value: 'no' }, { value: 'Poor' }],
      photos: [expect.stringContaining('JFIF'), expect.stringContaining('JFIF')],
    });
  });

  it('restores an archived field as archived', async () => {
    const { customFields } = await restoreBackupV1();

    expect(customFields.filter(({ archived }) => archived)).toMatchObject([{ name: 'Meal' }]);
  });

  it('restores a disabled reminder as disabled', async () => {
    const { reminders } = await restoreBackupV1();

    expect(reminders).toMatchObject([
      { label: 'Morning check', time: '08:00', weekdays: [2, 3, 4, 5, 6], enabled: true },
      { time: '21:30', enabled: false },
    ]);
  });

  it('is what the app still writes for the same journal', async () => {
    const { context } = await restoreBackupV1();

    expect(readEntryContents(await createBackupBytes(context))).toEqual(
      readEntryContents(readBackupV1()),
    );
  });
});
