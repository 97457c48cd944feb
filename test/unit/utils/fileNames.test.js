import fc from 'fast-check';

import { safeFileName } from '../../../mobile-app/utils/fileNames.js';

it.each([
  ['Lisbon: day 1/3.md', 'Lisbon day 1 3.md'],
  ['../../vault.db', 'vault.db'],
  ['東京の春.pdf', '東京の春.pdf'],
  ['.md', 'Morrowleaf.md'],
])('names %s as %s', (text, name) => {
  expect(safeFileName(text)).toBe(name);
});

it('gives any text a name that is visible, short enough and free of folders', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 400, size: 'max' }), (text) => {
      const name = safeFileName(`${text}.pdf`);
      expect(name).toMatch(/^[^./\\][^/\\\0]*\.pdf$/);
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
    }),
  );
});
