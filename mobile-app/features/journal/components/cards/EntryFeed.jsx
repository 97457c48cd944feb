import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, PageList, SectionTitle } from '../../../../components/index.js';
import { makeStyles, useLatest } from '../../../../hooks/index.js';
import { groupBy } from '../../../../utils/collections.js';
import { EntryCard } from './EntryCard.jsx';

const AT_ONCE = { minimumViewTime: 0 };

function typeOf({ section, photos }) {
  if (section) return 'heading';
  return photos.length > 0 ? 'card with photo' : 'card';
}

/**
 * A long list of cards under headings. `sectionOf(entry)` gives the key of its section, and must
 * keep its identity; `headingOf(key)` gives SectionTitle's props. With a `selection`,
 * several can be picked. The rest are PageList's.
 */
export function EntryFeed({ entries, sectionOf, headingOf, matcher, selection, roomy, ...props }) {
  const styles = useStyles();
  const sections = useMemo(() => groupBy(entries, sectionOf), [entries, sectionOf]);
  const items = useMemo(
    () => [...sections].flatMap(([section, inSection]) => [{ id: section, section }, ...inSection]),
    [sections],
  );

  // Cards give only the day of the month, so a heading that has scrolled away stays pinned above them.
  const [passed, setPassed] = useState(null);
  const noteTop = useLatest(({ viewableItems: [top] }) => setPassed(top?.item?.day && sectionOf(top.item)));

  const renderItem = ({ item }) => (
    <View style={item.section ? styles.heading : styles.card}>
      {item.section ? (
        <SectionTitle {...headingOf(item.section)} />
      ) : (
        <EntryCard
          entry={item}
          matcher={matcher}
          roomy={roomy}
          isSelected={selection?.ids?.includes(item.id)}
          onSelect={selection?.toggle}
        />
      )}
    </View>
  );
  return (
    <View style={styles.feed}>
      <PageList
        data={items}
        keyExtractor={({ id }) => id}
        getItemType={typeOf}
        renderItem={renderItem}
        viewabilityConfig={AT_ONCE}
        onViewableItemsChanged={noteTop}
        {...props}
      />
      {sections.has(passed) && (
        <View aria-hidden style={styles.pinned}>
          <AppText variant="label" tone="secondary">
            {headingOf(passed).title}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  feed: { flex: 1 },
  heading: { paddingTop: space.sm, paddingBottom: 10 },
  card: { paddingBottom: 10 },
  pinned: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    paddingHorizontal: space.md + space.xs,
    paddingVertical: 6,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
}));
