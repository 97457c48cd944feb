import { keepPreviousData } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { useLatest, useSetting, useVault, useVaultQuery } from '../../../hooks/index.js';
import { sortByName } from '../../../utils/collections.js';
import { useTags } from '../../tags/index.js';
import { findNotes, loadLibrary, sortOrderSetting } from '../services/index.js';
import { useFolders } from './useNoteQueries.js';

const FIRST_PAGE = 16;
const NEXT_PAGE = 48;

/** The notes in a folder (null for all), narrowed by a tag and a search, a page at a time. */
export function useLibrary(folderId) {
  const vault = useVault();
  const [order] = useSetting(sortOrderSetting);
  const [{ text, chosenTagId, limit }, setView] = useState({ text: '', chosenTagId: null, limit: FIRST_PAGE });
  const narrow = (change) => setView((view) => ({ ...view, ...change, limit: FIRST_PAGE }));

  const folders = useFolders().data;
  const tagDirectory = useTags();
  const tags = useMemo(
    () => sortByName(tagDirectory.of(folders?.tagIdsIn(folderId) ?? [])),
    [tagDirectory, folders, folderId],
  );
  // A filter ends with the last note that had its tag, since its chip goes too.
  const tagId = tags.some(({ id }) => id === chosenTagId) ? chosenTagId : null;

  const search = text.trim();
  const view = { folderId, tagId, order, limit };
  const load = (store, page) => (search ? findNotes(store, search, page) : loadLibrary(store, page));
  const query = useVaultQuery(
    ['notes', 'library', view, search],
    async (store) => ({ order, search, ...(await load(store, view)) }),
    { placeholderData: keepPreviousData, gcTime: 0 },
  );

  const showMore = useLatest(() => {
    const hasMore = query.data?.notes.length >= limit && query.data.total > limit;
    if (hasMore) setView((last) => ({ ...last, limit: limit + NEXT_PAGE }));
  });
  const setTagId = useLatest((value) => narrow({ chosenTagId: value }));

  return {
    query,
    text,
    setText: (value) => narrow({ text: value }),
    loadAll: async () => (await load(vault, { ...view, limit: Infinity })).notes,
    /** What a note that is begun here starts with. */
    newNote: { folderId, tagIds: tagId ? [tagId] : [] },
    /** None of these changes with a keystroke, so the list renders only for new results. */
    listProps: { folderId, folders, tagDirectory, tags, tagId, setTagId, showMore },
  };
}
