// Standard annotations, so that other readers can list and edit them. Each carries its own drawing,
// in the page's coordinates, so that they all show it alike.
import {
  colorString,
  colorToComponents,
  degrees,
  drawSvgPath,
  drawText,
  PDFHexString,
  PDFString,
  setGraphicsState,
} from '@cantoo/pdf-lib';

import { boundsOf, cornersOf } from '../../model/geometry.js';
import { isTranslucent, layOutText, outlineOf, paintOfShape, pointsAround } from '../../model/marks.js';

const PRINTED = 4;
const MARGIN = 2;

// pdf-lib turns an SVG path upside down, and ours are the right way up already.
const UNFLIPPED = { x: 0, y: 0, matrix: [1, 0, 0, -1, 0, 0] };

const UNSKEWED = { xSkew: degrees(0), ySkew: degrees(0) };

function quadOf(box) {
  const [bottomLeft, bottomRight, topRight, topLeft] = cornersOf(box);
  return [...topLeft, ...topRight, ...bottomLeft, ...bottomRight];
}

const filled = (shape, color) => drawSvgPath(outlineOf(shape), { ...UNFLIPPED, color });

const KINDS = {
  highlight: ({ shape, color }) => ({
    entries: { Subtype: 'Highlight', C: colorToComponents(color), QuadPoints: shape.boxes.flatMap(quadOf) },
    drawing: filled(shape, color),
  }),

  ink: ({ shape, color }) => ({
    entries: { Subtype: 'Ink', C: colorToComponents(color), InkList: [shape.points], BS: { W: shape.width } },
    drawing: filled(shape, color),
  }),

  text: ({ shape, color, font, setting }) => ({
    entries: {
      Subtype: 'FreeText',
      Contents: PDFHexString.fromText(shape.text),
      DA: PDFString.of(`${colorToComponents(color).join(' ')} rg /Helv ${shape.size} Tf`),
      BS: { W: 0 },
      Rotate: shape.angle,
    },
    drawing: layOutText(shape, setting).lines.flatMap(({ text, start: [x, y] }) =>
      drawText(font.encodeText(text), {
        ...UNSKEWED,
        x,
        y,
        color,
        font: 'Text',
        size: shape.size,
        rotate: degrees(shape.angle),
      }),
    ),
  }),
};

export async function addAnnotation(page, sheet, { id, shape }, loadFont) {
  const { context } = page.doc;
  const font = shape.kind === 'text' ? await loadFont() : null;
  const setting = { sheet, measure: (text) => font.widthOfTextAtSize(text, 1) };
  const { fill, fillOpacity } = paintOfShape(shape);
  const { entries, drawing } = KINDS[shape.kind]({ shape, color: colorString(fill).rgb, font, setting });
  const bounds = boundsOf(pointsAround(shape, setting), MARGIN);

  const appearance = context.formXObject([setGraphicsState('Paint'), ...drawing], {
    BBox: bounds,
    Resources: {
      ExtGState: { Paint: { ca: fillOpacity, BM: isTranslucent(shape) ? 'Multiply' : 'Normal' } },
      ...(font && { Font: { Text: font.ref } }),
    },
  });
  const annotation = { Type: 'Annot', NM: PDFString.of(id), P: page.ref, F: PRINTED, Rect: bounds, ...entries };
  page.node.addAnnot(context.register(context.obj({ ...annotation, AP: { N: context.register(appearance) } })));
}
