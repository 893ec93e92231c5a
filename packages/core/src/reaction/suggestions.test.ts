import { describe, expect, it } from 'vitest';
import { buildReaction } from '../../../../tests/support/fixtures';
import { buildEditorSuggestions, toggleMedication } from './suggestions';

const cetirizine = { medicationName: 'Cetirizine', dose: '10 mg' };

describe('buildEditorSuggestions', () => {
  function listLocations(locationLabels: string[]) {
    const reactions = locationLabels.map((locationLabel) => buildReaction({ locationLabel }));
    return buildEditorSuggestions(reactions).locations;
  }

  it('offers each name of a detail under its own kind', () => {
    const reaction = buildReaction({
      triggers: [
        { kind: 'food', detail: 'Peanut, shrimp' },
        { kind: 'dander', detail: 'Cat' },
      ],
    });

    expect(buildEditorSuggestions([reaction]).triggerNames).toMatchObject([
      { kind: 'food', label: 'Peanut' },
      { kind: 'food', label: 'shrimp' },
      { kind: 'dander', label: 'Cat' },
    ]);
  });

  it('keeps the newest spelling of a repeated value', () => {
    expect(listLocations(['Café', 'Home', 'cafe'])).toEqual(['Café', 'Home']);
  });

  it('offers the 5 newest values', () => {
    expect(listLocations([...'ABCDEFG'])).toEqual([...'ABCDE']);
  });

  it('offers a medication once for each distinct dose', () => {
    const reliefs = ['10 mg', '10mg', '5 mg'].map((dose) => ({
      kind: 'medication' as const,
      medicationName: 'Cetirizine',
      dose,
    }));

    const { medications } = buildEditorSuggestions([buildReaction({ reliefs })]);

    expect(medications.map(({ dose }) => dose)).toEqual(['10 mg', '5 mg']);
  });
});

describe('toggleMedication', () => {
  it('completes a partly typed name', () => {
    const rows = [{ medicationName: 'ceti', dose: '' }];

    expect(toggleMedication(rows, cetirizine)).toEqual([cetirizine]);
  });

  it('keeps another medication', () => {
    const rows = [{ medicationName: 'Epinephrine', dose: '' }];

    expect(toggleMedication(rows, cetirizine)).toEqual([...rows, cetirizine]);
  });

  it('leaves one empty row after removing the only medication', () => {
    expect(toggleMedication([cetirizine], cetirizine)).toEqual([{ medicationName: '', dose: '' }]);
  });
});
