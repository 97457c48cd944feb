import { useEffect, useRef } from 'react';

import { space } from '../../constants/theme.js';
import { useLatest } from '../../hooks/useLatest.js';

const ROOM = space.lg;

/**
 * The text is as tall as its content inside a native scroll view, so it cannot scroll to its own caret.
 * This does, as the caret moves and as the keyboard or a bar takes room.
 */
export function useCaretInView(bridge) {
  const scroller = useRef(null);
  const content = useRef(null);
  const text = useRef(null);
  const view = useRef({ offset: 0, height: 0, caret: null });

  const reveal = useLatest(() => {
    const { caret } = view.current;
    if (!caret || !bridge.getStatus().isFocused) return;
    text.current?.measureLayout(content.current, (_, textTop) => {
      const { offset, height } = view.current;
      const y = Math.min(Math.max(offset, textTop + caret.bottom + ROOM - height), textTop + caret.top - ROOM);
      if (height > 0 && Math.abs(y - offset) >= 1) scroller.current?.scrollTo({ y: Math.max(y, 0), animated: false });
    });
  });

  useEffect(
    () =>
      bridge.subscribe(({ caret }) => {
        if (caret === undefined) return;
        view.current.caret = caret;
        reveal();
      }),
    [bridge, reveal],
  );

  return {
    /** Puts the line that is this far down the text at the top. */
    scrollToLine: useLatest((top) =>
      text.current?.measureLayout(content.current, (_, textTop) =>
        scroller.current?.scrollTo({ y: textTop + top - space.md, animated: false }),
      ),
    ),
    // On a phone a new last line is reported before the WebView has grown to hold it.
    textProps: { ref: text, onLayout: reveal },
    scrollProps: {
      ref: scroller,
      innerViewRef: content,
      scrollEventThrottle: 32,
      // Android stretches an over-scrolled view through one texture, which a long text outgrows.
      overScrollMode: 'never',
      onScroll({ nativeEvent }) {
        view.current.offset = nativeEvent.contentOffset.y;
      },
      onLayout({ nativeEvent }) {
        view.current.height = nativeEvent.layout.height;
        reveal();
      },
    },
  };
}
