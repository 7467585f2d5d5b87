/** Merges two lists that are already in order, without sorting either again. */
export function mergeSorted<T>(first: T[], second: T[], compare: (a: T, b: T) => number): T[] {
  const merged: T[] = [];
  let taken = 0;
  for (const item of first) {
    let next = second[taken];
    while (next !== undefined && compare(next, item) < 0) {
      merged.push(next);
      next = second[++taken];
    }
    merged.push(item);
  }
  return merged.concat(second.slice(taken));
}

/** Orders ids, days and times. `localeCompare` would call into the platform for each pair. */
export function compareText(a: string, b: string): number {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}

/** The list with the item added, or without it if it was there. */
export function toggled<T>(list: T[], item: T): T[] {
  return list.includes(item) ? list.filter((other) => other !== item) : [...list, item];
}
