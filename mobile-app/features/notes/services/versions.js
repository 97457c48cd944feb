import isEqual from 'fast-deep-equal';

import { LIVE } from '../../../services/vault/index.js';
import { sortBy } from '../../../utils/collections.js';
import { Gone } from '../../../utils/errors.js';
import { EMPTY_DOC, isBlankDoc, wordCount } from '../../../utils/richText/index.js';
import { TRASH } from '../../trash/model/index.js';
import {
  bodyFields,
  isSnapshotDue,
  missedSnapshotAt,
  VERSIONS_KEPT,
  withCurrentTitles,
  wordChanges,
} from '../model/index.js';
import { removeAlbum } from './albums.js';
import { loadDirectory, loadNote, newNoteFields } from './notes.js';

const newestFirst = (versions) => sortBy(versions, ({ savedAt }) => -savedAt);

/** A note's history, without bodies. @param store The vault, or a transaction. */
export const loadVersions = async (store, noteId) => newestFirst(await store.list('noteVersion', noteId));

/** The losing edits that wait for a decision. Those of a deleted note wait until it is restored. */
export async function loadConflicts(vault) {
  const conflicts = await vault.list('noteVersion', LIVE);
  if (conflicts.length === 0) return conflicts;
  const trashed = new Set((await vault.list('note', TRASH)).map(({ id }) => id));
  return newestFirst(conflicts.filter(({ noteId }) => !trashed.has(noteId)));
}

async function wholeVersion(store, id) {
  const version = await store.get('noteVersion', id);
  if (!version) throw new Gone('notes.history.gone');
  return version;
}

/** A version, the one `before` it if there is one, and its `note` unless that is deleted. Their links read as they do now. */
export async function loadVersion(vault, id) {
  const version = await wholeVersion(vault, id);
  const earlier = (await loadVersions(vault, version.noteId)).find(({ savedAt }) => savedAt < version.savedAt);
  const [{ titleOf }, note, before] = await Promise.all([
    loadDirectory(vault),
    vault.get('note', version.noteId),
    earlier && vault.get('noteVersion', earlier.id),
  ]);
  const shown = (record) => record && { ...record, body: withCurrentTitles(record.body, titleOf) };
  return { version: shown(version), before: shown(before), note: note?.trashedAt ? null : shown(note) };
}

async function addVersion(transaction, { id: noteId, title, body }, reason, savedAt) {
  const versions = await loadVersions(transaction, noteId);
  const last = versions[0] && (await transaction.get('noteVersion', versions[0].id));
  const changes = wordChanges(last?.body ?? EMPTY_DOC, body);
  await transaction.save('noteVersion', { noteId, title, body, reason, savedAt, words: wordCount(body), ...changes });
  for (const { id } of versions.slice(VERSIONS_KEPT - 1)) await transaction.remove('noteVersion', id);
}

/** Whether a text has anything that these versions lack. Only those of the same length are opened. */
async function isUnkept(transaction, body, versions) {
  if (isBlankDoc(body)) return false;
  const length = wordCount(body);
  const alike = await transaction.getMany(
    'noteVersion',
    versions.filter(({ words }) => words === length).map(({ id }) => id),
  );
  return !alike.some((version) => isEqual(version.body, body));
}

/** The snapshot at the close of an edit session, if one is due `at` that instant. */
export async function snapshot(transaction, note, at) {
  const versions = await loadVersions(transaction, note.id);
  if (isSnapshotDue(versions, at) && (await isUnkept(transaction, note.body, versions.slice(0, 1)))) {
    await addVersion(transaction, note, 'edit', at);
  }
}

/** Before a text changes: its last session may have been killed, or have closed too soon for a snapshot. */
export async function snapshotIfMissed(transaction, note, now) {
  const [latest] = await loadVersions(transaction, note.id);
  await snapshot(transaction, note, missedSnapshotAt(latest, note.editedAt, now));
}

/** Adds a version, after one for the text that it replaces if none holds that. A losing edit brings its title too. */
export async function restoreVersion(vault, id, now) {
  const directory = await loadDirectory(vault);
  return vault.write(async (transaction) => {
    const version = await wholeVersion(transaction, id);
    const note = await loadNote(transaction, version.noteId);
    const versions = await loadVersions(transaction, note.id);
    const at = Math.max(now.getTime(), (versions[0]?.savedAt ?? 0) + 1);
    if (await isUnkept(transaction, note.body, versions)) await addVersion(transaction, note, 'beforeRestore', at);

    const fields = { ...bodyFields(version.body), editedAt: now.getTime() };
    if (version.reason === 'conflict') {
      fields.title = directory.freeTitle({ ...note, title: version.title });
      await transaction.remove('noteVersion', id);
    }
    await addVersion(transaction, await transaction.update('note', note.id, fields), 'restore', at + 1);
  });
}

/** Makes a losing edit a note of its own, beside the one that won. */
export async function keepAsNewNote(vault, id, now) {
  const { version, note } = await loadVersion(vault, id);
  const fields = await newNoteFields(vault, { ...note, title: version.title, body: version.body }, now);
  return vault.write(async (transaction) => {
    await wholeVersion(transaction, id);
    await transaction.remove('noteVersion', id);
    return transaction.save('note', fields);
  });
}

export const discardVersion = (vault, id) => vault.remove('noteVersion', id);

/** What goes with a note when it is erased: its photos and its versions. */
export async function eraseBelongings(transaction, note) {
  await removeAlbum(transaction, note.id);
  const versions = [
    ...(await transaction.list('noteVersion', note.id)),
    ...(await transaction.list('noteVersion', LIVE)),
  ];
  for (const { id, noteId } of versions) if (noteId === note.id) await transaction.remove('noteVersion', id);
}
