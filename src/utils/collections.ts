/** Returns `items` with `changes` applied to the item that has `id`. */
export function patchById<T extends { id: string }>(
  items: readonly T[],
  id: string,
  changes: Partial<NoInfer<T>>,
): T[] {
  return items.map((item) => (item.id === id ? { ...item, ...changes } : item));
}

export function removeById<T extends { id: string }>(items: readonly T[], id: string): T[] {
  return items.filter((item) => item.id !== id);
}

/** Returns `items` with `item` at `index`, which is clamped to the array. */
export function insertAtIndex<T>(items: readonly T[], item: T, index: number): T[] {
  const start = Math.max(0, index);
  return [...items.slice(0, start), item, ...items.slice(start)];
}

export function groupByKey<T, Key>(items: readonly T[], getKey: (item: T) => Key): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Splits `items` between each two neighbours for which `isSameRun` is false. */
export function splitIntoRuns<T>(
  items: readonly T[],
  isSameRun: (previous: T, item: T) => boolean,
): T[][] {
  const runs: T[][] = [];
  items.forEach((item, index) => {
    if (index > 0 && isSameRun(items[index - 1], item)) runs[runs.length - 1].push(item);
    else runs.push([item]);
  });
  return runs;
}
