import { useMemo } from 'react';

import { PhotoGrid } from '../../../photos/index.js';
import { useRowsQuery } from '../../hooks/useJournalQuery.js';
import { isNarrowed } from '../../model/index.js';
import { NoMatches } from '../filters/NoMatches.jsx';

export function FilteredPhotos({ filters, filterBar, onClearFilters }) {
  const enabled = isNarrowed(filters);
  const { data: rows } = useRowsQuery({ ...filters, hasPhoto: true }, { enabled });
  const entryIds = useMemo(() => (enabled ? rows?.map(({ id }) => id) : undefined), [enabled, rows]);
  const blank = entryIds && <NoMatches kind="photos" onClear={onClearFilters} />;
  return <PhotoGrid header={filterBar} entryIds={entryIds} blank={blank} />;
}
