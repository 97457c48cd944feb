import { useCallback } from 'react';

import { Loaded, PageList } from '../../../../components/index.js';
import { useItemActions } from '../../hooks/useItemActions.js';
import { useListEntries } from '../../hooks/useListEntries.js';
import { ListEntry } from './ListEntry.jsx';

const keyOf = ({ key }) => key;
const typeOf = ({ type }) => type;

/** The items that pass `filter`: the open ones in their sections, history, or both. Other props go to the list. */
export function ItemList({ filter, showsOpen, showsHistory, labels, ...props }) {
  const actions = useItemActions();
  const { query, loadMore } = useListEntries({ filter, showsOpen, showsHistory });
  const renderEntry = useCallback(
    ({ item, index }) => <ListEntry entry={item} isFirst={index === 0} labels={labels} actions={actions} />,
    [labels, actions],
  );
  return (
    <Loaded query={query}>
      {(entries) => (
        <PageList
          data={entries}
          keyExtractor={keyOf}
          getItemType={typeOf}
          renderItem={renderEntry}
          keyboardDismissMode="on-drag"
          onEndReached={loadMore}
          {...props}
        />
      )}
    </Loaded>
  );
}
