/** Returns the first of `items` with the largest value. */
export function findMaxItem<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): Item | undefined {
  return items.reduce<Item | undefined>(
    (best, item) => (best === undefined || getValue(item) > getValue(best) ? item : best),
    undefined,
  );
}
