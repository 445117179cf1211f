/** A null value counts as 0. */
export function sumBy<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number | null,
): number {
  let sum = 0;
  for (const item of items) {
    sum += getValue(item) ?? 0;
  }
  return sum;
}
