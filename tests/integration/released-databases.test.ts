import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, describe, expect, it } from 'vitest';
import { createDatabase } from '@/db/database';
import { SCHEMA_MIGRATIONS } from '@/db/migration-runner';
import { selectCustomFields } from '@/db/repositories/custom-field-repository';
import { selectDrafts } from '@/db/repositories/draft-repository';
import { selectEntitlement } from '@/db/repositories/entitlement-repository';
import type { ReactionCriteria } from '@/db/repositories/reaction-criteria';
import { selectReactions } from '@/db/repositories/reaction-read-repository';
import { selectReminders } from '@/db/repositories/reminder-repository';
import { selectSettings } from '@/db/repositories/settings-repository';
import { parseSearchTerms } from '@dockleaf/core/journal/search-text';
import { parseTriggerNames } from '@dockleaf/core/reaction/trigger-names';
import { openTestConnection } from '../support/test-connection';

const SCHEMA_VERSIONS = SCHEMA_MIGRATIONS.map((_, index) => index + 1);

/** Each relies on a column that is derived when a reaction is written. */
const DERIVED_COLUMN_CRITERIA: ReactionCriteria[] = [
  { searchTerms: parseSearchTerms('CREME') },
  { triggerKinds: ['food'], symptomKinds: ['breathing_trouble'] },
  { triggerName: parseTriggerNames({ kind: 'food', detail: 'Shrimp' })[0] },
];

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'dockleaf-test-'));
afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

describe.each(SCHEMA_VERSIONS)('the committed database of schema version %d', (version) => {
  const fixturePath = path.join(__dirname, `../fixtures/database-v${version}`);

  function openDatabaseCopy() {
    const copyPath = path.join(mkdtempSync(temporaryDirectory + path.sep), 'dockleaf.db');
    copyFileSync(`${fixturePath}.db`, copyPath);
    return createDatabase(async () => openTestConnection(copyPath));
  }

  it('opens whole', async () => {
    const contents = await openDatabaseCopy().runExclusive(async (connection) => ({
      reactions: await selectReactions(connection, {}),
      customFields: await selectCustomFields(connection),
      reminders: await selectReminders(connection),
      drafts: await selectDrafts(connection),
      settings: await selectSettings(connection),
      entitlement: await selectEntitlement(connection),
    }));

    expect(contents).toEqual(JSON.parse(readFileSync(`${fixturePath}.json`, 'utf8')));
  });

  it.each(DERIVED_COLUMN_CRITERIA)('finds the newest match of %j', async (criteria) => {
    const matches = await openDatabaseCopy().runExclusive((connection) =>
      selectReactions(connection, criteria),
    );

    expect(matches[0]).toMatchObject({ locationLabel: 'Thai restaurant' });
  });
});
