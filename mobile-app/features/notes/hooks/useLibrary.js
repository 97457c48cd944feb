import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';

import { useSetting, useVaultQuery } from '../../../hooks/index.js';
import { useTags } from '../../tags/index.js';
import { findNotes, loadLibrary, sortOrderSetting } from '../services/index.js';
import { useFolders } from './useNoteQueries.js';

const FIRST_PAGE = 16;
const NEXT_PAGE = 48;

/** The notes in a folder (null for all), narrowed by a tag and a search, a page at a time. */
export function useLibrary(folderId) {
  const [order] = useSetting(sortOrderSetting);
  const [{ text, chosenTagId, limit }, setView] = useState({ text: '', chosenTagId: null, limit: FIRST_PAGE });
  const narrow = (change) => setView((view) => ({ ...view, ...change, limit: FIRST_PAGE }));

  const folders = useFolders().data;
  const tagDirectory = useTags();
  const usedTags = tagDirectory.of(folders?.tagIdsIn(folderId) ?? []);
  // A filter ends with the last note that had its tag, since its chip goes too.
  const tagId = usedTags.some(({ id }) => id === chosenTagId) ? chosenTagId : null;

  const search = text.trim();
  const view = { folderId, tagId, order, limit };
  const query = useVaultQuery(
    ['notes', 'library', view, search],
    async (vault) => ({
      order,
      search,
      ...(await (search ? findNotes(vault, search, view) : loadLibrary(vault, view))),
    }),
    { placeholderData: keepPreviousData, gcTime: 0 },
  );

  function showMore() {
    if (!query.isFetching && query.data?.total > limit) setView((last) => ({ ...last, limit: limit + NEXT_PAGE }));
  }

  return {
    query,
    folderId,
    folders,
    tagDirectory,
    tags: tagDirectory.all.filter((tag) => usedTags.includes(tag)),
    text,
    tagId,
    setText: (value) => narrow({ text: value }),
    setTagId: (value) => narrow({ chosenTagId: value }),
    showMore,
    /** What a note that is begun here starts with. */
    newNote: { folderId, tagIds: tagId ? [tagId] : [] },
  };
}
