import { useCallback, useEffect, useMemo, useState } from 'react';

import { partInView } from '../model/layout.js';
import { boxesOfMatches } from '../model/pageText.js';
import { Links, Marks, Matches, SelectionFrame, Words } from './overlays.jsx';
import { PageBitmap } from './PageBitmap.jsx';
import { useTextMeasure } from './textFont.js';
import { useAnswer } from './useAnswer.js';
import { useMarking } from './useMarking.js';

const zoomed = (pixels) => `calc(var(--zoom) * ${pixels}px)`;

/** One page near the screen. All that it holds is let go when it moves away. */
export function PageView({ source, ports, revisions, slot, view, labelOf, onFollow, matcher, currentMatch, ...hand }) {
  const { sheet, width, height } = slot;
  useEffect(() => () => source?.release(sheet.page), [source, sheet.page]);
  const [isDrawn, setIsDrawn] = useState(false);
  const noteDrawn = useCallback(() => setIsDrawn(true), []);

  const readLines = useCallback(() => source.readLines(sheet.page), [source, sheet.page]);
  const lines = useAnswer(isDrawn ? readLines : null, revisions.text);
  const matches = useMemo(() => boxesOfMatches(matcher, lines ?? []), [matcher, lines]);

  const findLinks = useCallback(() => source.readLinks(sheet.page), [source, sheet.page]);
  const links = useAnswer(isDrawn ? findLinks : null);

  const readMarks = useCallback(() => ports.readMarks(sheet.page), [ports, sheet.page]);
  const saved = useAnswer(readMarks, revisions.marks);
  const measure = useTextMeasure(
    ports,
    saved?.some(({ shape }) => shape.kind === 'text'),
  );
  const setting = { sheet, measure };
  const { marks, selected, handlers } = useMarking({ saved, lines, setting, ports, ...hand });

  const closeUp = view.zoom > 1 && partInView(slot, view);
  const bitmap = { source, page: sheet.page, rotation: sheet.rotation, pageWidth: width, pageHeight: height };
  return (
    <div
      className="pdf-page"
      role="group"
      aria-label={labelOf(sheet.page)}
      aria-busy={!lines}
      style={{ left: zoomed(slot.left), top: zoomed(slot.top), width: zoomed(width), height: zoomed(height) }}
      {...handlers}
    >
      {source && <PageBitmap {...bitmap} left={0} top={0} width={width} height={height} zoom={1} onDone={noteDrawn} />}
      {isDrawn && closeUp && <PageBitmap {...bitmap} {...closeUp} zoom={view.zoom} />}
      {isDrawn && <Marks marks={marks} setting={setting} />}
      <Matches matches={matches} current={currentMatch} sheet={sheet} />
      {lines && <Words lines={lines} sheet={sheet} />}
      {links && <Links links={links} sheet={sheet} labelOf={labelOf} onFollow={onFollow} />}
      {selected && <SelectionFrame shape={selected.shape} setting={setting} />}
    </div>
  );
}
