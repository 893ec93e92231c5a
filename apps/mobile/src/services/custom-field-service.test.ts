import { describe, expect, it } from 'vitest';
import { messages } from '@/i18n/messages';
import { listActiveFields } from '@dockleaf/core/custom-field/custom-field';
import { createCustomFieldForm } from '@dockleaf/core/custom-field/custom-field-form';
import { buildCustomField, buildReaction } from '../../../../tests/support/fixtures';
import {
  createTestContext,
  readReactions,
  type TestContext,
} from '../../../../tests/support/test-services';
import {
  addSuggestedField,
  archiveCustomField,
  loadCustomFields,
  moveCustomField,
  restoreCustomField,
  saveCustomField,
} from './custom-field-service';

const meal = buildCustomField({ name: 'Meal', order: 0 });
const archivedMood = buildCustomField({ name: 'Mood', order: 1, archived: true });
const size = buildCustomField({ name: 'Size', order: 2, type: 'choice', choices: ['S', 'M'] });
const pulse = buildCustomField({ name: 'Pulse', order: 3, type: 'number' });
const customFields = [meal, archivedMood, size, pulse];

function saveTextField(context: TestContext, fieldId: string | null, name: string) {
  return saveCustomField(context, { fieldId, formValues: { name, type: 'text', newChoices: [] } });
}

async function listActiveNames(context: TestContext) {
  return listActiveFields(await loadCustomFields(context)).map(({ name }) => name);
}

describe('saveCustomField', () => {
  it('adds a field after the others', async () => {
    const context = await createTestContext({ customFields });

    await saveTextField(context, null, ' Drink ');

    expect(await listActiveNames(context)).toEqual(['Meal', 'Size', 'Pulse', 'Drink']);
  });

  it('renames a field without moving it', async () => {
    const context = await createTestContext({ customFields });

    await saveTextField(context, meal.id, 'Last meal');

    expect(await listActiveNames(context)).toEqual(['Last meal', 'Size', 'Pulse']);
  });

  it('appends choices', async () => {
    const context = await createTestContext({ customFields: [size] });
    const formValues = { ...createCustomFieldForm(size), newChoices: [{ text: 'L' }] };

    await saveCustomField(context, { fieldId: size.id, formValues });

    expect(await loadCustomFields(context)).toEqual([{ ...size, choices: ['S', 'M', 'L'] }]);
  });

  it('refuses to change the type', async () => {
    const context = await createTestContext({ customFields });

    const result = await saveTextField(context, pulse.id, 'Pulse');

    expect(result).toEqual({ ok: false, code: 'input_invalid' });
  });

  it('adds one field when two calls with the same name overlap', async () => {
    const context = await createTestContext();

    await Promise.all([saveTextField(context, null, 'Meal'), saveTextField(context, null, 'MEAL')]);

    expect(await listActiveNames(context)).toEqual(['Meal']);
  });
});

describe('addSuggestedField', () => {
  it.each(messages.customFields.suggestions)('adds $name as a field', async (suggestion) => {
    const context = await createTestContext();

    await addSuggestedField(context, suggestion);

    expect(await loadCustomFields(context)).toMatchObject([{ ...suggestion, archived: false }]);
  });

  it('restores an archived field of the same name and type', async () => {
    const context = await createTestContext({ customFields: [archivedMood] });

    await addSuggestedField(context, { name: 'mood', type: 'text', choices: null });

    expect(await loadCustomFields(context)).toMatchObject([
      { id: archivedMood.id, archived: false },
    ]);
  });

  it('leaves an archived field of another type archived', async () => {
    const context = await createTestContext({ customFields: [archivedMood] });

    await addSuggestedField(context, { name: 'Mood', type: 'number', choices: null });

    expect(await loadCustomFields(context)).toMatchObject([archivedMood, { type: 'number' }]);
  });

  it('refuses the name of an active field', async () => {
    const context = await createTestContext({ customFields });

    const result = await addSuggestedField(context, { name: 'meal', type: 'text', choices: null });

    expect(result).toEqual({ ok: false, code: 'name_taken' });
  });
});

describe('moveCustomField', () => {
  it.each([
    { field: meal, targetIndex: 1, expectedNames: ['Size', 'Meal', 'Pulse'] },
    { field: pulse, targetIndex: 0, expectedNames: ['Pulse', 'Meal', 'Size'] },
    { field: meal, targetIndex: -1, expectedNames: ['Meal', 'Size', 'Pulse'] },
    { field: pulse, targetIndex: 3, expectedNames: ['Meal', 'Size', 'Pulse'] },
  ])('moves $field.name to index $targetIndex', async ({ field, targetIndex, expectedNames }) => {
    const context = await createTestContext({ customFields });

    await moveCustomField(context, { fieldId: field.id, targetIndex });

    expect(await listActiveNames(context)).toEqual(expectedNames);
  });
});

describe('archiveCustomField', () => {
  it('keeps the values of the field', async () => {
    const reaction = buildReaction({ customValues: [{ fieldId: meal.id, value: 'Pasta' }] });
    const context = await createTestContext({ customFields, reactions: [reaction] });

    await archiveCustomField(context, meal.id);

    expect(await readReactions(context)).toEqual([reaction]);
  });

  it('frees the name', async () => {
    const context = await createTestContext({ customFields });

    await archiveCustomField(context, meal.id);

    expect(await saveTextField(context, null, 'Meal')).toMatchObject({ ok: true });
  });
});

describe('restoreCustomField', () => {
  it('orders the field after the active ones', async () => {
    const context = await createTestContext({ customFields });

    await restoreCustomField(context, archivedMood.id);

    expect(await listActiveNames(context)).toEqual(['Meal', 'Size', 'Pulse', 'Mood']);
  });

  it('refuses when an active field has the name', async () => {
    const context = await createTestContext({ customFields });
    await saveTextField(context, null, 'MOOD');

    const result = await restoreCustomField(context, archivedMood.id);

    expect(result).toEqual({ ok: false, code: 'name_taken' });
  });
});

describe('every change', () => {
  const changesOfStoredField = {
    rename: (context: TestContext, fieldId: string) => saveTextField(context, fieldId, 'Drink'),
    move: (context: TestContext, fieldId: string) =>
      moveCustomField(context, { fieldId, targetIndex: 1 }),
    archive: archiveCustomField,
    restore: restoreCustomField,
  };
  const allChanges = {
    ...changesOfStoredField,
    add: (context: TestContext) => saveTextField(context, null, 'Drink'),
    suggestion: (context: TestContext) =>
      addSuggestedField(context, { name: 'Drink', type: 'text', choices: null }),
  };

  it.each(Object.entries(allChanges))('%s needs a subscription', async (_name, applyChange) => {
    const context = await createTestContext({ customFields, billingState: 'lapsed' });

    const result = await applyChange(context, meal.id);

    expect(result).toEqual({ ok: false, code: 'subscription_required' });
    expect(await loadCustomFields(context)).toEqual(customFields);
  });

  it.each(Object.entries(changesOfStoredField))(
    '%s reports an unknown fieldId',
    async (_name, applyChange) => {
      const context = await createTestContext({ customFields });

      expect(await applyChange(context, 'unknown')).toEqual({ ok: false, code: 'field_not_found' });
    },
  );
});
