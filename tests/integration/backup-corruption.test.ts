import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { expect, it } from 'vitest';
import { createEditForm } from '@dockleaf/core/reaction/reaction-form';
import { createReactionFormSchema } from '@dockleaf/core/reaction/reaction-form-schema';
import { readBackupV1 } from '../fixtures/backup-v1';
import { readBackupJson } from '../support/backup-fixtures';
import {
  createBackupBytes,
  readJournal,
  readStorage,
  restoreFile,
} from '../support/backup-test-services';
import { buildReaction } from '../support/fixtures';
import { createTestContext, readReactions, type TestContext } from '../support/test-services';

const RUN_COUNT = 300;

const file = readBackupV1();
const storedReaction = buildReaction();

const offsetArbitrary = fc.noBias(
  fc.oneof(
    fc.nat(file.length - 1),
    // The central directory, which a uniform offset would rarely hit.
    fc.integer({ min: file.length - 300, max: file.length - 1 }),
  ),
);

/** Removes, inserts or overwrites bytes, flips a bit, or cuts off the end. */
const damagedFileArbitrary = fc.oneof(
  fc
    .tuple(offsetArbitrary, fc.nat(8), fc.uint8Array({ maxLength: 8 }))
    .map(([offset, removedCount, inserted]) =>
      Buffer.concat([file.slice(0, offset), inserted, file.slice(offset + removedCount)]),
    ),
  fc
    .tuple(offsetArbitrary, fc.nat(7))
    .map(([offset, bit]) =>
      file.map((byte, index) => (index === offset ? byte ^ (1 << bit) : byte)),
    ),
  offsetArbitrary.map((offset) => file.slice().fill(0xff, offset, offset + 4)),
  offsetArbitrary.map((offset) => file.slice(0, offset)),
);

/** Replaces or deletes one value of the JSON, in an archive whose checksums are correct. */
const editedFileArbitrary = fc
  .tuple(
    fc.noBias(fc.nat()),
    fc.oneof(
      fc.constantFrom(undefined, null, '', ' ', 0, -1, 1.5, 1e300, true, [], 'a'.repeat(3000)),
      fc.jsonValue({ maxDepth: 1 }),
    ),
  )
  .map(([valueIndex, replacement]) => {
    const json = readBackupJson(file);
    const properties = listProperties(json);
    const { parent, key } = properties[valueIndex % properties.length]!;
    parent[key] = replacement;
    return zipSync({ ...unzipSync(file), 'journal.json': strToU8(JSON.stringify(json)) });
  });

function listProperties(value: unknown): { parent: Record<string, unknown>; key: string }[] {
  if (typeof value !== 'object' || value === null) return [];
  const parent = value as Record<string, unknown>;
  return Object.keys(parent).flatMap((key) => [{ parent, key }, ...listProperties(parent[key])]);
}

/** Each file must be rejected with nothing changed, or be restored and pass `verifyJournal`. */
async function restoreEachFile(
  files: fc.Arbitrary<Uint8Array>,
  verifyJournal: (context: TestContext) => Promise<void>,
) {
  const outcomes = new Set<boolean>();
  let context = await createTestContext({ reactions: [storedReaction] });
  const storageBefore = await readStorage(context);

  const property = fc.asyncProperty(files, async (corruptedFile) => {
    const { ok } = await restoreFile(context, corruptedFile);
    outcomes.add(ok);
    if (ok) {
      await verifyJournal(context);
      context = await createTestContext({ reactions: [storedReaction] });
    } else {
      expect(await readStorage(context)).toEqual(storageBefore);
    }
  });
  await fc.assert(property, { numRuns: RUN_COUNT, endOnFailure: true });
  expect(outcomes).toEqual(new Set([true, false]));
}

it('rejects damaged bytes, or restores exactly the original journal', async () => {
  const reference = await createTestContext({ reactions: [storedReaction] });
  await restoreFile(reference, file);
  const expectedJournal = await readJournal(reference);

  await restoreEachFile(damagedFileArbitrary, async (context) => {
    expect(await readJournal(context)).toEqual(expectedJournal);
  });
});

it('rejects edited JSON, or restores a journal that the Editor and the next restore accept', async () => {
  await restoreEachFile(editedFileArbitrary, async (context) => {
    const { customFields } = await readJournal(context);
    const formSchema = createReactionFormSchema({
      currentTime: Infinity,
      customFields,
      decimalSeparator: '.',
    });
    for (const reaction of await readReactions(context)) {
      expect(reaction).toMatchObject(formSchema.parse(createEditForm(reaction, customFields, '.')));
    }
    expect(await restoreFile(context, await createBackupBytes(context))).toMatchObject({
      ok: true,
    });
  });
});
