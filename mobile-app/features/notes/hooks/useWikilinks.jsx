import pLimit from 'p-limit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction, useDevice, useDialogs, useScreens, useVault } from '../../../hooks/index.js';
import { LinkSuggestions } from '../components/editor/LinkSuggestions.jsx';
import { createNote, loadDirectory } from '../services/index.js';

/** The editor's `wikilinks` prop, and the `handlers` of its events about them. */
export function useWikilinks({ editor, draft, directory }) {
  const { t } = useTranslation();
  const vault = useVault();
  const act = useAction();
  const screens = useScreens();
  const { confirm } = useDialogs();
  const { clock } = useDevice();
  // One at a time, so that a double tap cannot make a note twice.
  const [inTurn] = useState(() => pLimit(1));

  /** The note with this title, which is made beside the open one if there is none. */
  async function noteTitled(title) {
    const find = async () =>
      (await loadDirectory(vault)).titled(title, draft.folderId) ??
      createNote(vault, { title, folderId: draft.folderId }, clock.now());
    return (await act(() => inTurn(find))).value;
  }

  async function bind(title) {
    const note = await noteTitled(title);
    if (note) await editor.current?.run('bindWikilinks', [[title, note.id]]);
    return note?.id;
  }

  // The link goes in first and gets its id afterwards, so that typing can go straight on.
  async function choose({ id, title }) {
    const isInserted = await editor.current.run('finishWikilink', { id, title });
    if (isInserted && !id) await bind(title);
  }

  async function sayDeleted(id, title) {
    const trashed = await vault.get('note', id);
    const wantsToLook = await confirm({
      title: t('notes.links.deletedTitle', { title: trashed?.title || title }),
      message: t(trashed ? 'notes.links.inTrash' : 'notes.links.goneForGood'),
      confirmLabel: t(trashed ? 'notes.gone.openTrash' : 'notes.links.makeAgain'),
    });
    if (!wantsToLook) return;
    if (trashed) return screens.open('Trash', { type: 'note' });
    // Under its old id, so that every other link to it comes back too.
    const { ok } = await act(() => createNote(vault, { title, folderId: draft.folderId }, clock.now(), id));
    if (ok) screens.open('NoteEditor', { id });
  }

  const handlers = {
    wikilinkTyped: ({ title }) => bind(title),
    wikilinkEntered: ({ query }) =>
      choose(directory?.suggest(query, { exceptId: draft.id, limit: 1 })[0] ?? { title: query }),

    async wikilinksPasted({ titles }) {
      const { titled } = await loadDirectory(vault);
      await editor.current?.run(
        'bindWikilinks',
        titles.map((title) => [title, titled(title, draft.folderId)?.id ?? null]),
      );
    },

    async wikilinkPressed({ id, title }) {
      if (id && !(await loadDirectory(vault)).get(id)) return sayDeleted(id, title);
      const targetId = id ?? (await bind(title));
      if (targetId && targetId !== draft.id) screens.open('NoteEditor', { id: targetId });
    },
  };

  const titleOf = (id) => (directory.get(id) ? directory.titleOf(id) || t('notes.untitled') : null);
  const wikilinks = {
    titles: Object.fromEntries((directory?.get(draft.id)?.links ?? []).map((id) => [id, titleOf(id)])),
    renderSuggestions: (query) =>
      directory && <LinkSuggestions query={query} directory={directory} noteId={draft.id} onChoose={choose} />,
  };
  return { wikilinks, handlers };
}
