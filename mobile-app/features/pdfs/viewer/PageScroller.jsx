'use dom';

import './viewer.css';

import { useDOMImperativeHandle } from 'expo/dom';
import { useEffect, useMemo, useRef } from 'react';

import { createMatcher } from '../../../services/search/index.js';
import { usePorts } from '../engine/usePorts.js';
import { cornersOf, shownBoundsOf, shownSize } from '../model/geometry.js';
import { boxesOfMatches } from '../model/pageText.js';
import { PageView } from './PageView.jsx';
import { useDocument } from './useDocument.js';
import { useViewport } from './useViewport.js';

const DOUBLE_TAP_ZOOM = 2.5;
const DOUBLE_TAP_MS = 300;

/**
 * A PDF's pages, in one scroll. On a phone every prop crosses to the WebView as JSON on each render,
 * so what is large is asked for through a port, and asked for again when its `revisions` entry changes.
 *
 * Ports: readRange, readAsset, readSheets, readPlace, readMarks, readRecognised, onPlace, onEdit,
 * onSelect, onWrite and onFail. The ref has goTo(page) and zoomBy(factor).
 */
export default function PageScroller({ ref, ...props }) {
  const { file, revisions, labels, colors, isNight, query, match, tool, pen, selection } = props;
  const ports = usePorts(props);
  const scroller = useRef(null);
  const lastTap = useRef(-Infinity);
  const source = useDocument(file, ports);
  const { viewport, layout, first, last, view } = useViewport(scroller, ports, revisions.sheets);
  const matcher = useMemo(() => createMatcher(query), [query]);
  const isReady = Boolean(source && layout);

  useDOMImperativeHandle(
    ref,
    () => ({ goTo: (page) => viewport?.goTo({ page }), zoomBy: (factor) => viewport?.zoomBy({ factor }) }),
    [viewport],
  );

  const { page: matchPage, ordinal } = match ?? {};
  const matchSheet = layout?.slots.find(({ sheet }) => sheet.page === matchPage)?.sheet;
  useEffect(() => {
    if (!source || !matchSheet) return undefined;
    let isWanted = true;
    source.readLines(matchSheet.page).then((lines) => {
      if (isWanted) viewport.centreOn(matchSheet.page, middleOf(boxesOfMatches(matcher, lines)[ordinal], matchSheet));
    });
    return () => void (isWanted = false);
  }, [source, viewport, matcher, matchSheet, ordinal]);

  // Not dblclick, which iOS does not always send.
  function handleTap({ timeStamp, clientX, clientY }) {
    const isSecond = timeStamp - lastTap.current < DOUBLE_TAP_MS;
    lastTap.current = isSecond ? -Infinity : timeStamp;
    if (!isSecond || tool || !isReady) return;
    const { left, top } = scroller.current.getBoundingClientRect();
    viewport.zoomBy({ factor: viewport.isZoomed() ? 0 : DOUBLE_TAP_ZOOM, from: [clientX - left, clientY - top] });
  }

  function labelOf(page) {
    const number = layout.slots.findIndex(({ sheet }) => sheet.page === page) + 1;
    return number > 0 && labels.page.replace('#', number);
  }

  const variables = Object.fromEntries(Object.entries(colors).map(([name, color]) => [`--${name}`, color]));
  const shared = { source, ports, revisions, view, labelOf, onFollow: viewport?.goTo, matcher, tool, pen, selection };
  return (
    <div
      ref={scroller}
      className="pdf-scroller"
      role="document"
      aria-label={labels.document}
      tabIndex={0}
      data-tool={tool ?? undefined}
      data-night={isNight || undefined}
      style={variables}
      onClick={handleTap}
    >
      <div className="pdf-pages">
        {layout?.slots.slice(first, last + 1).map((slot) => (
          <PageView
            key={`${slot.sheet.page}/${slot.sheet.rotation}`}
            {...shared}
            slot={slot}
            currentMatch={slot.sheet.page === matchPage ? ordinal : null}
          />
        ))}
      </div>
    </div>
  );
}

/** The middle of a match's first box, as fractions of the sheet. */
function middleOf(boxes, sheet) {
  if (!boxes) return [0.5, 0.5];
  const { width, height } = shownSize(sheet);
  const [left, top, right, bottom] = shownBoundsOf(sheet, cornersOf(boxes[0]));
  return [(left + right) / 2 / width, (top + bottom) / 2 / height];
}
