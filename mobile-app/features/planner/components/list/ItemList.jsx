import { Loaded } from '../../../../components/index.js';
import { useListEntries } from '../../hooks/useListEntries.js';
import { EntryList } from './EntryList.jsx';

/** The items that pass `filter`: the open ones in their sections, history, or both. Other props go to the list. */
export function ItemList({ filter, showsOpen, showsHistory, ...props }) {
  const { query, loadMore } = useListEntries({ filter, showsOpen, showsHistory });
  return (
    <Loaded query={query}>
      {(entries) => <EntryList entries={entries} keyboardDismissMode="on-drag" onEndReached={loadMore} {...props} />}
    </Loaded>
  );
}
