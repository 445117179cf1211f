/** Lists each item under every one of its keys, which must be distinct. */
export function groupByKeys<Item, Key>(
  items: readonly Item[],
  listKeys: (item: Item) => readonly Key[],
): Map<Key, Item[]> {
  const itemsByKey = new Map<Key, Item[]>();
  items.forEach(item =>
    listKeys(item).forEach(key => {
      const keyItems = itemsByKey.get(key) ?? [];
      keyItems.push(item);
      itemsByKey.set(key, keyItems);
    }),
  );
  return itemsByKey;
}

/** `Map.groupBy`, which Node 20 lacks. */
export function groupByKey<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const itemsByKey = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const keyItems = itemsByKey.get(key);
    if (keyItems === undefined) {
      itemsByKey.set(key, [item]);
    } else {
      keyItems.push(item);
    }
  }
  return itemsByKey;
}
