import { useMemo } from 'react';
import { View } from 'react-native';

import { AppText, Column, GroupedRow, PageList, SectionTitle } from '../../../components/index.js';
import { makeStyles } from '../../../hooks/index.js';

function itemsOf(section, index) {
  const { key = index, rows, note } = section;
  if (rows.length === 0) return [];
  const rowItem = (row, place) => ({ type: 'row', key: row.key ?? row.id ?? row.categoryId, section, row, place });
  const notes = note ? [{ type: 'note', key: `note ${key}`, section }] : [];
  return [{ type: 'heading', key: `heading ${key}`, section }, ...rows.map(rowItem), ...notes];
}

/**
 * A page of cards that can grow long, under any `children`. Each of the `sections` is `{ rows, renderRow,
 * note? }` with a `title` and an `action`, or a `heading` of its own, or neither. Other props go to the list.
 */
export function SectionedList({ sections, children, ...props }) {
  const styles = useStyles();
  const items = useMemo(() => sections.flatMap(itemsOf), [sections]);

  function renderItem({ item: { type, section, row, place }, index }) {
    const { rows, renderRow, heading, title, action, note } = section;
    if (type === 'row') {
      return (
        <GroupedRow first={place === 0} last={place === rows.length - 1}>
          {renderRow(row)}
        </GroupedRow>
      );
    }
    if (type === 'note') {
      return (
        <AppText variant="caption" tone="faint" style={styles.note}>
          {note}
        </AppText>
      );
    }
    const words = heading ?? (title && <SectionTitle title={title} action={action} />);
    return <View style={[(children || index > 0) && styles.apart, words && styles.heading]}>{words}</View>;
  }

  return (
    <PageList
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={renderItem}
      ListHeaderComponent={children ? <Column>{children}</Column> : null}
      {...props}
    />
  );
}

const useStyles = makeStyles(({ space }) => ({
  apart: { paddingTop: space.md },
  heading: { paddingBottom: space.sm, marginTop: space.xs },
  note: { paddingTop: space.sm, paddingHorizontal: space.sm },
}));
