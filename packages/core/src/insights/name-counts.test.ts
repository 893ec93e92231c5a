import { describe, expect, it } from 'vitest';
import { buildReaction } from '../../../../tests/support/fixtures';
import type { Severity } from '../reaction/reaction';
import { rankMedications, rankTriggerNames } from './name-counts';

function buildFoodReaction(detail: string | null, severity: Severity = 3) {
  return buildReaction({ severity, triggers: [{ kind: 'food', detail }] });
}

function rankFoodDetails(...details: (string | null)[]) {
  return rankTriggerNames(details.map((detail) => buildFoodReaction(detail)));
}

function buildMedicatedReaction(...medications: [name: string | null, dose: string | null][]) {
  return buildReaction({
    reliefs: medications.map(([medicationName, dose]) => ({
      kind: 'medication',
      medicationName,
      dose,
    })),
  });
}

describe('rankTriggerNames', () => {
  it('merges spellings that differ in case or spacing', () => {
    expect(rankFoodDetails('Peanut', 'peanut ', 'PEANUT')).toMatchObject([
      { key: 'peanut', count: 3 },
    ]);
  });

  it('merges spellings that differ in accents', () => {
    expect(rankFoodDetails('Crème', 'creme')).toMatchObject([{ count: 2 }]);
  });

  it('counts a list for each of its names', () => {
    expect(rankFoodDetails('peanut, shrimp', 'shrimp')).toMatchObject([
      { key: 'shrimp', count: 2 },
      { key: 'peanut', count: 1 },
    ]);
  });

  it('counts a name that one detail repeats once', () => {
    expect(rankFoodDetails('peanut, Peanut')).toMatchObject([{ count: 1 }]);
  });

  it('ignores a trigger without a detail', () => {
    expect(rankFoodDetails(null)).toEqual([]);
  });

  it('labels a name with its most used spelling', () => {
    expect(rankFoodDetails('PEANUT', 'Peanut', 'Peanut')).toMatchObject([{ label: 'Peanut' }]);
  });

  it('does not prefer an uppercase spelling in a tie', () => {
    expect(rankFoodDetails('PEANUT', 'Peanut')).toMatchObject([{ label: 'Peanut' }]);
  });

  it.each([
    ['shrimp', 'Shrimp'],
    ['pH drops', 'pH drops'],
  ])('labels %s as %s', (detail, label) => {
    expect(rankFoodDetails(detail)).toMatchObject([{ label }]);
  });

  it('reports the worst severity over all spellings', () => {
    const reactions = [buildFoodReaction('Peanut', 2), buildFoodReaction('peanut', 5)];

    expect(rankTriggerNames(reactions)).toMatchObject([{ worstSeverity: 5 }]);
  });

  it('keeps the same name separate under two trigger kinds', () => {
    const reaction = buildReaction({
      triggers: [
        { kind: 'food', detail: 'Hazel' },
        { kind: 'pollen', detail: 'Hazel' },
      ],
    });

    expect(rankTriggerNames([reaction])).toMatchObject([{ kind: 'food' }, { kind: 'pollen' }]);
  });
});

describe('rankMedications', () => {
  it('counts each medication of one reaction, with its own dose', () => {
    const reaction = buildMedicatedReaction(['Epinephrine', '0.3 mg'], ['Cetirizine', '10 mg']);

    expect(rankMedications([reaction])).toMatchObject([
      { label: 'Cetirizine', count: 1, doses: ['10 mg'] },
      { label: 'Epinephrine', count: 1, doses: ['0.3 mg'] },
    ]);
  });

  it('counts a reaction that lists one medication twice once', () => {
    const reaction = buildMedicatedReaction(['Cetirizine', '10 mg'], ['cetirizine', '5 mg']);

    expect(rankMedications([reaction])).toMatchObject([{ label: 'Cetirizine', count: 1 }]);
  });

  it('lists each dose once, most used first', () => {
    const doses = ['0.15 mg', '0.3 mg', '0.3 mg', '0,3MG', null];
    const reactions = doses.map((dose) => buildMedicatedReaction(['Epinephrine', dose]));

    expect(rankMedications(reactions)).toMatchObject([{ doses: ['0.3 mg', '0.15 mg'] }]);
  });

  it('ignores a medication without a name', () => {
    expect(rankMedications([buildMedicatedReaction([null, '10 mg'])])).toEqual([]);
  });
});
