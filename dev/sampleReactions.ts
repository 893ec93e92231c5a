import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';
import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';
import type { Reaction, ReactionRelief, ReactionTrigger } from '@dockleaf/core/reaction/reaction';
import { DAY_MS, HOUR_MS, type Timestamp } from '@dockleaf/core/time/timestamp';
import { setWallClockTime } from '@dockleaf/core/time/wall-clock-time';
import { SAMPLE_SCENARIOS, type SampleScenario } from './sampleScenarios';

const WEIGHTED_SCENARIOS = SAMPLE_SCENARIOS.flatMap((scenario) =>
  Array<SampleScenario>(scenario.weight).fill(scenario),
);
const DURATIONS_MIN = [null, 15, 20, 30, 45, 45, 60, 90, 180, 240];

export interface SampleOptions {
  reactionCount: number;
  currentTime: Timestamp;
  timeZone: string;
  /** The number of days before `currentTime` that the reactions are spread over. */
  dayCount?: number;
  seed?: number;
}

/** Returns reactions oldest first. The same options give the same reactions. */
export function generateSampleReactions({
  reactionCount,
  currentTime,
  timeZone,
  dayCount = 365,
  seed = 1,
}: SampleOptions): Reaction[] {
  const random = mersenne(seed);
  const reactions = Array.from({ length: reactionCount }, () => {
    const day = currentTime - uniformInt(random, 0, dayCount - 2) * DAY_MS;
    const time = { hour: uniformInt(random, 6, 22), minute: uniformInt(random, 0, 11) * 5 };
    const startedAt = setWallClockTime(day, time, timeZone);
    return generateReaction(
      random,
      startedAt > currentTime ? startedAt - DAY_MS : startedAt,
      currentTime,
    );
  });
  return reactions.sort((first, second) => first.startedAt - second.startedAt);
}

function generateReaction(
  random: RandomGenerator,
  startedAt: Timestamp,
  currentTime: Timestamp,
): Reaction {
  const scenario = selectRandomItem(random, WEIGHTED_SCENARIOS);
  const ongoing = currentTime - startedAt < 4 * HOUR_MS;
  const durationMin = selectRandomItem(random, DURATIONS_MIN);
  const hasEnvironment = generateBoolean(random, 70);
  return {
    id: generateUuid(random),
    startedAt,
    severity: selectRandomItem(random, scenario.severities),
    durationMin: ongoing ? null : durationMin,
    ongoing,
    locationLabel: hasEnvironment ? selectRandomItem(random, scenario.locations) : null,
    stress: generateBoolean(random, 50) ? uniformInt(random, 0, 8) : null,
    setting: hasEnvironment ? scenario.setting : 'unknown',
    notes: generateBoolean(random, 35) ? selectRandomItem(random, scenario.notes) : '',
    triggers: generateTriggers(random, scenario),
    symptoms: selectRandomItem(random, scenario.symptomSets),
    reliefs: generateReliefs(random, scenario),
    customValues: [],
    photoFileNames: [],
    createdAt: startedAt,
    updatedAt: startedAt,
  };
}

function generateTriggers(random: RandomGenerator, scenario: SampleScenario): ReactionTrigger[] {
  const triggers = [
    { kind: scenario.triggerKind, detail: selectRandomItem(random, scenario.details) },
  ];
  if (scenario.setting === 'outdoor' && generateBoolean(random, 25)) {
    triggers.push({ kind: 'weather', detail: selectRandomItem(random, ['Wind', null]) });
  }
  return triggers;
}

function generateReliefs(random: RandomGenerator, scenario: SampleScenario): ReactionRelief[] {
  const reliefs: ReactionRelief[] = [];
  if (generateBoolean(random, 65)) {
    const [medicationName, dose] = selectRandomItem(random, scenario.medications);
    reliefs.push({ kind: 'medication', medicationName, dose });
  }
  for (const kind of ['rest', 'removed_trigger'] as const) {
    if (generateBoolean(random, 25)) reliefs.push({ kind, medicationName: null, dose: null });
  }
  return reliefs;
}

function generateUuid(random: RandomGenerator): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    uniformInt(random, 0, 15).toString(16),
  );
}

function generateBoolean(random: RandomGenerator, truePercentage: number): boolean {
  return uniformInt(random, 1, 100) <= truePercentage;
}

function selectRandomItem<Item>(random: RandomGenerator, items: Item[]): Item {
  return items[uniformInt(random, 0, items.length - 1)] as Item;
}
