import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { reactionArbitrary } from '../../../../../tests/support/arbitraries';
import { buildReaction } from '../../../../../tests/support/fixtures';
import { createTestContext } from '../../../../../tests/support/test-services';
import { selectReaction, selectReactionBatches } from './reaction-read-repository';
import { writeReactions } from './reaction-write-repository';

describe('selectReaction', () => {
  it('returns any written reaction unchanged', async () => {
    const { connection } = await createTestContext();

    await fc.assert(
      fc.asyncProperty(reactionArbitrary, async (reaction) => {
        await writeReactions(connection, [reaction]);

        expect(await selectReaction(connection, reaction.id)).toEqual(reaction);
      }),
    );
  });
});

describe('selectReactionBatches', () => {
  it('yields each reaction once when all have the same start time', async () => {
    const reactions = Array.from({ length: 1001 }, () => buildReaction());
    const { connection } = await createTestContext({ reactions });

    const ids = [];
    for await (const batch of selectReactionBatches(connection, {})) {
      ids.push(...batch.map(({ id }) => id));
    }

    expect(ids.sort()).toEqual(reactions.map(({ id }) => id).sort());
  });
});
