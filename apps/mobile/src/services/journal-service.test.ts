import { describe, expect, it, vi } from 'vitest';
import { EMPTY_FILTERS, type JournalFilters } from '@dockleaf/core/journal/journal-filters';
import { groupPagesByMonth, type JournalCursor } from '@dockleaf/core/journal/journal-page';
import { SYMPTOM_KINDS, TRIGGER_KINDS, type Reaction } from '@dockleaf/core/reaction/reaction';
import { generateSampleReactions } from '@dockleaf/dev/sampleReactions';
import {
  buildCustomField,
  buildReaction,
  buildReactionAt,
  TEST_TIME,
  TEST_TIME_ZONE,
} from '../../../../tests/support/fixtures';
import { createTestContext, type TestContext } from '../../../../tests/support/test-services';
import { JOURNAL_PAGE_SIZE, loadDailySeverities, loadJournalPage } from './journal-service';

const mealField = buildCustomField();

function loadPage(
  context: TestContext,
  filters: Partial<JournalFilters> = {},
  cursor: JournalCursor | null = null,
) {
  const query = { ...context.stores.locale.getState(), filters: { ...EMPTY_FILTERS, ...filters } };
  return loadJournalPage(context, query, cursor);
}

async function filterReactions(reactions: Reaction[], filters: Partial<JournalFilters>) {
  const context = await createTestContext({ reactions, customFields: [mealField] });
  return (await loadPage(context, filters)).reactions;
}

describe('paging', () => {
  const reactions = generateSampleReactions({
    reactionCount: JOURNAL_PAGE_SIZE + 5,
    currentTime: TEST_TIME,
    timeZone: TEST_TIME_ZONE,
  });

  it('returns every reaction once, newest first', async () => {
    const context = await createTestContext({ reactions });

    const firstPage = await loadPage(context);
    const secondPage = await loadPage(context, {}, firstPage.nextCursor);

    expect([...firstPage.reactions, ...secondPage.reactions]).toEqual(reactions.toReversed());
  });

  it('loads a full page with two queries', async () => {
    const context = await createTestContext({ reactions });
    const queryRows = vi.spyOn(context.connection, 'queryRows');

    await loadPage(context);

    expect(queryRows).toHaveBeenCalledTimes(2);
  });

  it('counts the unloaded reactions of the last month', async () => {
    const mayReactions = Array.from({ length: JOURNAL_PAGE_SIZE + 5 }, () => buildReaction());
    const aprilReaction = buildReactionAt('2027-04-30T23:59');
    const context = await createTestContext({ reactions: [...mayReactions, aprilReaction] });

    const months = groupPagesByMonth([await loadPage(context)], TEST_TIME_ZONE);

    expect(months).toMatchObject([{ startDate: '2027-05-01', totalCount: mayReactions.length }]);
  });
});

describe('filters', () => {
  it('includes both local days of a date range and nothing outside it', async () => {
    const included = ['2027-05-10T23:59', '2027-05-01T00:00'].map((time) => buildReactionAt(time));
    const excluded = ['2027-05-11T00:00', '2027-04-30T23:59'].map((time) => buildReactionAt(time));
    const range = { startDate: '2027-05-01', endDate: '2027-05-10' };

    const matches = await filterReactions([...included, ...excluded], {
      dates: { type: 'custom', range },
    });

    expect(matches).toEqual(included);
  });

  it.each(TRIGGER_KINDS)(
    'combines the trigger %s with any of two symptoms',
    async (triggerKind) => {
      const reactions = TRIGGER_KINDS.flatMap((kind) =>
        SYMPTOM_KINDS.map((symptom, index) =>
          buildReaction({
            triggers: [{ kind, detail: null }],
            symptoms: [symptom],
            startedAt: index,
          }),
        ),
      );

      const matches = await filterReactions(reactions, {
        triggerKinds: [triggerKind],
        symptomKinds: ['rash', 'breathing_trouble'],
      });

      expect(matches).toMatchObject([
        { triggers: [{ kind: triggerKind }], symptoms: ['breathing_trouble'] },
        { triggers: [{ kind: triggerKind }], symptoms: ['rash'] },
      ]);
    },
  );

  it('matches a trigger name exactly', async () => {
    const reactions = ['dog, CAT', 'Cattle'].map((detail) =>
      buildReaction({ triggers: [{ kind: 'dander', detail }] }),
    );

    const matches = await filterReactions(reactions, {
      triggerName: { kind: 'dander', key: 'cat', label: 'Cat' },
    });

    expect(matches).toEqual([reactions[0]]);
  });
});

describe('search', () => {
  const target = buildReaction({
    triggers: [{ kind: 'food', detail: 'Crème brûlée' }],
    symptoms: ['breathing_trouble'],
    reliefs: [{ kind: 'medication', medicationName: 'Cetirizine', dose: '2.5 mg' }],
    locationLabel: 'Bistro',
    notes: '70% cocoa, batch_12',
    customValues: [{ fieldId: mealField.id, value: 'Dinner' }],
  });
  const reactions = [target, buildReaction()];

  it.each([
    'creme',
    ' BRÛLÉE ',
    'food',
    'breathing trouble',
    'cetiri',
    '2,5',
    'bistro',
    'dinner',
    '%',
    '_',
    'cocoa bistro',
  ])('finds only the reaction that contains %j', async (searchText) => {
    expect(await filterReactions(reactions, { searchText })).toEqual([target]);
  });

  it('requires every term', async () => {
    expect(await filterReactions(reactions, { searchText: 'creme pollen' })).toEqual([]);
  });

  it('combines with the filters', async () => {
    const filters: Partial<JournalFilters> = { searchText: 'creme', triggerKinds: ['pollen'] };

    expect(await filterReactions(reactions, filters)).toEqual([]);
  });
});

describe('loadDailySeverities', () => {
  it('returns the worst severity of each local day', async () => {
    const context = await createTestContext({
      reactions: [
        buildReactionAt('2027-05-10T08:00', { severity: 2 }),
        buildReactionAt('2027-05-10T23:59', { severity: 4 }),
      ],
    });
    const range = { startDate: '2027-05-10', endDate: '2027-05-11' };

    expect(await loadDailySeverities(context, range, TEST_TIME_ZONE)).toEqual([
      { date: '2027-05-10', worstSeverity: 4 },
      { date: '2027-05-11', worstSeverity: null },
    ]);
  });
});
