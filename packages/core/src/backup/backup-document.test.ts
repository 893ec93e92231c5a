import { describe, expect, it } from 'vitest';
import { buildBackupJson } from '../../../../tests/support/backup-fixtures';
import {
  buildCustomField,
  buildReaction,
  buildReminder,
  generatePhotoName,
} from '../../../../tests/support/fixtures';
import { parseBackupDocument } from './backup-document';
import { catchBackupError } from './backup-error';
import { MAX_BACKUP_FIELD_COUNT, MAX_BACKUP_REACTION_COUNT } from './backup-format';

const numberField = buildCustomField({ name: 'Peak flow', type: 'number' });
const choiceField = buildCustomField({ name: 'Sleep', type: 'choice', choices: ['Good', 'Poor'] });
const customFields = [numberField, choiceField];
const rest = { kind: 'rest', medicationName: null, dose: null };
const dust = { kind: 'dust', detail: null };

function parseJson(json: unknown) {
  return catchBackupError(parseBackupDocument(json, async () => {}));
}

function parseReaction(overrides: object) {
  return parseJson(buildBackupJson({ customFields, reactions: [buildReaction(overrides)] }));
}

describe('the document', () => {
  it.each([
    ['null', 'file_foreign', null],
    ['the JSON of another app', 'file_foreign', { version: 7, entries: [] }],
    ['version 2 with another layout', 'version_too_new', { format: 'dockleaf-backup', version: 2 }],
    ['version 0', 'document_malformed', buildBackupJson({ version: 0 })],
    ['no list of reactions', 'document_malformed', buildBackupJson({ reactions: undefined })],
    [
      '11 reminders',
      'document_malformed',
      buildBackupJson({ reminders: Array.from({ length: 11 }, () => buildReminder()) }),
    ],
  ])('is rejected: %s with %s', async (_description, code, json) => {
    expect(await parseJson(json)).toMatchObject({ code });
  });

  it('is rejected for its reaction count before any reaction is validated', async () => {
    const reactions = Array(MAX_BACKUP_REACTION_COUNT + 1).fill(null);

    expect(await parseJson(buildBackupJson({ reactions }))).toMatchObject({
      code: 'reaction_limit_exceeded',
    });
  });

  it('is rejected for its field count', async () => {
    const fields = Array.from({ length: MAX_BACKUP_FIELD_COUNT + 1 }, () =>
      buildCustomField({ archived: true }),
    );

    expect(await parseJson(buildBackupJson({ customFields: fields }))).toMatchObject({
      code: 'size_limit_exceeded',
    });
  });
});

describe('a reaction', () => {
  it.each([
    ['id', '../settings'],
    ['startedAt', 9e15],
    ['updatedAt', '2027-05-12'],
    ['severity', 6],
    ['severity', undefined],
    ['durationMin', 0],
    ['stress', 2.5],
    ['notes', 'a'.repeat(2001)],
    ['triggers', [{ kind: 'latex', detail: null }]],
    ['triggers', [dust, dust]],
    ['symptoms', 'rash'],
    ['reliefs', [rest, rest]],
    ['reliefs', [{ ...rest, dose: '10 mg' }]],
    ['reliefs', Array(11).fill({ ...rest, kind: 'medication' })],
    ['customValues', [{ fieldId: buildCustomField().id, value: '1' }]],
    ['customValues', [{ fieldId: numberField.id, value: '12abc' }]],
    ['customValues', [{ fieldId: numberField.id, value: '' }]],
    ['customValues', [{ fieldId: choiceField.id, value: 'Fair' }]],
    ['customValues', Array(2).fill({ fieldId: numberField.id, value: '1' })],
    ['photoFileNames', ['../SQLite/dockleaf.db']],
    ['photoFileNames', Array.from({ length: 5 }, generatePhotoName)],
    ['photoFileNames', Array(2).fill(generatePhotoName())],
  ])('is rejected for an invalid %s (case %#)', async (propertyName, value) => {
    expect(await parseReaction({ [propertyName]: value })).toMatchObject({
      location: { listName: 'reactions', propertyName },
    });
  });

  it('is rejected when it is ongoing and has a duration', async () => {
    expect(await parseReaction({ ongoing: true, durationMin: 5 })).toMatchObject({
      location: { propertyName: 'durationMin' },
    });
  });

  it('is rejected without a trigger, symptom or note', async () => {
    expect(await parseReaction({ triggers: [], symptoms: [], notes: ' ' })).toMatchObject({
      code: 'record_invalid',
    });
  });

  it('is rejected when an earlier one has its ID in another letter case', async () => {
    const reaction = buildReaction();
    const reactions = [reaction, { ...reaction, id: reaction.id.toUpperCase() }];

    expect(await parseJson(buildBackupJson({ reactions }))).toMatchObject({
      location: { index: 1, propertyName: 'id' },
    });
  });

  it('gets its kinds in the order of the app', async () => {
    const food = { kind: 'food', detail: 'Kiwi' };

    const result = await parseReaction({ triggers: [dust, food], symptoms: ['swelling', 'rash'] });

    expect(result).toMatchObject({
      value: { reactions: [{ triggers: [food, dust], symptoms: ['rash', 'swelling'] }] },
    });
  });

  it('loses the characters that SQLite on iOS cannot store', async () => {
    expect(await parseReaction({ notes: 'before\u0000after' })).toMatchObject({
      value: { reactions: [{ notes: 'beforeafter' }] },
    });
  });
});

describe('a custom field', () => {
  it.each([
    ['name', { name: ' ' }],
    ['name', { name: 'PEAK FLOW' }],
    ['type', { type: 'date' }],
    ['choices', { type: 'choice', choices: null }],
    ['choices', { type: 'choice', choices: ['Good'] }],
    ['choices', { type: 'choice', choices: ['Good', 'good'] }],
    ['choices', { type: 'text', choices: ['Good', 'Poor'] }],
  ])('is rejected for its %s in %j', async (propertyName, overrides: object) => {
    const json = buildBackupJson({ customFields: [numberField, buildCustomField(overrides)] });

    expect(await parseJson(json)).toMatchObject({
      location: { listName: 'customFields', index: 1, propertyName },
    });
  });
});

describe('a reminder', () => {
  it.each([
    ['time', '24:00'],
    ['weekdays', []],
    ['weekdays', [0]],
    ['enabled', 'yes'],
  ])('is rejected when %s is %j', async (propertyName, value) => {
    const json = buildBackupJson({ reminders: [buildReminder({ [propertyName]: value })] });

    expect(await parseJson(json)).toMatchObject({
      location: { listName: 'reminders', propertyName },
    });
  });
});
