import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Column, Ghosts, Loaded, NoMatches } from '../../../../components/index.js';
import { space } from '../../../../constants/theme.js';
import { useFormats } from '../../../../hooks/index.js';
import { createMatcher } from '../../../../services/search/index.js';
import { monthOf } from '../../../../utils/dates/index.js';
import { AdSpot } from '../../../premium/index.js';
import { useJournalQuery } from '../../hooks/useJournalQuery.js';
import { filterCount, isNarrowed } from '../../model/index.js';
import { loadEntryList } from '../../services/index.js';
import { EntryFeed } from '../cards/EntryFeed.jsx';

const FIRST_PAGE = 12;

const monthOfEntry = ({ day }) => monthOf(day);

/** Loads half as many again as the end comes near, and starts over when the filters change. */
function useGrowingList(filters) {
  const [reach, setReach] = useState({ filters, limit: FIRST_PAGE });
  const limit = reach.filters === filters ? reach.limit : FIRST_PAGE;
  const query = useJournalQuery(['list', filters, limit], (vault) => loadEntryList(vault, filters, limit));
  const canGrow = !query.isPlaceholderData && query.data?.total > limit;
  return { query, grow: () => canGrow && setReach({ filters, limit: Math.ceil(limit * 1.5) + FIRST_PAGE }) };
}

/** Every entry that passes the filters, by date. */
export function EntryList({ filters, filterBar, welcome, selection, onClearFilters }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { query, grow } = useGrowingList(filters);
  const searched = query.data?.filters.query.trim();
  const matcher = useMemo(() => (searched ? createMatcher(searched) : undefined), [searched]);
  return (
    <Loaded query={query} ghost={<Ghosts count={4} cardHeight={128} />}>
      {({ entries, monthCounts, total, filters: answered }) => (
        <EntryFeed
          entries={entries}
          matcher={matcher}
          selection={selection}
          sectionOf={monthOfEntry}
          headingOf={(month) => ({
            title: formats.month(month),
            detail: t('journal.count', { count: monthCounts.get(month) }),
          })}
          onEndReached={grow}
          onEndReachedThreshold={0.75}
          ListHeaderComponent={
            <Column style={styles.header}>
              {filterBar}
              {isNarrowed(answered) ? <FoundCount count={total} /> : welcome}
            </Column>
          }
          ListEmptyComponent={<NoMatches filtered={filterCount(answered) > 0} onClear={onClearFilters} />}
          ListFooterComponent={total > 0 && entries.length === total ? <AdSpot list="journal" /> : null}
        />
      )}
    </Loaded>
  );
}

function FoundCount({ count }) {
  const { t } = useTranslation();
  if (count === 0) return null;
  return (
    <AppText aria-live="polite" variant="small" tone="secondary" style={styles.count}>
      {t('journal.found', { count })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  header: { gap: 10, paddingBottom: space.sm },
  count: { paddingHorizontal: space.xs },
});
