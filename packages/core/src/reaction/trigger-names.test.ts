import { describe, expect, it } from 'vitest';
import { parseTriggerNames, toggleTriggerName } from './trigger-names';

describe('parseTriggerNames', () => {
  it.each([
    ['Peanut, shrimp', ['peanut', 'shrimp']],
    ['Peanut; PEANUT , peanut', ['peanut']],
    ['Crème  brûlée', ['creme brulee']],
    ['花生，虾', ['花生', '虾']],
    ['Milk 3,5%', ['milk 3,5%']],
    ['Nuts (cashew, pecan), egg', ['nuts (cashew, pecan)', 'egg']],
    [' , ', []],
  ])('splits %j into the keys %j', (detail, expectedKeys) => {
    const names = parseTriggerNames({ kind: 'food', detail });

    expect(names.map(({ key }) => key)).toEqual(expectedKeys);
  });
});

describe('toggleTriggerName', () => {
  const peanut = { kind: 'food', key: 'peanut', label: 'Peanut' } as const;

  it('appends a name that is not listed', () => {
    expect(toggleTriggerName('Shrimp', peanut, [peanut])).toBe('Shrimp, Peanut');
  });

  it('completes a partly typed last name', () => {
    expect(toggleTriggerName('Shrimp, pea', peanut, [peanut])).toBe('Shrimp, Peanut');
  });

  it('keeps a known name that the new name starts with', () => {
    const pea = { kind: 'food', key: 'pea', label: 'Pea' } as const;

    expect(toggleTriggerName('Pea', peanut, [pea, peanut])).toBe('Pea, Peanut');
  });

  it('removes a listed name in any spelling', () => {
    expect(toggleTriggerName('PEANUT, Shrimp', peanut, [peanut])).toBe('Shrimp');
  });
});
