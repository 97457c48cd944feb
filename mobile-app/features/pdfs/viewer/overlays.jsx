// What lies over a page's picture. All of it is drawn in the page's own coordinates.
import { memo } from 'react';

import {
  cornersOf,
  joinBoxes,
  pointOf,
  shownBoundsOf,
  shownMatrix,
  shownSize,
  textTransform,
} from '../model/geometry.js';
import { isMovable, isTranslucent, layOutText, outlineOf, paintOfShape, pointsAround } from '../model/marks.js';
import { textOfLine } from '../model/pageText.js';
import { TEXT_FONT } from './textFont.js';

// Of a line's box.
const WORD_SIZE = 0.85;
const WORD_BASELINE = 0.2;

function Layer({ sheet, className = '', children }) {
  const { width, height } = shownSize(sheet);
  return (
    <svg role="none" className={`pdf-layer ${className}`} viewBox={`0 0 ${width} ${height}`} preserveAspectRatio="none">
      <g transform={`matrix(${shownMatrix(sheet)})`}>{children}</g>
    </svg>
  );
}

function styleAround(sheet, points) {
  const { width, height } = shownSize(sheet);
  const [left, top, right, bottom] = shownBoundsOf(sheet, points);
  const insets = [top / height, 1 - right / width, 1 - bottom / height, left / width];
  return { inset: insets.map((fraction) => `${fraction * 100}%`).join(' ') };
}

function Shape({ shape, setting }) {
  const paint = { ...paintOfShape(shape), 'data-mark': shape.kind };
  if (shape.kind !== 'text') return <path d={outlineOf(shape)} {...paint} />;
  return (
    <g fontFamily={TEXT_FONT} fontSize={shape.size} {...paint}>
      {layOutText(shape, setting).lines.map(({ text, start }, index) => (
        <text key={index} transform={textTransform(start, shape.angle)}>
          {text}
        </text>
      ))}
    </g>
  );
}

export function Marks({ marks, setting }) {
  return [true, false].map((translucent) => (
    <Layer key={translucent} sheet={setting.sheet} className={translucent ? 'pdf-translucent' : ''}>
      {marks
        .filter(({ shape }) => isTranslucent(shape) === translucent)
        .map(({ id, shape }) => (
          <Shape key={id} shape={shape} setting={setting} />
        ))}
    </Layer>
  ));
}

export function Matches({ matches, current, sheet }) {
  return matches.flatMap((boxes, ordinal) =>
    boxes.map((box, index) => (
      <mark
        key={`${ordinal}/${index}`}
        className="pdf-match"
        aria-current={ordinal === current}
        style={styleAround(sheet, cornersOf(box))}
      />
    )),
  );
}

/** Unseen text over the picture, for selecting, copying and screen readers. */
export const Words = memo(function Words({ lines, sheet }) {
  return (
    <Layer sheet={sheet} className="pdf-words">
      {lines.map((line, index) => {
        const box = joinBoxes(line.map((word) => word.box));
        const [, , width, height, angle] = box;
        return (
          <text
            key={index}
            transform={textTransform(pointOf(box, [0, height * WORD_BASELINE]), angle)}
            fontSize={height * WORD_SIZE}
            textLength={width}
            lengthAdjust="spacingAndGlyphs"
          >
            {`${textOfLine(line)} `}
          </text>
        );
      })}
    </Layer>
  );
});

/** The page's links to others. `labelOf(page)` gives nothing for one that has been deleted. */
export function Links({ links, sheet, labelOf, onFollow }) {
  return links
    .filter(({ page }) => labelOf(page))
    .map(({ page, corners }, index) => (
      <button
        key={index}
        className="pdf-link"
        aria-label={labelOf(page)}
        style={styleAround(sheet, corners)}
        onClick={() => onFollow({ page })}
      />
    ));
}

export function SelectionFrame({ shape, setting }) {
  const style = styleAround(setting.sheet, pointsAround(shape, setting));
  return <div className="pdf-selection" data-movable={isMovable(shape) || undefined} style={style} />;
}
