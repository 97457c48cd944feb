/** The mark, on a 100 by 100 square: a leaf split along its vein, under the morning sun. */
export const leafMark = {
  halves: [
    'M24 71C14 44 34 20 85 17C60 31 39 48 24 71Z',
    'M87 22C87 62 62 84 31 76C28 80 26 84 24 88C22 91 17 89 19 85C33 57 57 37 87 22Z',
  ],
  sun: { cx: 21, cy: 21, r: 8 },
};
