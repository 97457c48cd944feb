/** Groups items under their keys, both in first-seen order. */
export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export const sumBy = (items, valueOf) => items.reduce((sum, item) => sum + valueOf(item), 0);

export const range = (length) => Array.from({ length }, (_, index) => index);

export const inBatches = (items, size) =>
  range(Math.ceil(items.length / size)).map((index) => items.slice(index * size, (index + 1) * size));

/** A sorted copy, ascending by each key in turn. Keys are numbers or plain strings such as days. */
export function sortBy(items, ...keysOf) {
  return [...items].sort((first, second) => {
    for (const keyOf of keysOf) {
      const left = keyOf(first);
      const right = keyOf(second);
      if (left !== right) return left < right ? -1 : 1;
    }
    return 0;
  });
}

const collator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

/** A copy in the order that people expect of names: "Trip 2" before "trip 10". */
export const sortByName = (items, nameOf = (item) => item.name) =>
  [...items].sort((first, second) => collator.compare(nameOf(first), nameOf(second)));

export const toggled = (items, item) =>
  items.includes(item) ? items.filter((other) => other !== item) : [...items, item];

export const clamp = (value, lowest, highest) => Math.min(Math.max(value, lowest), highest);
