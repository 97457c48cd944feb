import { useSyncExternalStore } from 'react';
import { View } from 'react-native';

import { makeStyles } from '../../../context/LookProvider.jsx';
import { FootBar } from '../../feedback/FootBar.jsx';
import { useHomeBarRoom, useKeyboardCover } from '../../keyboard/useKeyboardCover.js';
import { CaretActions } from './CaretActions.jsx';
import { Toolbar } from './Toolbar.jsx';

// In a browser, a press would take the focus from the text.
const keepFocus = (event) => event.preventDefault();

/** The toolbar, and above it whatever belongs to the place where the caret is. A `findBar` replaces both. */
export function EditorBars({ bridge, tools = [], findBar, renderSuggestions }) {
  const styles = useStyles();
  const marginBottom = useHomeBarRoom();
  const status = useSyncExternalStore(bridge.subscribe, bridge.getStatus);
  const hasKeyboard = useKeyboardCover() > 0;
  const suggestions = status.isFocused && status.linkQuery !== null && renderSuggestions?.(status.linkQuery);

  return (
    <FootBar onMouseDown={findBar ? undefined : keepFocus} style={[styles.bars, { marginBottom }]}>
      {!findBar && (suggestions || <CaretActions bridge={bridge} status={status} />)}
      <View style={styles.bar}>
        {findBar || <Toolbar bridge={bridge} status={status} tools={tools} hasKeyboard={hasKeyboard} />}
      </View>
    </FootBar>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow, space }) => ({
  bars: { paddingHorizontal: space.md, paddingBottom: space.sm },
  bar: {
    flexDirection: 'row',
    marginHorizontal: -space.sm,
    padding: space.xs,
    borderRadius: radius.md + space.xs,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    ...shadow.md,
  },
}));
