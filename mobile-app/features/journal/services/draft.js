import isEqual from 'fast-deep-equal';

import { isBlankDoc } from '../../../utils/richText/index.js';
import { loadDefaultTemplate, loadTemplates } from '../../templates/services/index.js';
import { blankEntry, bodyFields, hasMarks } from '../model/index.js';
import { loadWrittenDays } from './entries.js';

/** What the editor holds of an entry. Photos and memos it reads as they are stored. */
const heldOf = ({ photos, memos, awaitedFiles, updatedAt, editId, ...held }) => held;

async function loadStartingTemplate(vault, t, { templateId, day }) {
  if (templateId) return (await loadTemplates(vault, t)).find(({ id }) => id === templateId) ?? null;
  const isDayWritten = (await loadWrittenDays(vault)).some((written) => written.day === day);
  return isDayWritten ? null : loadDefaultTemplate(vault, t, day);
}

/**
 * What the editor opens: the entry with `id`, or a new one and, unless it begins with a `tool`, its template.
 * @returns {Promise<{ entry: object, isNew: boolean, template: object | null } | null>} Null if it was deleted.
 */
export async function openEntry(vault, { id, day, templateId, tool }, { now, t }) {
  if (id) {
    const entry = await vault.get('entry', id);
    return entry && !entry.trashedAt ? { entry, isNew: false, template: null } : null;
  }
  const entry = blankEntry({ id: vault.newId(), now, day });
  const template = tool ? null : await loadStartingTemplate(vault, t, { templateId, day: entry.day });
  return { entry, isNew: true, template };
}

/** An entry's photos and memos as they are stored, or null while it is not. */
export async function loadAttachments(vault, id) {
  const entry = await vault.get('entry', id);
  return entry && { photos: entry.photos, memos: entry.memos };
}

/**
 * An entry while it is open. Only what the writer changed is stored, so photos, memos and edits
 * from another phone that arrive meanwhile stay. A new entry is stored once there is something of
 * the writer's in it.
 */
export function createDraft(vault, { entry: opened, isNew }) {
  const templateTexts = [];
  let fields = {};
  let body = opened.body;
  let base = isNew ? null : opened;
  // The whole record after this draft's last write, with whatever had come from elsewhere by then.
  let lastSeen = base;

  /** Whether the text is more than a blank page or a template as it was inserted. */
  const isWritten = () => !isBlankDoc(body) && !templateTexts.some((text) => isEqual(text, body));

  const isWrittenElsewhere = (stored) => stored && !isEqual(stored.body, (base ?? opened).body);

  async function store(transaction, isClosing) {
    const stored = await transaction.get('entry', opened.id);
    const isUnused =
      isNew && !isWritten() && !isWrittenElsewhere(stored) && !hasMarks({ ...(stored ?? opened), ...fields });
    if (isUnused && (isClosing || !stored)) return transaction.remove('entry', opened.id);

    // A photo or a memo may have been the first to store a new entry.
    const known = base ?? stored ?? opened;
    const edits = { ...fields, ...(body !== known.body && bodyFields(body)) };
    // Another phone may have deleted it meanwhile, and new words must not follow it there.
    if (edits.body && stored?.trashedAt) await transaction.update('entry', opened.id, { trashedAt: null });
    lastSeen = await transaction.update('entry', opened.id, edits, { base: known });
    return { ...known, ...edits };
  }

  async function write(isClosing) {
    base = (await vault.write((transaction) => store(transaction, isClosing))).result;
    return base;
  }

  /** The stored entry, if it was edited elsewhere and nothing here is unsaved. */
  async function loadNewer() {
    const seen = lastSeen;
    const stored = seen && (await vault.get('entry', opened.id));
    const isSaved = seen === lastSeen && isEqual({ ...base, ...fields, body }, base);
    return isSaved && stored && !stored.trashedAt && !isEqual(heldOf(stored), heldOf(seen)) ? stored : null;
  }

  return {
    isWritten,
    loadNewer,
    body: () => body,
    setBody: (doc) => void (body = doc),
    setFields: (changed) => void (fields = { ...fields, ...changed }),
    noteTemplateText: (doc) => void templateTexts.push(doc),
    /** Gives the entry as this draft knows it, or nothing while there is nothing to keep. */
    save: () => write(false),
    /** The last save. A new entry that was emptied again is taken back. */
    close: () => write(true),
  };
}
