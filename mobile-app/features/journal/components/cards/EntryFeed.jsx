import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { PageList, SectionTitle } from '../../../../components/index.js';
import { space } from '../../../../constants/theme.js';
import { groupBy } from '../../../../utils/collections.js';
import { EntryCard } from './EntryCard.jsx';

/**
 * A long list of cards under headings. `sectionOf(entry)` gives the key of its section, and must
 * keep its identity; `headingOf(key)` gives SectionTitle's props. The rest are PageList's.
 */
export function EntryFeed({ entries, sectionOf, headingOf, matcher, ...props }) {
  const items = useMemo(
    () => [...groupBy(entries, sectionOf)].flatMap(([section, inSection]) => [{ id: section, section }, ...inSection]),
    [entries, sectionOf],
  );
  const renderItem = ({ item }) => (
    <View style={item.section ? styles.heading : styles.card}>
      {item.section ? <SectionTitle {...headingOf(item.section)} /> : <EntryCard entry={item} matcher={matcher} />}
    </View>
  );
  return (
    <PageList
      data={items}
      keyExtractor={({ id }) => id}
      getItemType={({ section }) => (section ? 'heading' : 'card')}
      renderItem={renderItem}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.sm, paddingBottom: 10 },
  card: { paddingBottom: 10 },
});
