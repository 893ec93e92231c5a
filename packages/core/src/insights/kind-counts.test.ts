import { describe, expect, it } from 'vitest';
import { buildReaction } from '../../../../tests/support/fixtures';
import type { SymptomKind, TriggerKind } from '../reaction/reaction';
import { rankPairs, rankReliefKinds, rankTriggerKinds } from './kind-counts';

function buildPairReaction(kind: TriggerKind, ...symptoms: SymptomKind[]) {
  return buildReaction({ triggers: [{ kind, detail: null }], symptoms });
}

describe('rankTriggerKinds', () => {
  it('lists the logged kinds by count, then in the order of TRIGGER_KINDS', () => {
    const kinds = ['dust', 'weather', 'weather', 'food'] as const;

    expect(rankTriggerKinds(kinds.map((kind) => buildPairReaction(kind)))).toEqual([
      { kind: 'weather', count: 2 },
      { kind: 'food', count: 1 },
      { kind: 'dust', count: 1 },
    ]);
  });
});

describe('rankReliefKinds', () => {
  it('counts a reaction with two medications once', () => {
    const reliefs = ['Cetirizine', 'Epinephrine'].map((medicationName) => ({
      kind: 'medication' as const,
      medicationName,
      dose: null,
    }));

    expect(rankReliefKinds([buildReaction({ reliefs })])).toEqual([
      { kind: 'medication', count: 1 },
    ]);
  });
});

describe('rankPairs', () => {
  it('does not pair a trigger with the symptom of another reaction', () => {
    const reactions = [buildPairReaction('food'), buildReaction({ triggers: [] })];

    expect(rankPairs(reactions)).toEqual([]);
  });

  it('orders ties by trigger kind, then by symptom kind', () => {
    const pairs = rankPairs([
      buildPairReaction('dust', 'rash', 'congestion'),
      buildPairReaction('dust', 'congestion'),
      buildPairReaction('food', 'swelling'),
      buildPairReaction('food', 'rash'),
    ]);

    expect(pairs).toEqual([
      { triggerKind: 'dust', symptomKind: 'congestion', count: 2 },
      { triggerKind: 'food', symptomKind: 'rash', count: 1 },
      { triggerKind: 'food', symptomKind: 'swelling', count: 1 },
      { triggerKind: 'dust', symptomKind: 'rash', count: 1 },
    ]);
  });
});
