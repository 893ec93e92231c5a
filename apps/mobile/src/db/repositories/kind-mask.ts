import type { SymptomKind, TriggerKind } from '@dockleaf/core/reaction/reaction';

/** `reactions.kind_mask` stores these bits, so a position never changes. */
const BIT_POSITIONS: Record<TriggerKind | SymptomKind, number> = {
  food: 0,
  pollen: 1,
  medication: 2,
  dander: 3,
  dust: 4,
  weather: 5,
  rash: 6,
  itching: 7,
  swelling: 8,
  congestion: 9,
  breathing_trouble: 10,
};

/** The mask is in the Journal's index, so a kind filter needs no lookup in the child tables. */
export function buildKindMask(kinds: (TriggerKind | SymptomKind)[]): number {
  return kinds.reduce((mask, kind) => mask | (1 << BIT_POSITIONS[kind]), 0);
}
