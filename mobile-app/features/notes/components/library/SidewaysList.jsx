import { FlatList, StyleSheet } from 'react-native';

import { space } from '../../../../constants/theme.js';

/** A ChipRow that scrolls, for `items` that can be many: it draws only those near the screen. */
export function SidewaysList({ items, renderItem }) {
  if (items.length === 0) return null;
  return (
    <FlatList
      horizontal
      data={items}
      renderItem={({ item }) => renderItem(item)}
      initialNumToRender={6}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.line}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -space.md },
  line: { gap: space.sm, paddingHorizontal: space.md },
});
