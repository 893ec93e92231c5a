import { describe, expect, it } from 'vitest';
import { writeCustomFields } from '@/db/repositories/custom-field-repository';
import type { CustomField } from '@dockleaf/core/custom-field/custom-field';
import { buildBackupFile } from '../support/backup-fixtures';
import {
  createBackupBytes,
  readJournal,
  readStorage,
  restoreFile,
} from '../support/backup-test-services';
import { buildCustomField, buildReaction } from '../support/fixtures';
import { createTestContext, getSuccessValue } from '../support/test-services';

const meal = buildCustomField({ name: 'Meal' });

function buildChoiceField(choices: string[]) {
  return buildCustomField({ name: 'Sleep', type: 'choice', choices });
}

/** Restores one reaction that has the given value for each field of the backup. */
async function restoreFields(storedFields: CustomField[], archived: [CustomField, string][]) {
  const context = await createTestContext({ customFields: storedFields });
  const customValues = archived.map(([{ id }, value]) => ({ fieldId: id, value }));
  const file = buildBackupFile({
    customFields: archived.map(([field]) => field),
    reactions: [buildReaction({ customValues })],
  });
  const { summary } = getSuccessValue(await restoreFile(context, file));
  const { customFields, reactions } = await readJournal(context);
  return { context, file, summary, customFields, customValues: reactions[0]!.customValues };
}

describe('a field that the phone already has', () => {
  it('keeps its name, order and archived state', async () => {
    const storedField = { ...meal, name: 'Last meal', order: 4, archived: true };

    const { customFields } = await restoreFields([storedField], [[meal, 'Pasta']]);

    expect(customFields).toEqual([storedField]);
  });

  it('gains the choices that only the backup has', async () => {
    const field = buildChoiceField(['Good', 'Poor']);

    const { customFields } = await restoreFields(
      [field],
      [[{ ...field, choices: ['Fair', 'Good'] }, 'Fair']],
    );

    expect(customFields).toMatchObject([{ choices: ['Good', 'Poor', 'Fair'] }]);
  });

  it('cannot have another type in the backup', async () => {
    const context = await createTestContext({ customFields: [meal] });

    const result = await restoreFile(
      context,
      buildBackupFile({ customFields: [{ ...meal, type: 'number' }] }),
    );

    expect(result).toMatchObject({ code: 'record_invalid', location: { propertyName: 'type' } });
  });
});

describe('a new field', () => {
  it('follows the fields of the phone', async () => {
    const { customFields } = await restoreFields(
      [{ ...meal, order: 7 }],
      [[buildCustomField({ name: 'Mood' }), 'Calm']],
    );

    expect(customFields).toMatchObject([{ name: 'Meal' }, { name: 'Mood', order: 8 }]);
  });

  it('merges into an active field of the same name and type', async () => {
    const restored = await restoreFields([meal], [[buildCustomField({ name: ' MEAL ' }), 'Pasta']]);

    expect(restored).toMatchObject({
      customFields: [meal],
      customValues: [{ fieldId: meal.id, value: 'Pasta' }],
    });
  });

  it('takes the spelling of the phone for a merged choice', async () => {
    const restored = await restoreFields(
      [buildChoiceField(['Good', 'Poor'])],
      [[buildChoiceField(['GOOD', 'Fair']), 'GOOD']],
    );

    expect(restored).toMatchObject({
      customFields: [{ choices: ['Good', 'Poor', 'Fair'] }],
      customValues: [{ value: 'Good' }],
    });
  });

  it.each([
    ['on the phone', true, false],
    ['in the backup', false, true],
  ])(
    'is added under its own name when the field of the same name is archived %s',
    async (_side, isStoredArchived, archived) => {
      const { customFields } = await restoreFields(
        [{ ...meal, archived: isStoredArchived }],
        [[buildCustomField({ archived }), 'Pasta']],
      );

      expect(customFields).toMatchObject([{ name: 'Meal' }, { name: 'Meal', archived }]);
    },
  );

  it('gets a distinct name when the types differ', async () => {
    const { summary, customFields } = await restoreFields(
      [meal],
      [[buildCustomField({ type: 'number' }), '2.7']],
    );

    expect(customFields).toMatchObject([meal, { name: 'Meal (2)', type: 'number' }]);
    expect(summary.fieldRenames).toEqual([{ name: 'Meal', newName: 'Meal (2)' }]);
  });

  it('gets a name that no other field of the backup has', async () => {
    const { customFields } = await restoreFields(
      [meal],
      [
        [buildCustomField({ type: 'number' }), '1'],
        [buildCustomField({ name: 'Meal (2)' }), 'Soup'],
      ],
    );

    expect(customFields.map(({ name }) => name)).toEqual(['Meal', 'Meal (3)', 'Meal (2)']);
  });

  it('gets a name within the length limit without splitting a character', async () => {
    const name = `a${'🥜'.repeat(19)}`;

    const { customFields } = await restoreFields(
      [{ ...meal, name }],
      [[buildCustomField({ name, type: 'number' }), '1']],
    );

    expect(customFields[1]!.name).toBe(`a${'🥜'.repeat(17)} (2)`);
  });

  it('does not merge into a field that the backup also has, so both values stay', async () => {
    const restored = await restoreFields(
      [meal],
      [
        [buildCustomField({ name: 'Meal' }), 'Soup'],
        [{ ...meal, name: 'Old meal' }, 'Pasta'],
      ],
    );

    expect(restored).toMatchObject({
      customFields: [meal, { name: 'Meal (2)' }],
      customValues: [{ value: 'Soup' }, { fieldId: meal.id, value: 'Pasta' }],
    });
  });
});

describe('a second restore', () => {
  it.each([
    ['a field was merged', buildCustomField(), {}],
    ['a field got a distinct name', buildCustomField({ type: 'number' }), {}],
    ['the user renamed the merged field', buildCustomField(), { name: 'Dinner' }],
    ['the user archived the merged field', buildCustomField(), { archived: true }],
  ])('changes nothing after %s', async (_description, archivedField, userChanges) => {
    const { context, file } = await restoreFields([meal], [[archivedField, '1']]);
    await writeCustomFields(context.connection, [{ ...meal, ...userChanges }]);
    const storageBefore = await readStorage(context);

    getSuccessValue(await restoreFile(context, file));

    expect(await readStorage(context)).toEqual(storageBefore);
  });
});

it('backs up and restores a field whose combined choices exceed 20', async () => {
  const choices = Array.from({ length: 40 }, (_, index) => `Choice ${index}`);
  const { context } = await restoreFields(
    [buildChoiceField(choices.slice(0, 20))],
    [[buildChoiceField(choices.slice(20)), 'Choice 39']],
  );
  const target = await createTestContext();

  await restoreFile(target, await createBackupBytes(context));

  expect((await readJournal(target)).customFields).toMatchObject([{ choices }]);
});
