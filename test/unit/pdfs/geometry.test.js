import fc from 'fast-check';

import {
  boxOfShown,
  cornersOf,
  shownBoundsOf,
  shownSize,
  toPage,
  toShown,
} from '../../../mobile-app/features/pdfs/model/geometry.js';
import {
  canvasDensity,
  layOut,
  MOST_PIXELS,
  placeOf,
  positionBeingRead,
  topOfPlace,
} from '../../../mobile-app/features/pdfs/model/layout.js';
import {
  inkShape,
  layOutText,
  movedShape,
  pointsAround,
  textShape,
} from '../../../mobile-app/features/pdfs/model/marks.js';
import {
  deletePages,
  movePages,
  restorePages,
  rotatePages,
  sheetOf,
} from '../../../mobile-app/features/pdfs/model/pages.js';
import { range } from '../../../mobile-app/utils/collections.js';
import { FIRST_PEN } from '../../../mobile-app/utils/ink/index.js';

const coordinate = fc.integer({ min: -500, max: 500 });
const side = fc.integer({ min: 300, max: 900 });
const anySheet = fc
  .tuple(coordinate, coordinate, side, side, fc.constantFrom(0, 90, 180, 270))
  .map(([x, y, width, height, rotation]) => ({ page: 0, view: [x, y, x + width, y + height], rotation }));
const anyPoint = fc.tuple(coordinate, coordinate);

const near = (numbers) => numbers.map((number) => expect.closeTo(number, 1));
const measure = (text) => text.length / 2;

describe('page coordinates', () => {
  it.each([
    [0, [10, 220]],
    [90, [10, 20]],
    [180, [110, 20]],
    [270, [110, 220]],
  ])('puts the top left of a cropped page turned by %i at %j', (rotation, corner) => {
    expect(toPage({ view: [10, 20, 110, 220], rotation }, [0, 0])).toEqual(near(corner));
  });

  it('goes to the page and back on any sheet', () => {
    fc.assert(
      fc.property(anySheet, anyPoint, (sheet, [x, y]) => {
        expect(toShown(sheet, toPage(sheet, [x, y]))).toEqual(near([x, y]));
        const rectangle = [x, y, x + 40, y + 10];
        expect(shownBoundsOf(sheet, cornersOf(boxOfShown(sheet, rectangle)))).toEqual(near(rectangle));
      }),
    );
  });
});

describe('annotations', () => {
  it('moves ink the way that the finger went, however the page is turned', () => {
    fc.assert(
      fc.property(anySheet, (sheet) => {
        const moved = movedShape(inkShape(FIRST_PEN, [toPage(sheet, [100, 100])], sheet), [30, -20], { sheet });
        expect(toShown(sheet, moved.points)).toEqual(near([130, 80]));
      }),
    );
  });

  it('keeps a text box on its page, wherever it is put or dragged', () => {
    fc.assert(
      fc.property(anySheet, anyPoint, anyPoint, fc.lorem({ maxCount: 4 }), (sheet, point, drag, text) => {
        const setting = { sheet, measure };
        const shape = movedShape(textShape({ text }, point, sheet), drag, setting);
        const [left, top, right, bottom] = shownBoundsOf(sheet, pointsAround(shape, setting));
        const { width, height } = shownSize(sheet);
        expect(Math.min(left, top, width - right, height - bottom)).toBeGreaterThan(-0.1);
      }),
    );
  });

  it('wraps text between words, and inside one that is too long', () => {
    const shape = { text: 'one two three\n\nabcdefghijklm', topLeft: [0, 500], angle: 0, size: 10 };
    const { lines } = layOutText(shape, { sheet: { view: [0, 0, 50, 500] }, measure });
    expect(lines.map(({ text }) => text)).toEqual(['one two', 'three', '', 'abcdefghij', 'klm']);
  });
});

describe('pages', () => {
  const pdf = {
    pageOrder: range(5),
    turns: {},
    sourcePages: range(5).map(() => ({ view: [0, 0, 1, 1], rotation: 270 })),
  };

  it('moves several together, in the order that they stand', () => {
    expect(movePages(pdf, [3, 0], 1).pageOrder).toEqual([1, 0, 3, 2, 4]);
    expect(movePages(pdf, [0, 1], 4).pageOrder).toEqual([2, 3, 4, 0, 1]);
  });

  it('adds a turn to the file’s own rotation', () => {
    expect(sheetOf({ ...pdf, ...rotatePages(pdf, [2]) }, 2).rotation).toBe(0);
  });

  it('never deletes the last page, and brings the others back where they were', () => {
    expect(() => deletePages(pdf, range(5))).toThrow('pdfs.errors.lastPage');
    fc.assert(
      fc.property(fc.subarray(range(5), { maxLength: 4 }), (pages) => {
        expect(restorePages({ ...pdf, ...deletePages(pdf, pages) }).pageOrder).toEqual(range(5));
      }),
    );
  });
});

describe('the viewer’s layout', () => {
  const sheets = range(30).map((page) => ({ page, view: [0, 0, 400, 300], rotation: 0 }));
  const layout = layOut(sheets, 390);

  it('reads the first page at the top and the last at the end, though several fit on screen', () => {
    expect(positionBeingRead(layout, 0, 900)).toBe(0);
    expect(positionBeingRead(layout, layout.height - 900, 900)).toBe(29);
  });

  it('finds a place again', () => {
    const slot = layout.slots[7];
    expect(topOfPlace(slot, placeOf(slot, 2100).offset)).toBeCloseTo(2100);
  });

  it('caps every canvas, whatever the page and the zoom', () => {
    const length = fc.integer({ min: 1, max: 200_000 });
    fc.assert(
      fc.property(length, length, fc.integer({ min: 1, max: 24 }), (width, height, wanted) => {
        expect(width * height * canvasDensity({ width, height }, wanted) ** 2).toBeLessThanOrEqual(MOST_PIXELS + 1);
      }),
    );
  });
});
