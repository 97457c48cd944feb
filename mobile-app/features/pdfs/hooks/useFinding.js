import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';

import { useVaultQuery } from '../../../hooks/index.js';
import { findMatches } from '../services/searching.js';

const NOTHING = { query: '', matches: [] };

/** Search inside one PDF. It starts at the first match on or after the page where it was opened. */
export function useFinding(pdf, { query: firstQuery, page: firstPage }) {
  const [search, setSearch] = useState(firstQuery ? { text: firstQuery, page: firstPage, ordinal: 0 } : null);
  const text = search?.text ?? '';
  const { data } = useVaultQuery(
    ['pdfs', 'matches', pdf.id, pdf.editId, text],
    async (vault) => ({ query: text, matches: await findMatches(vault, pdf, text) }),
    { enabled: text !== '', placeholderData: keepPreviousData, gcTime: 0 },
  );
  const { query, matches } = (text && data) || NOTHING;

  const laterPages = new Set(search && pdf.pageOrder.slice(pdf.pageOrder.indexOf(search.page) + 1));
  const isAhead = ({ page, ordinal }) => (page === search.page ? ordinal >= search.ordinal : laterPages.has(page));
  const index = Math.max(0, matches.findIndex(isAhead));

  return {
    isOpen: search !== null,
    text,
    query,
    index,
    count: matches.length,
    match: matches[index] ?? null,
    open: (page) => setSearch({ text: '', page, ordinal: 0 }),
    close: () => setSearch(null),
    setText: (typed) => setSearch({ ...search, text: typed, ordinal: 0 }),
    step: (by) => setSearch({ ...search, ...matches.at((index + by) % matches.length) }),
  };
}
