import { useEffect, useImperativeHandle, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { space } from '../../constants/theme.js';
import { useIsOnScreen } from '../../context/PresenceProvider.jsx';
import { useIsAnySheetOpen } from '../../context/SheetStackProvider.jsx';
import { useLatest } from '../../hooks/useLatest.js';
import { createBridge } from './bridge.js';
import { EditorHost } from './EditorHost.jsx';
import { EditorBars } from './toolbar/EditorBars.jsx';
import { FindBar } from './toolbar/FindBar.jsx';
import { useCaretInView } from './useCaretInView.js';

/**
 * Rich text with its toolbar above the keyboard. It fills a `<Page>`, and scrolls with its `header`
 * and `footer`. `onChange(doc)` comes with every edit and never without one: keep it out of state.
 * Give `useAutosave` the ref's `flush` to `collect` with.
 *
 * @param {object} props
 * @param {{ key: string, icon: any, label: string, onPress: Function }[]} [props.tools] They lead the toolbar.
 * @param {Object<string, string>} [props.placeholderLabels] What each template placeholder is called.
 * @param {string} [props.sought] A search to show the matches of at first.
 * @param {object} [props.wikilinks] Turns `[[` on. `titles` holds each linked note's title by id, or null
 *   for a deleted one, and `renderSuggestions(query)` draws what shows above the toolbar.
 * @param {(event: object) => void} [props.onEvent] Hears of wikilinks and drawings: see web/nodes/.
 */
export function RichTextEditor({
  ref,
  initialDoc,
  autoFocus,
  sought = null,
  header,
  footer,
  tools,
  wikilinks,
  onChange,
  onEvent,
  ...words
}) {
  const [bridge] = useState(() => createBridge(initialDoc));
  const { scrollProps, textProps, scrollToLine } = useCaretInView(bridge);
  const [findQuery, setFindQuery] = useState(sought);
  const isInFront = useIsOnScreen();
  const isCovered = useIsAnySheetOpen() || !isInFront;

  const hear = useLatest(({ patch, event, status }) => {
    if (status?.isFocused) setFindQuery(null);
    if (patch) onChange?.(bridge.getDoc());
    if (event) onEvent?.(event);
  });
  useEffect(() => bridge.subscribe(hear), [bridge, hear]);
  useEffect(() => bridge.setCovered(isCovered), [bridge, isCovered]);
  useEffect(() => {
    if (autoFocus) bridge.focus();
  }, [bridge, autoFocus]);
  useImperativeHandle(ref, () => ({ ...handleOf(bridge, scrollToLine), find: () => setFindQuery('') }), [
    bridge,
    scrollToLine,
  ]);

  const findBar = findQuery !== null && (
    <FindBar
      bridge={bridge}
      firstQuery={findQuery}
      autoFocus={findQuery === '' && !isCovered}
      scrollToLine={scrollToLine}
      onClose={() => setFindQuery(null)}
    />
  );

  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content} {...scrollProps}>
        {header && <View style={styles.beside}>{header}</View>}
        <View {...textProps}>
          <EditorHost bridge={bridge} linkTitles={wikilinks?.titles} {...words} />
        </View>
        {footer && <View style={styles.beside}>{footer}</View>}
        <Pressable aria-hidden tabIndex={-1} onPress={() => bridge.focus('end')} style={styles.rest} />
      </ScrollView>
      <EditorBars bridge={bridge} tools={tools} findBar={findBar} renderSuggestions={wikilinks?.renderSuggestions} />
    </>
  );
}

/** Each edit is one undo step. */
const handleOf = ({ run, focus, flush, getDoc, getStatus }, scrollToLine) => ({
  focus,
  flush,
  getDoc,
  isFocused: () => getStatus().isFocused,
  getSelection: () => getStatus().selection,
  /** Adds a document's blocks after the caret's, and gives the whole. It overwrites nothing. */
  insert: (doc) => run('insertBlocks', doc).then(getDoc),
  /** Puts `next` in place of a text that is still just `expected`. Gives the new document, or null. */
  swap: async (expected, next) => ((await run('swap', { expected, next })) ? getDoc() : null),
  insertPlaceholder: (name) => run('insertPlaceholder', name).then(() => focus()),
  showHeading: (index) => run('headingTop', index).then(scrollToLine),
  /** Any of web/commands.js. */
  run,
});

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  beside: { paddingHorizontal: space.md },
  rest: { flexGrow: 1, minHeight: space.lg, cursor: 'auto' },
});
