/** Returns a copy of `items` in ascending key order. */
export function sortBy<Item>(items: Item[], getKey: (item: Item) => number | string): Item[] {
  return [...items].sort((first, second) => {
    if (getKey(first) === getKey(second)) return 0;
    return getKey(first) < getKey(second) ? -1 : 1;
  });
}
