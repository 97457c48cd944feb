import { FlashList } from '@shopify/flash-list';
import { ScrollView, StyleSheet } from 'react-native';

import { space } from '../../constants/theme.js';
import { revealField } from '../keyboard/revealField.js';
import { useBottomRoom } from './useTabBarMetrics.js';

// A row added at the top should show, not push the list up out of sight.
const STAY_AT_OFFSET = { disabled: true };
const DRAWN_AHEAD = 200;

/** A page's scrolling content, spaced out and ending clear of the tab bar. */
export function PageScroll({ gap = 'md', contentContainerStyle, ...props }) {
  return (
    <ScrollView
      onLayout={revealField}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        { gap: space[gap], paddingBottom: useBottomRoom() },
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}

/** The same for a list that can grow long. It takes FlashList's props, and recycles its rows. */
export function PageList(props) {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      drawDistance={DRAWN_AHEAD}
      maintainVisibleContentPosition={STAY_AT_OFFSET}
      contentContainerStyle={{ ...styles.content, paddingBottom: useBottomRoom() }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space.md, paddingTop: space.sm },
});
