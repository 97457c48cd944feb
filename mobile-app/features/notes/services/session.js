import isEqual from 'fast-deep-equal';

import { EMPTY_DOC } from '../../../utils/richText/index.js';
import { bodyFields, isBlankNote } from '../model/index.js';
import { loadNotePhotos, removeAlbum } from './albums.js';
import { loadDirectory } from './notes.js';
import { snapshot, snapshotIfMissed } from './versions.js';

const editableOf = ({ title = '', body = EMPTY_DOC, folderId = null, tagIds = [], pinned = false }) => ({
  title,
  body,
  folderId,
  tagIds,
  pinned,
});

/**
 * One note while it is open in the editor.
 * @param {object} opened The stored note or, without an `id`, what a new one starts with.
 */
export function createNoteSession({ vault, clock }, opened) {
  const id = opened.id ?? vault.newId();
  // What this editor last knew the vault to hold. An edit from elsewhere shows up as a difference from it.
  let base = editableOf(opened);
  let draft = base;
  let savedDraft = draft;
  let isStored = Boolean(opened.id);
  let isWriting = false;
  let attachings = 0;

  async function changesIn(wanted) {
    const changes = Object.fromEntries(
      Object.entries(wanted).filter(([name, value]) => !isEqual(value, savedDraft[name])),
    );
    if ('title' in changes || 'folderId' in changes)
      changes.title = (await loadDirectory(vault)).freeTitle({ ...wanted, id });
    return changes;
  }

  async function store(transaction, changes) {
    const now = clock.now().getTime();
    const stored = await transaction.get('note', id);
    if (!stored) {
      const whole = { ...base, ...changes };
      return transaction.save('note', {
        ...whole,
        ...bodyFields(whole.body),
        id,
        createdAt: opened.createdAt ?? now,
        editedAt: now,
      });
    }
    if (changes.body && !isWriting) await snapshotIfMissed(transaction, stored, now);
    const editedAt = changes.body || (changes.title ?? base.title) !== base.title ? now : stored.editedAt;
    const fields = { ...changes, ...(changes.body && bodyFields(changes.body)), editedAt, trashedAt: null };
    return transaction.update('note', id, fields, { base: { ...stored, ...base } });
  }

  async function isEmptied(transaction) {
    const note = await transaction.get('note', id);
    if (!note || !isBlankNote(note)) return false;
    const belongings = await Promise.all([transaction.list('noteVersion', id), loadNotePhotos(transaction, id)]);
    return belongings.flat().length === 0;
  }

  return {
    id,
    draft: () => draft,
    isStored: () => isStored,

    edit(changes) {
      draft = { ...draft, ...changes };
    },

    /** A title that another note in the folder has is stored with a suffix, so a clash never holds the text up. */
    async save() {
      const wanted = draft;
      if (wanted === savedDraft || (!isStored && isBlankNote(wanted))) return;
      const changes = await changesIn(wanted);
      await vault.write((transaction) => store(transaction, changes));
      base = { ...base, ...changes };
      savedDraft = wanted;
      isStored = true;
      isWriting ||= 'body' in changes;
    },

    /** Ends an edit session with its snapshot. Another begins with the next change. */
    async pause() {
      if (!isWriting) return;
      await vault.write(async (transaction) => {
        const note = await transaction.get('note', id);
        if (note) await snapshot(transaction, note, clock.now().getTime());
      });
      isWriting = false;
    },

    /** Adding photos counts as an edit, and stores even a note with no words. It may go on after the editor has closed. */
    async whileAttaching(attach) {
      attachings += 1;
      try {
        await vault.write(async (transaction) => {
          await store(transaction, {});
          await transaction.update('note', id, { editedAt: clock.now().getTime() });
        });
        isStored = true;
        await attach();
      } finally {
        attachings -= 1;
      }
    },

    /** A new note that ends up blank leaves nothing behind, unless it has photos or its history holds something. */
    async discardIfBlank() {
      if (opened.id || !isStored || attachings > 0 || !isBlankNote(draft)) return;
      await vault.write(async (transaction) => {
        if (!(await isEmptied(transaction))) return;
        await removeAlbum(transaction, id);
        await transaction.remove('note', id);
      });
    },

    /**
     * Takes up what was stored while the editor was out of sight, such as a restored version.
     * @returns {Promise<'same' | 'changed' | 'deleted'>} Always "same" while an edit is unsaved.
     */
    async catchUp() {
      const before = draft;
      if (!isStored || draft !== savedDraft) return 'same';
      const note = await vault.get('note', id);
      if (draft !== before) return 'same';
      if (!note || note.trashedAt) return 'deleted';
      if (isEqual(editableOf(note), base)) return 'same';
      base = draft = savedDraft = editableOf(note);
      return 'changed';
    },
  };
}
