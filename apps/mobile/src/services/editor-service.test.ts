import { describe, expect, it } from 'vitest';
import { createEmptyForm } from '@dockleaf/core/reaction/reaction-form';
import { buildFormValues, buildReaction, TEST_TIME } from '../../../../tests/support/fixtures';
import { createTestContext, readReactions } from '../../../../tests/support/test-services';
import { loadLatestDraft, saveDraft } from './draft-service';
import { loadEditorSession, saveReaction } from './editor-service';

const reaction = buildReaction();
const input = { reactionId: reaction.id, formValues: buildFormValues({ symptoms: ['rash'] }) };

describe('saveReaction', () => {
  it('requires a subscription', async () => {
    const context = await createTestContext({ billingState: 'lapsed' });

    expect(await saveReaction(context, input)).toMatchObject({ code: 'subscription_required' });
  });

  it('validates the form values', async () => {
    const context = await createTestContext();
    const formValues = buildFormValues({ symptoms: [] });

    const result = await saveReaction(context, { ...input, formValues });

    expect(result).toMatchObject({ code: 'input_invalid' });
  });

  it('replaces the child rows of an edited reaction', async () => {
    const context = await createTestContext({ reactions: [reaction] });

    await saveReaction(context, input);

    expect(await readReactions(context)).toMatchObject([{ triggers: [], symptoms: ['rash'] }]);
  });

  it('keeps createdAt on an edit', async () => {
    const context = await createTestContext({ reactions: [reaction] });

    await saveReaction(context, input);

    expect(await readReactions(context)).toMatchObject([{ createdAt: reaction.createdAt }]);
  });

  it('increases updatedAt after the clock was set back', async () => {
    const updatedAt = TEST_TIME + 1000;
    const context = await createTestContext({ reactions: [{ ...reaction, updatedAt }] });

    await saveReaction(context, input);

    expect(await readReactions(context)).toMatchObject([{ updatedAt: updatedAt + 1 }]);
  });

  it('removes only the draft of the saved reaction', async () => {
    const context = await createTestContext();
    await saveDraft(context, 'other-id', input.formValues);
    context.clock.advanceTime(1);
    await saveDraft(context, reaction.id, input.formValues);

    await saveReaction(context, input);

    expect(await loadLatestDraft(context)).toMatchObject({ reactionId: 'other-id' });
  });
});

describe('loadEditorSession', () => {
  it('repeats only the triggers and symptoms of the source', async () => {
    const source = buildReaction({
      triggers: [{ kind: 'food', detail: 'Peanut' }],
      reliefs: [{ kind: 'medication', medicationName: 'Epinephrine', dose: '0.3 mg' }],
      durationMin: 60,
      locationLabel: 'Home',
      stress: 4,
      setting: 'indoor',
      notes: 'Satay',
    });
    const context = await createTestContext({ reactions: [source] });
    const emptyForm = createEmptyForm(TEST_TIME, []);

    const session = await loadEditorSession(context, { type: 'repeat', sourceId: source.id });

    expect(session?.initialValues).toEqual({
      ...emptyForm,
      triggerKinds: ['food'],
      triggerDetails: { ...emptyForm.triggerDetails, food: 'Peanut' },
      symptoms: source.symptoms,
    });
  });

  it('prefers the draft to the stored reaction', async () => {
    const context = await createTestContext({ reactions: [reaction] });
    await saveDraft(context, reaction.id, input.formValues);

    const session = await loadEditorSession(context, { type: 'edit', reactionId: reaction.id });

    expect(session).toMatchObject({ isDraft: true, initialValues: input.formValues });
  });
});
