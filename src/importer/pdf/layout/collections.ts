export function groupBy<Item, Key>(items: Item[], getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  items.forEach(item => {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  });
  return groups;
}

/** Splits `items` before each item that does not continue the group in front of it. */
export function groupConsecutive<Item>(
  items: Item[],
  continuesGroup: (previous: Item, item: Item, group: Item[], index: number) => boolean,
): Item[][] {
  const groups: Item[][] = [];
  let group: Item[] = [];
  items.forEach((item, index) => {
    if (index > 0 && continuesGroup(items[index - 1]!, item, group, index)) {
      group.push(item);
    } else {
      group = [item];
      groups.push(group);
    }
  });
  return groups;
}

export function addCount<Key>(counts: Map<Key, number>, key: Key, increment = 1): void {
  counts.set(key, (counts.get(key) ?? 0) + increment);
}

export function findMostFrequent<Key>(counts: Map<Key, number>): Key | undefined {
  let mostFrequentKey: Key | undefined;
  let maxCount = 0;
  counts.forEach((count, key) => {
    if (count > maxCount) {
      maxCount = count;
      mostFrequentKey = key;
    }
  });
  return mostFrequentKey;
}
