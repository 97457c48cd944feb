'use dom';

import './editor.css';
import './blocks.css';

import { useDOMImperativeHandle } from 'expo/dom';
import { useEffect, useRef } from 'react';

import { useLatest } from '../../../hooks/useLatest.js';
import { FONT_FACES, variablesOf } from './look.js';
import { startEditor } from './startEditor.js';

/**
 * The text itself, in a WebView on a phone. Its props cross as JSON, and after a restart it is first
 * handed the oldest ones, so the document is never among them: it asks for that with `loadDoc`.
 */
export default function EditorPage({
  ref,
  scheme,
  textScale,
  minHeight,
  words,
  linkTitles,
  loadDoc,
  onStart,
  onReport,
}) {
  const element = useRef(null);
  const editor = useRef(null);
  const report = useLatest(onReport);
  const load = useLatest(loadDoc);
  const start = useLatest((doc) => {
    editor.current = startEditor({ element: element.current, doc, settings: { scheme, words, linkTitles }, report });
    onStart();
  });

  useDOMImperativeHandle(ref, () => ({ run: (command) => editor.current?.run(command) }), []);

  useEffect(() => {
    let isWanted = true;
    load().then((doc) => isWanted && start(doc));
    return () => {
      isWanted = false;
      editor.current?.stop();
      editor.current = null;
    };
  }, [load, start]);

  useEffect(() => editor.current?.configure({ scheme, words, linkTitles }), [scheme, words, linkTitles]);

  return (
    <>
      <style>{FONT_FACES}</style>
      <div ref={element} className="rich-text" style={{ ...variablesOf(scheme, textScale), minHeight }} />
    </>
  );
}
