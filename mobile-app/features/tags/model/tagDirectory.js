import { groupBy, sortBy, sortByName } from '../../../utils/collections.js';
import { nameKey, tidyName } from '../../../utils/names.js';

/** What a person typed, as a tag's name. */
export const tagName = (text) => tidyName(text.replace(/^[\s#]+/, ''));

/** Two phones can merge the same tags in opposite directions. The lowest id then ends the loop. */
function endOfMerges(tag, byId) {
  const path = [];
  let current = tag;
  while (current?.mergedInto && !path.includes(current)) {
    path.push(current);
    current = byId.get(current.mergedInto);
  }
  return path.includes(current) ? sortBy(path.slice(path.indexOf(current)), ({ id }) => id)[0] : current;
}

/**
 * Tags as people see them. Records keep whatever tag ids they were given, and those are resolved
 * here, so merging or deleting a tag rewrites nothing else, and same-named tags show as one.
 */
export function createTagDirectory(records) {
  const byId = new Map(records.map((tag) => [tag.id, tag]));
  const ends = new Map(records.map((tag) => [tag.id, endOfMerges(tag, byId)]));
  const standing = sortBy(new Set([...ends.values()].filter(Boolean)), ({ id }) => id);
  const byName = groupBy(standing, ({ name }) => nameKey(name));

  const named = (text) => byName.get(nameKey(tagName(text)))?.[0];
  const shownById = new Map([...ends].map(([id, end]) => [id, end && byName.get(nameKey(end.name))[0]]));
  const get = (id) => shownById.get(id);

  return {
    all: sortByName([...byName.values()].map(([tag]) => tag)),
    get,
    named,
    /** The tags that these ids stand for, once each. */
    of: (ids) => [...new Set(ids.map(get).filter(Boolean))],
    /** Whether a record with these ids carries that tag. */
    has: (ids, tagId) => ids.some((id) => get(id) && get(id) === get(tagId)),
    /** Every id that stands for this tag. */
    idsOf: (tagId) => records.map(({ id }) => id).filter((id) => get(id) && get(id) === get(tagId)),
  };
}
