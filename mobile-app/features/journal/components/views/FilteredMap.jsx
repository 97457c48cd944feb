import { StyleSheet, View } from 'react-native';

import { Ghosts, Loaded } from '../../../../components/index.js';
import { space } from '../../../../constants/theme.js';
import { useVaultQuery } from '../../../../hooks/index.js';
import { monthOf } from '../../../../utils/dates/index.js';
import { EntriesMap } from '../../../journalMap/index.js';
import { useRowsQuery } from '../../hooks/useJournalQuery.js';
import { loadMonth } from '../../services/index.js';
import { EntryCard } from '../cards/EntryCard.jsx';

const renderEntry = (row) => <CardOfRow row={row} />;

export function FilteredMap({ filters, filterBar }) {
  const query = useRowsQuery(filters);
  return (
    <>
      <View style={styles.filters}>{filterBar}</View>
      <Loaded query={query} ghost={<Ghosts count={1} cardHeight={360} />}>
        {(rows) => <EntriesMap entries={rows} renderEntry={renderEntry} />}
      </Loaded>
    </>
  );
}

/** The cards of one month share a query, so a long list at one spot loads a month at a time. */
function CardOfRow({ row }) {
  const month = monthOf(row.day);
  const { data } = useVaultQuery(['journal', 'month', month], (vault) => loadMonth(vault, month));
  const entry = data?.find(({ id }) => id === row.id);
  return entry ? <EntryCard entry={entry} showsYear /> : <Ghosts count={1} cardHeight={96} />;
}

const styles = StyleSheet.create({ filters: { paddingHorizontal: space.md, paddingTop: space.sm } });
