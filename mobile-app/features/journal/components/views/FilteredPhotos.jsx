import { useMemo } from 'react';

import { NoMatches } from '../../../../components/index.js';
import { PhotoGrid } from '../../../photos/index.js';
import { useRowsQuery } from '../../hooks/useJournalQuery.js';
import { filterCount, isNarrowed } from '../../model/index.js';

export function FilteredPhotos({ filters, filterBar, onClearFilters }) {
  const enabled = isNarrowed(filters);
  const { data: rows } = useRowsQuery({ ...filters, hasPhoto: true }, { enabled });
  const entryIds = useMemo(() => (enabled ? rows?.map(({ id }) => id) : undefined), [enabled, rows]);
  const blank = entryIds && <NoMatches filtered={filterCount(filters) > 0} onClear={onClearFilters} />;
  return <PhotoGrid header={filterBar} entryIds={entryIds} blank={blank} />;
}
