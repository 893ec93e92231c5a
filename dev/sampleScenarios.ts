import type {
  EnvironmentSetting,
  Severity,
  SymptomKind,
  TriggerKind,
} from '@dockleaf/core/reaction/reaction';

/** A recurring situation. A sample reaction takes one item from each list. */
export interface SampleScenario {
  weight: number;
  triggerKind: TriggerKind;
  details: (string | null)[];
  symptomSets: SymptomKind[][];
  severities: Severity[];
  locations: string[];
  setting: EnvironmentSetting;
  medications: [name: string, dose: string][];
  notes: string[];
}

export const SAMPLE_SCENARIOS: SampleScenario[] = [
  {
    weight: 7,
    triggerKind: 'pollen',
    details: ['Birch', 'Birch', 'Grass', 'Ragweed', null],
    symptomSets: [['itching', 'congestion'], ['congestion'], ['itching']],
    severities: [1, 2, 2, 3, 3],
    locations: ['Park', 'Garden', 'Walk to work'],
    setting: 'outdoor',
    medications: [
      ['Cetirizine', '10 mg'],
      ['Fluticasone spray', '2 sprays'],
    ],
    notes: ['Sneezing started after about ten minutes outside.', 'Eyes were the worst part.'],
  },
  {
    weight: 3,
    triggerKind: 'food',
    details: ['Peanut', 'Shrimp', 'Sesame', 'Kiwi', 'Peanut, shrimp'],
    symptomSets: [['rash', 'swelling'], ['rash', 'itching'], ['itching']],
    severities: [2, 3, 3, 4],
    locations: ['Thai restaurant', 'Office canteen', 'Home'],
    setting: 'indoor',
    medications: [
      ['Cetirizine', '10 mg'],
      ['Diphenhydramine', '25 mg'],
    ],
    notes: [
      'Lips tingled ten minutes after lunch.',
      'The label said "may contain traces".',
      'Also had the crème brûlée.',
    ],
  },
  {
    weight: 1,
    triggerKind: 'food',
    details: ['Peanut'],
    symptomSets: [
      ['rash', 'swelling'],
      ['rash', 'swelling', 'breathing_trouble'],
    ],
    severities: [4, 5],
    locations: ['Thai restaurant', 'Street market'],
    setting: 'indoor',
    medications: [['Epinephrine', '0.3 mg']],
    notes: ['Lips tingled ten minutes after the satay. Hives on neck and both arms.'],
  },
  {
    weight: 4,
    triggerKind: 'dander',
    details: ['Cat', 'Cat', 'Dog'],
    symptomSets: [
      ['itching', 'congestion'],
      ['rash', 'itching'],
    ],
    severities: [1, 2, 2, 3],
    locations: ["Friend's apartment", "Parents' house"],
    setting: 'indoor',
    medications: [['Loratadine', '10 mg']],
    notes: ['Cleared up on the walk home.'],
  },
  {
    weight: 3,
    triggerKind: 'dust',
    details: [null, null, 'Old books'],
    symptomSets: [['congestion'], ['itching', 'congestion']],
    severities: [1, 1, 2],
    locations: ['Home', 'Storage room'],
    setting: 'indoor',
    medications: [['Fluticasone spray', '2 sprays']],
    notes: ['Started while vacuuming.'],
  },
  {
    weight: 1,
    triggerKind: 'medication',
    details: ['Ibuprofen'],
    symptomSets: [['rash'], ['rash', 'itching']],
    severities: [2, 3],
    locations: ['Home'],
    setting: 'indoor',
    medications: [['Cetirizine', '10 mg']],
    notes: ['Took it for a headache. Red patches on my chest an hour later.'],
  },
];
