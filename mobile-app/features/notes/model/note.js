import { z } from 'zod';

import { searchWords } from '../../../services/search/index.js';
import { defineRecordType, LIVE } from '../../../services/vault/index.js';
import { groupBy } from '../../../utils/collections.js';
import { docSchema, findNodes, isBlankDoc, mapNodes, plainTextOf, wordCount } from '../../../utils/richText/index.js';
import { trashable } from '../../trash/model/index.js';
import { previewOf, previewSchema } from './preview.js';

export const LONGEST_TITLE = 120;

const instant = z.int().min(0).max(Date.UTC(9999, 0));

/** What lists, links and title checks need to know of every note. See `createNoteDirectory`. */
const listingOf = (note) => [note.title, note.folderId, note.tagIds, note.links, note.createdAt, note.editedAt];

const shelvesOf = (notes) =>
  [...groupBy(notes, ({ folderId }) => folderId)].map(([folderId, held]) => ({
    folderId,
    count: held.length,
    tagIds: [...new Set(held.flatMap(({ tagIds }) => tagIds))],
  }));

const spaceForLink = (node) => (node.type === 'wikilink' && node.attrs.id ? { type: 'text', text: ' ' } : node);

/** Without its links: their titles can change, so a search reads those from the directory. */
const ownTextOf = ({ body, links }) => plainTextOf(links.length > 0 ? mapNodes(body, spaceForLink) : body);

function keepLoser({ id, title, body, updatedAt }) {
  const fields = { noteId: id, reason: 'conflict', title, body, savedAt: updatedAt, words: wordCount(body) };
  return { type: 'noteVersion', fields };
}

export const noteType = defineRecordType(
  trashable({
    name: 'note',
    fields: {
      title: z.string(),
      body: docSchema,
      folderId: z.string().nullable().default(null),
      tagIds: z.array(z.string()).default([]),
      links: z.array(z.string()).default([]),
      pinned: z.boolean().default(false),
      preview: previewSchema.prefault({}),
      createdAt: instant.default(0),
      // Unlike updatedAt, pinning, tagging and moving leave this alone.
      editedAt: instant.default(0),
    },
    describe: (note) => note.title,
    // The tab opens on the pinned notes and the latest months, however many lie behind them.
    bucket: (note) => (note.pinned ? LIVE : new Date(note.editedAt).toISOString().slice(0, 7)),
    longFields: ['body'],
    summaries: { shelves: shelvesOf },
    digests: {
      listing: listingOf,
      preview: (note) => note.preview,
      words: (note) => searchWords(note.title, ownTextOf(note)),
    },
    incidentalFields: ['folderId', 'tagIds', 'pinned', 'editedAt', 'trashedAt'],
    keepLoser,
  }),
);

/** A body, with the fields that follow from it. */
export const bodyFields = (body) => ({
  body,
  links: [...new Set(findNodes(body, 'wikilink').map(({ attrs }) => attrs.id))].filter(Boolean),
  preview: previewOf(body),
});

export const isBlankNote = ({ title, body }) => title.trim() === '' && isBlankDoc(body);

/** A link's own title is only what its note was called when the link was made. */
export const withCurrentTitles = (body, titleOf) =>
  mapNodes(body, (node) =>
    node.type === 'wikilink'
      ? { ...node, attrs: { ...node.attrs, title: titleOf(node.attrs.id) || node.attrs.title } }
      : node,
  );
