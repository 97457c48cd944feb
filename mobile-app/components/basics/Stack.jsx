import { StyleSheet, View } from 'react-native';

import { space } from '../../constants/theme.js';

/** Children one under another. `gap` names a step of the theme's spacing, or "none". */
export function Column({ gap = 'md', grow, style, ...props }) {
  return <View style={[gaps[gap], grow && styles.grow, style]} {...props} />;
}

/** Children side by side. With `wrap` they flow onto more lines; `spread` pushes them apart. */
export function Row({ gap = 'sm', grow, wrap, spread, style, ...props }) {
  return (
    <View
      style={[styles.row, gaps[gap], grow && styles.grow, wrap && styles.wrap, spread && styles.spread, style]}
      {...props}
    />
  );
}

const gaps = StyleSheet.create(Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])));

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1, minWidth: 0 },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
