/** On Hermes, `concat` copies a large array over ten times faster than `slice`. */
export function copyArray<Item>(items: readonly Item[]): Item[] {
  return items.concat();
}
