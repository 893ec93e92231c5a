import type { ReactionContent } from '../reaction/reaction';

export type KeySelector<Key> = (reaction: ReactionContent) => Key[];

/** Adds each reaction to the group of each of its keys, and only once if a key is repeated. */
export function groupReactions<Key>(
  reactions: ReactionContent[],
  getKeys: KeySelector<Key>,
): Map<Key, ReactionContent[]> {
  const groupsByKey = new Map<Key, ReactionContent[]>();
  for (const reaction of reactions) {
    for (const key of getKeys(reaction)) {
      const group = groupsByKey.get(key);
      if (!group) groupsByKey.set(key, [reaction]);
      else if (group.at(-1) !== reaction) group.push(reaction);
    }
  }
  return groupsByKey;
}

/** Sorts by descending `count`. The sort is stable, so ties keep their order in `items`. */
export function rankByCount<Item extends { count: number }>(items: Item[]): Item[] {
  return [...items].sort((first, second) => second.count - first.count);
}
