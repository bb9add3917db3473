/** Groups items in order of first appearance. Hermes has no Map.groupBy. */
export function groupItems<Item>(items: readonly Item[], getKey: (item: Item) => string) {
  const groups = new Map<string, [Item, ...Item[]]>();
  for (const item of items) {
    const group = groups.get(getKey(item));
    if (group) group.push(item);
    else groups.set(getKey(item), [item]);
  }
  return [...groups.values()];
}

export function sumValues<Item>(items: readonly Item[], getValue: (item: Item) => number) {
  return items.reduce((total, item) => total + getValue(item), 0);
}
