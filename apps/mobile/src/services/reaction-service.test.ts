import { describe, expect, it } from 'vitest';
import { createEditForm } from '@dockleaf/core/reaction/reaction-form';
import { MINUTE_MS } from '@dockleaf/core/time/timestamp';
import { buildFormValues, buildReaction, TEST_TIME } from '../../../../tests/support/fixtures';
import { createTestContext, readReactions } from '../../../../tests/support/test-services';
import { loadLatestDraft, saveDraft } from './draft-service';
import { deleteReaction, endReaction } from './reaction-service';

const reaction = buildReaction({ ongoing: true, startedAt: TEST_TIME });
const reactions = [reaction];

it.each([deleteReaction, endReaction])('%o requires a subscription', async (changeReaction) => {
  const context = await createTestContext({ billingState: 'lapsed', reactions });

  const result = await changeReaction(context, reaction.id);

  expect(result).toMatchObject({ code: 'subscription_required' });
  expect(await readReactions(context)).toEqual(reactions);
});

describe('deleteReaction', () => {
  it('removes the child rows', async () => {
    const context = await createTestContext({ reactions });

    await deleteReaction(context, reaction.id);

    expect(await context.connection.queryRows('SELECT * FROM reaction_triggers')).toEqual([]);
  });

  it('removes the draft of the reaction', async () => {
    const context = await createTestContext({ reactions });
    await saveDraft(context, reaction.id, buildFormValues());

    await deleteReaction(context, reaction.id);

    expect(await loadLatestDraft(context)).toBeNull();
  });
});

describe('endReaction', () => {
  it.each([
    [-3, 1],
    [0.2, 1],
    [65.9, 65],
    [10_080, 10_080],
  ])('stores %d elapsed minutes as durationMin %d', async (elapsedMinutes, durationMin) => {
    const context = await createTestContext({ reactions });
    context.clock.advanceTime(elapsedMinutes * MINUTE_MS);

    await endReaction(context, reaction.id);

    expect(await readReactions(context)).toMatchObject([{ ongoing: false, durationMin }]);
  });

  it('stores no duration past 10,080 minutes', async () => {
    const context = await createTestContext({ reactions });
    context.clock.advanceTime(10_081 * MINUTE_MS);

    const result = await endReaction(context, reaction.id);

    expect(result).toMatchObject({ code: 'duration_required' });
    expect(await readReactions(context)).toEqual(reactions);
  });

  it('keeps the duration of a reaction that has already ended', async () => {
    const context = await createTestContext({ reactions });
    await endReaction(context, reaction.id);
    context.clock.advanceTime(30 * MINUTE_MS);

    await endReaction(context, reaction.id);

    expect(await readReactions(context)).toMatchObject([{ durationMin: 1 }]);
  });

  it('also ends an unsaved edit, so that saving it keeps the duration', async () => {
    const context = await createTestContext({ reactions });
    await saveDraft(context, reaction.id, {
      ...createEditForm(reaction, [], '.'),
      notes: 'Edited',
    });
    context.clock.advanceTime(30 * MINUTE_MS);

    await endReaction(context, reaction.id);

    expect(await loadLatestDraft(context)).toMatchObject({
      formValues: { ongoing: false, durationMin: '30', notes: 'Edited' },
    });
  });
});
