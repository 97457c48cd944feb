import { groupBy, sortBy } from '../../../utils/collections.js';
import { nameKey, tidyName } from '../../../utils/names.js';

/** The name itself if it is free, or else "Name (2)", "Name (3)"… `isTaken` is given a `nameKey`. */
export function freeName(wanted, isTaken) {
  const name = tidyName(wanted);
  if (name === '' || !isTaken(nameKey(name))) return name;
  const stem = name.replace(/ \(\d{1,2}\)$/, '');
  let number = 2;
  while (isTaken(nameKey(`${stem} (${number})`))) number += 1;
  return `${stem} (${number})`;
}

export const oldestFirst = (notes) =>
  sortBy(
    notes,
    ({ createdAt }) => createdAt,
    ({ id }) => id,
  );

/** Two phones can each give a folder's note the same title. The later notes then show with a suffix. */
export function withDistinctTitles(notes, tree) {
  const placeOf = (note, key) => `${tree.resolve(note.folderId)}/${key}`;
  const places = groupBy(
    notes.filter(({ title }) => title !== ''),
    (note) => placeOf(note, note.key ?? nameKey(note.title)),
  );
  const shownTitles = new Map();
  for (const twins of [...places.values()].filter(({ length }) => length > 1)) {
    for (const note of oldestFirst(twins).slice(1)) {
      const title = freeName(note.title, (key) => places.has(placeOf(note, key)));
      places.set(placeOf(note, nameKey(title)), [note]);
      shownTitles.set(note.id, title);
    }
  }
  return notes.map((note) => (shownTitles.has(note.id) ? { ...note, title: shownTitles.get(note.id) } : note));
}
