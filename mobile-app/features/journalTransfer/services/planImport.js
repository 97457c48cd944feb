import { sortBy } from '../../../utils/collections.js';
import { derivedId } from '../../../utils/ids.js';
import { readDayOneEntry } from '../model/index.js';

/** What earlier imports made, by its name in Day One, wherever it has moved since. */
async function loadImported(vault) {
  const imported = new Map();
  for (const bucket of (await vault.buckets('entry')).keys()) {
    for (const { id, importedFrom, awaitedFiles = [] } of await vault.list('entry', bucket)) {
      if (importedFrom) imported.set(importedFrom, { id, awaitedFiles });
    }
  }
  return imported;
}

/** Each distinct entry under the name that a later import will know it by. */
function byOrigin(entries) {
  const named = new Map();
  for (const entry of entries) {
    const namesake = named.get(`dayOne:${entry.uuid}`);
    const hasOwnUuid = entry.uuid && (!namesake || namesake.fingerprint() === entry.fingerprint());
    const origin = `dayOne:${hasOwnUuid ? entry.uuid : entry.fingerprint()}`;
    // An id is stored in the clear, so it is never derived from the text.
    if (!named.has(origin)) named.set(origin, { ...entry, origin, id: hasOwnUuid && derivedId(origin) });
  }
  return [...named.values()];
}

/**
 * Decides what there is to do, oldest first: new entries, and (with `isTopUp`) imported ones
 * whose missing files this export has.
 */
export async function planImport(vault, { journals, findFile }, breathe) {
  const entries = [];
  let undated = 0;
  const isOneOfSeveral = journals.filter((journal) => journal.entries.length > 0).length > 1;
  for (const journal of journals) {
    for (const raw of journal.entries) {
      await breathe();
      const entry = readDayOneEntry(raw);
      if (!entry) undated += 1;
      else entries.push(isOneOfSeveral ? { ...entry, tagNames: [...entry.tagNames, journal.name] } : entry);
    }
  }

  const imported = await loadImported(vault);
  const tasks = byOrigin(sortBy(entries, ({ fields }) => fields.createdAt)).flatMap((entry) => {
    const attachments = entry.attachments.map((attachment) => ({
      ...attachment,
      file: findFile(attachment.fileNames),
    }));
    const earlier = imported.get(entry.origin);
    if (!earlier) return { ...entry, attachments, id: entry.id || vault.newId() };
    const arrived = attachments.filter(({ key, file }) => file && earlier.awaitedFiles.includes(key));
    return arrived.length > 0 ? { ...entry, attachments: arrived, id: earlier.id, isTopUp: true } : [];
  });
  return { tasks, undated, alreadyHere: entries.length - tasks.filter(({ isTopUp }) => !isTopUp).length };
}
