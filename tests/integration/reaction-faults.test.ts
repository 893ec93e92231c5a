import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { saveReaction } from '@/services/editor-service';
import { deleteReaction, endReaction, loadReactionDetail } from '@/services/reaction-service';
import { createEditForm } from '@dockleaf/core/reaction/reaction-form';
import { reactionArbitrary } from '../support/arbitraries';
import { buildFormValues, buildReaction } from '../support/fixtures';
import { injectStatementFailure } from '../support/test-connection';
import { createTestContext, readReactions, type TestContext } from '../support/test-services';

const reaction = buildReaction({ ongoing: true });
const formValues = buildFormValues({ triggerKinds: ['food', 'dust'], reliefKinds: ['rest'] });

const OPERATIONS: Record<string, (context: TestContext) => Promise<unknown>> = {
  create: (context) => saveReaction(context, { reactionId: 'new-id', formValues }),
  edit: (context) => saveReaction(context, { reactionId: reaction.id, formValues }),
  end: (context) => endReaction(context, reaction.id),
  delete: (context) => deleteReaction(context, reaction.id),
};

async function countStatements(runOperation: (context: TestContext) => Promise<unknown>) {
  const context = await createTestContext({ reactions: [reaction] });
  let statementCount = 0;
  injectStatementFailure(context.connection, () => {
    statementCount += 1;
    return false;
  });
  await runOperation(context);
  return statementCount;
}

describe('a failing statement', () => {
  it.each(Object.entries(OPERATIONS))(
    'leaves the journal as before at any point of %s',
    async (_, runOperation) => {
      expect.hasAssertions();
      const statementCount = await countStatements(runOperation);
      for (let failingIndex = 0; failingIndex < statementCount; failingIndex += 1) {
        const context = await createTestContext({ reactions: [reaction] });
        injectStatementFailure(context.connection, (_sql, index) => index === failingIndex);

        await expect(runOperation(context)).rejects.toThrow('Injected failure');

        expect(await readReactions(context)).toEqual([reaction]);
      }
    },
  );
});

describe('overlapping saves, deletes and reads', () => {
  it('never expose a mix of two versions of a reaction', async () => {
    const reactionId = reaction.id;
    const versionsArbitrary = fc.array(reactionArbitrary, { minLength: 2, maxLength: 5 });

    await fc.assert(
      fc.asyncProperty(versionsArbitrary, async (versions) => {
        const context = await createTestContext();
        const forms = versions.map((version) => createEditForm(version, [], '.'));

        const details = await Promise.all(
          forms.map(async (form) => {
            await saveReaction(context, { reactionId, formValues: form });
            const detail = await loadReactionDetail(context, reactionId);
            await deleteReaction(context, reactionId);
            return detail;
          }),
        );

        for (const detail of details) {
          expect(forms).toContainEqual(createEditForm(detail!.reaction, [], '.'));
        }
      }),
      { numRuns: 25 },
    );
  });
});
