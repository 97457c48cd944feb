import { Platform, StyleSheet, View } from 'react-native';

import { PresenceProvider } from '../../context/PresenceProvider.jsx';

/**
 * Content that keeps its state while something else has the person's attention.
 * When `asleep` it leaves the focus order and the accessibility tree; `hidden` also stops drawing it.
 */
export function Dormant({ asleep, hidden = false, style, children }) {
  const isOut = asleep || hidden;
  return (
    <View
      aria-hidden={isOut}
      inert={isOut}
      collapsable={false}
      style={[styles.fill, style, isOut && styles.asleep, hidden && styles.hidden]}
    >
      <PresenceProvider onScreen={!hidden} awake={!isOut}>
        {children}
      </PresenceProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  asleep: { pointerEvents: 'none' },
  // Not display: none, under which a long list measures no height and renders every row.
  hidden: Platform.select({ web: { visibility: 'hidden', contentVisibility: 'hidden' }, default: { opacity: 0 } }),
});
