import { useCallback, useState } from 'react';

import { PageList } from '../../../../components/index.js';
import { useItemActions } from '../../hooks/useItemActions.js';
import { dayOfItem } from '../../model/schedule.js';
import { DaySheet } from '../DaySheet.jsx';
import { ListEntry } from './ListEntry.jsx';

const keyOf = ({ key }) => key;
const typeOf = ({ type, item }) => item?.kind ?? type;

/** Headings and rows, with all that can be done to them. Other props go to the list. */
export function EntryList({ entries, labels, ...props }) {
  const [moving, setMoving] = useState(null);
  const actions = useItemActions(setMoving);
  const renderEntry = useCallback(
    ({ item, index }) => <ListEntry entry={item} isFirst={index === 0} labels={labels} actions={actions} />,
    [labels, actions],
  );
  return (
    <>
      <PageList data={entries} keyExtractor={keyOf} getItemType={typeOf} renderItem={renderEntry} {...props} />
      <DaySheet
        open={moving}
        titleKey="planner.moveTo.chosen"
        value={moving && dayOfItem(moving)}
        onPick={(day) => actions.move(moving, day)}
        onClose={() => setMoving(null)}
      />
    </>
  );
}
