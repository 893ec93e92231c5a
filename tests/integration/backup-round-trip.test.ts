import { randomBytes } from 'node:crypto';
import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import {
  CUSTOM_FIELD_TYPES,
  getNameKey,
  type CustomField,
} from '@dockleaf/core/custom-field/custom-field';
import { fieldNameSchema } from '@dockleaf/core/custom-field/custom-field-schema';
import { listAllowedValues } from '@dockleaf/core/custom-field/custom-value';
import { EXPORT_FORMATS } from '@dockleaf/core/settings/settings';
import { WEEKDAYS } from '@dockleaf/core/time/weekday';
import { generateSampleReactions } from '@dockleaf/dev/sampleReactions';
import { reactionArbitrary, storedTextArbitrary } from '../support/arbitraries';
import {
  createBackupBytes,
  readJournal,
  readStorage,
  restoreFile,
} from '../support/backup-test-services';
import {
  buildCustomField,
  buildReaction,
  buildReminder,
  generatePhotoName,
  TEST_TIME,
  TEST_TIME_ZONE,
} from '../support/fixtures';
import { writeNamedPhoto } from '../support/photo-test-services';
import { createTestContext, getSuccessValue, type TestContext } from '../support/test-services';

const nameArbitrary = storedTextArbitrary.map((text) => fieldNameSchema.parse(text));

const fieldsArbitrary = fc
  .uniqueArray(
    fc.record({
      name: nameArbitrary,
      type: fc.constantFrom(...CUSTOM_FIELD_TYPES),
      choices: fc.uniqueArray(nameArbitrary, { minLength: 2, selector: getNameKey }),
      archived: fc.boolean(),
    }),
    { maxLength: 5, selector: ({ name }) => getNameKey(name) },
  )
  .map((fields) =>
    fields.map(({ choices, ...field }, order) =>
      buildCustomField({ ...field, order, choices: field.type === 'choice' ? choices : null }),
    ),
  );

const reminderArbitrary = fc
  .record({
    label: fc.option(storedTextArbitrary, { nil: '' }),
    time: fc.constantFrom('00:00', '08:05', '23:59'),
    weekdays: fc.subarray([...WEEKDAYS], { minLength: 1 }),
    enabled: fc.boolean(),
  })
  .map(buildReminder);

function createValueArbitrary(field: CustomField) {
  const allowedValues = listAllowedValues(field);
  if (allowedValues) return fc.constantFrom(...allowedValues);
  return field.type === 'number'
    ? fc.integer().map((value) => String(value / 1000))
    : storedTextArbitrary;
}

function createReactionArbitrary(fields: CustomField[]) {
  const customValuesArbitrary = fc
    .shuffledSubarray(fields)
    .chain((usedFields) =>
      fc.tuple(
        ...usedFields.map((field) =>
          createValueArbitrary(field).map((value) => ({ fieldId: field.id, value })),
        ),
      ),
    );
  return fc
    .tuple(reactionArbitrary, customValuesArbitrary, fc.nat(4))
    .map(([reaction, customValues, photoCount]) => ({
      ...reaction,
      customValues,
      photoFileNames: Array.from({ length: photoCount }, generatePhotoName),
    }));
}

const journalArbitrary = fieldsArbitrary.chain((customFields) =>
  fc.record({
    customFields: fc.constant(customFields),
    reactions: fc.array(createReactionArbitrary(customFields), { maxLength: 8 }),
    reminders: fc.array(reminderArbitrary, { maxLength: 10 }),
    settings: fc.record({
      reportName: fc.option(storedTextArbitrary, { nil: '' }),
      lastExportFormat: fc.constantFrom(...EXPORT_FORMATS),
    }),
  }),
);

/** The content of each photo is its original name. */
async function createPopulatedContext(journal: Parameters<typeof createTestContext>[0]) {
  const context = await createTestContext(journal);
  for (const { photoFileNames } of journal?.reactions ?? []) {
    for (const fileName of photoFileNames) await writeNamedPhoto(context, fileName, fileName);
  }
  return context;
}

async function expectRoundTrip(source: TestContext, repackFile = (file: Uint8Array) => file) {
  const target = await createTestContext();
  getSuccessValue(await restoreFile(target, repackFile(await createBackupBytes(source))));
  expect(await readJournal(target)).toEqual(await readJournal(source));
}

describe('any journal', () => {
  it('is equal after a restore into an empty database', async () => {
    await fc.assert(
      fc.asyncProperty(journalArbitrary, async (journal) =>
        expectRoundTrip(await createPopulatedContext(journal)),
      ),
    );
  });

  it('is unchanged by a second restore, into an empty database or any other journal', async () => {
    const targetArbitrary = fc.option(journalArbitrary, { nil: undefined });
    await fc.assert(
      fc.asyncProperty(journalArbitrary, targetArbitrary, async (sourceJournal, targetJournal) => {
        const file = await createBackupBytes(await createPopulatedContext(sourceJournal));
        const target = await createPopulatedContext(targetJournal);
        await restoreFile(target, file);
        const storageBefore = await readStorage(target);

        getSuccessValue(await restoreFile(target, file));

        expect(await readStorage(target)).toEqual(storageBefore);
      }),
      { numRuns: 50 },
    );
  });
});

it('restores a journal of several batches', async () => {
  const reactions = generateSampleReactions({
    reactionCount: 2100,
    currentTime: TEST_TIME,
    timeZone: TEST_TIME_ZONE,
  });

  await expectRoundTrip(await createPopulatedContext({ reactions }));
});

describe('a photo of several chunks that contains ZIP signatures', () => {
  async function createContextWithPhoto() {
    const fileName = generatePhotoName();
    const context = await createPopulatedContext({
      reactions: [buildReaction({ photoFileNames: [fileName] })],
    });
    const signatures = Buffer.from('PK\x03\x04 PK\x07\x08 PK\x01\x02 PK\x05\x06');
    await writeNamedPhoto(context, fileName, Buffer.concat([randomBytes(1_200_000), signatures]));
    return context;
  }

  it('is restored intact', async () => {
    await expectRoundTrip(await createContextWithPhoto());
  });

  it('is restored intact after another program compressed it', async () => {
    await expectRoundTrip(await createContextWithPhoto(), (file) => zipSync(unzipSync(file)));
  });
});
