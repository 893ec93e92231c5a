/** Adds or removes `item`, and returns the selection in the order of `allItems`. */
export function toggleSelection<Item>(
  allItems: readonly Item[],
  selectedItems: readonly Item[],
  item: Item,
): Item[] {
  return selectedItems.includes(item)
    ? selectedItems.filter((candidate) => candidate !== item)
    : allItems.filter((candidate) => candidate === item || selectedItems.includes(candidate));
}
