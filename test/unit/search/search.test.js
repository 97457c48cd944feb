import fc from 'fast-check';

import { createMatcher, findIds } from '../../../mobile-app/services/search/index.js';
import { createTestVault } from '../../support/testVault.js';
import { write } from '../journal/support.js';

const marked = ({ text, ranges }) => ranges.map(([start, end]) => text.slice(start, end));

test.each([
  ['cafe', 'At the CAFÉ', ['CAFÉ']],
  ['café', 'At the cafe\u0301.', ['cafe\u0301']],
  ['strasse', 'Lange Straße', ['Straße']],
  ['lodz', 'A night in Łódź', ['Łódź']],
  ['istanbul', 'İSTANBUL', ['İSTANBUL']],
  ['οδος', 'ΟΔΌΣ', ['ΟΔΌΣ']],
  ['fine', 'A ﬁne day', ['ﬁne']],
  ['garden', 'gar\u00adden', ['gar\u00adden']],
  ['كتب', 'كَتَبَ', ['كَتَبَ']],
  ['gard', 'Gardening, then the garden', ['Gard', 'gard']],
  ['receipts', 'One receipt', ['receipt']],
  ['story', 'Old stories', ['stories']],
  ['boxes', 'A box', ['box']],
  ["Priya's", 'At Priya’s', ['Priya']],
  ['rain walk', 'A walk in the rain', ['walk', 'rain']],
  ['東京', '今日は東京タワーに行った', ['東京']],
  ['咖啡', '我们去喝咖啡了', ['咖啡']],
  ['ガス', 'ｶﾞｽ代', ['ｶﾞｽ']],
  ['phone', '新しいphoneを買った', ['phone']],
  ['서울', '오늘 서울에서', ['서울']],
  ['🌸', 'Blossom🌸!', ['🌸']],
  ['c++ (draft', 'C++ draft', ['C', 'draft']],
])('“%s” is found in “%s”', (query, text, expected) => {
  const matcher = createMatcher(query);
  expect(matcher.matchesText(text)).toBe(true);
  expect(marked({ text, ranges: matcher.ranges(text) })).toEqual(expected);
});

test.each([
  ['art', 'A party'],
  ['rain snow', 'Only rain'],
  ['cats', 'A catalogue'],
  ['かき', 'かぎ'],
  ['京都', '東京の都心'],
  [' ?! ', 'Anything?!'],
])('“%s” is not found in “%s”', (query, text) => {
  expect(createMatcher(query).matchesText(text)).toBe(false);
});

test('a snippet shows the stretch that holds the most of the query, cut between words', () => {
  const filler = 'nothing much happened '.repeat(30);
  const snippet = createMatcher('heron river').snippet(`A river. ${filler} Then a heron over the river. ${filler}`);
  expect(marked(snippet)).toEqual(['heron', 'river']);
  expect(snippet.text).toMatch(/^…(nothing|much|happened) .* (nothing|much|happened)…$/);
});

test('any text and query give a short snippet whose ranges are in order and inside it', () => {
  const anyText = fc.string({
    unit: fc.oneof(fc.constantFrom(...'aeé ß東🌸\n'), fc.string({ unit: 'grapheme', maxLength: 1 })),
    size: 'medium',
  });
  fc.assert(
    fc.property(anyText, fc.nat(20), (text, start) => {
      const snippet = createMatcher([...text].slice(start, start + 4).join('')).snippet(text, 60);
      const edges = [0, ...snippet.ranges.flat(), snippet.text.length];
      expect(edges).toEqual([...edges].sort((first, second) => first - second));
      expect(snippet.text.length).toBeLessThanOrEqual(63);
      expect(snippet.text.isWellFormed()).toBe(true);
    }),
  );
});

test('the index follows edits, survives a restart and is not in the clear', async () => {
  const { vault, database, restart } = await createTestVault();
  const older = await write(vault, { day: '2026-01-01', text: 'A kingfisher.' });
  const newer = await write(vault, { text: 'A cormorant.' });
  await write(vault, { id: newer.id, text: 'Another kingfisher.' });

  const reopened = await restart();
  expect(await findIds(reopened, 'entry', createMatcher('kingfisher'))).toEqual([newer.id, older.id]);
  expect(await findIds(reopened, 'entry', createMatcher('cormorant'))).toEqual([]);
  expect(Buffer.from(database.fileBytes()).includes('kingfisher')).toBe(false);
});
