import { PageList } from '../navigation/PageScroll.jsx';
import { GroupedRow } from './RowGroup.jsx';

const idOf = ({ id }) => id;

/** A page's long list of `rows` on one card, or `blank` when there are none. Other props are FlashList's. */
export function RowList({ rows, renderRow, blank, ...props }) {
  const renderItem = ({ item, index }) => (
    <GroupedRow first={index === 0} last={index === rows.length - 1}>
      {renderRow(item)}
    </GroupedRow>
  );
  return <PageList data={rows} keyExtractor={idOf} renderItem={renderItem} ListEmptyComponent={blank} {...props} />;
}
