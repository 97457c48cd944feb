import { useMemo, useState } from 'react';

import { useNow, useToday, useVaultQuery } from '../../../hooks/index.js';
import { useHolidays } from '../../holidays/index.js';
import { usePlaces } from '../../places/index.js';
import { useTags } from '../../tags/index.js';
import { buildAgenda } from '../model/agenda.js';
import { createItemFilter, isFiltering } from '../model/filters.js';
import { agendaEntries, itemSection } from '../model/listEntries.js';
import { loadHistory } from '../services/history.js';
import { OCCURRENCE_QUERY, useListedQuery, useProjects } from './usePlannerData.js';

const PAGE = 60;
const NONE = [];

function useOpenEntries(filter) {
  const now = useNow();
  const today = useToday();
  const tags = useTags();
  const places = usePlaces();
  const projects = useProjects();
  const holidaysOn = useHolidays();
  const query = useListedQuery();
  const entries = useMemo(() => {
    const items = query.data?.filter(createItemFilter(filter, { tags, places, projects }).passes);
    if (!items?.length) return items;
    return agendaEntries(buildAgenda(items, now), { today, holidaysOn, isWhole: !isFiltering(filter) });
  }, [query.data, filter, tags, places, projects, now, today, holidaysOn]);
  return { query, entries };
}

function useHistoryEntries(filter, enabled) {
  const today = useToday();
  const [reach, setReach] = useState(null);
  const limit = reach?.filter === filter ? reach.limit : PAGE;
  const query = useVaultQuery(
    ['planner', 'history', today, filter, limit],
    (vault) => loadHistory(vault, { today, filter, limit }),
    { ...OCCURRENCE_QUERY, enabled, gcTime: 0 },
  );
  const entries = useMemo(() => query.data && itemSection('history', query.data.items), [query.data]);
  return {
    query,
    entries,
    loadMore: () => enabled && query.data?.hasMore && setReach({ filter, limit: limit + PAGE }),
  };
}

/** The list's entries, as one query. Open items do not wait for history. */
export function useListEntries({ filter, showsOpen, showsHistory }) {
  const open = useOpenEntries(filter);
  const history = useHistoryEntries(filter, showsHistory);
  const first = showsOpen ? open.entries : NONE;
  const rest = showsHistory ? history.entries : NONE;
  const data = useMemo(() => (first?.length > 0 ? [...first, ...(rest ?? NONE)] : first && rest), [first, rest]);
  const failed = [open.query, history.query].find(({ isError }) => isError);
  return { query: failed ?? { data }, loadMore: history.loadMore };
}
