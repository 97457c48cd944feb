import fc from 'fast-check';

import {
  docFromMarkdown,
  docFromText,
  docSchema,
  EMPTY_DOC,
  findNodes,
  isBlankDoc,
  mapNodes,
  markdownOf,
  plainTextOf,
  safeAddress,
  wordCount,
} from '../../../mobile-app/utils/richText/index.js';

const OPTIONS = { linkedId: (title) => `id of ${title}`, placeholders: ['date'] };
const lineOf = (...content) => ({ type: 'doc', content: [{ type: 'paragraph', content }] });

describe('Markdown', () => {
  test.each([
    '# One\n\n## Two\n\n### Three',
    '**bold *and italic*** ~~gone~~ `a < b`',
    '==Marked== from the start',
    'One line  \nand the next',
    '- one\n  - inside\n- two',
    '3. three\n4. four',
    '- [ ] open\n  - [x] done inside',
    '> quoted\n> \n> - listed',
    '| a | b |\n| --- | --- |\n| x \\| y | [[Kyoto]]<br>{{date}} |',
    '````js\nconst fence = "```"; // [[not a link]]\n````',
    '[the **site**](https://example.com/a)\n\n---',
  ])('comes back the same: %j', (markdown) => {
    expect(markdownOf(docFromMarkdown(markdown, OPTIONS))).toBe(markdown);
  });

  test('words that only look like Markdown stay words', () => {
    const piece = fc.constantFrom(
      '*',
      '**',
      '_',
      '`',
      '[',
      ']]',
      '[[',
      '#',
      '-',
      '+',
      '1.',
      '>',
      '<b>',
      '~~',
      '==',
      '=',
      '|',
      '\\',
      '&amp;',
      ' ',
      'word',
    );
    fc.assert(
      fc.property(fc.array(piece, { minLength: 1 }), (pieces) => {
        const text = pieces.join('').trim();
        expect(docFromMarkdown(markdownOf(docFromText(text)), OPTIONS)).toEqual(docFromText(text));
      }),
      { numRuns: 1000 },
    );
  });

  test('a space at the edge of bold moves outside its markers', () => {
    const doc = lineOf({ type: 'text', text: 'bold ', marks: [{ type: 'bold' }] }, { type: 'text', text: 'plain' });
    expect(markdownOf(doc)).toBe('**bold** plain');
  });

  test('a picture becomes a link, and a script address none', () => {
    const doc = docFromMarkdown('![fern](https://example.com/f.png) [run](javascript:alert(1))');
    expect(markdownOf(doc)).toBe('[fern](https://example.com/f.png) run');
  });

  test('a picture with no description keeps its address', () => {
    expect(plainTextOf(docFromMarkdown('![](https://example.com/f.png)'))).toBe('https://example.com/f.png');
  });

  test('lines that look like link definitions stay, unless a link uses them', () => {
    const chat = '[Theo]: hello\n\n[Theo]: https://example.com\n\n[^1]: footnote';
    expect(plainTextOf(docFromMarkdown(chat))).toBe(chat.replaceAll('\n\n', '\n'));
    expect(markdownOf(docFromMarkdown('[site][1]\n\n[1]: https://example.com'))).toBe('[site](https://example.com)');
  });

  test('double brackets and braces are text unless they are asked for', () => {
    expect(docFromMarkdown('[[Kyoto]] {{date}}')).toEqual(docFromText('[[Kyoto]] {{date}}'));
  });
});

test('plain text has a line for each block, with the titles of links', () => {
  expect(plainTextOf(docFromMarkdown('# Trip\n\n- see [[Kyoto]]\n\n| a | b |\n|-|-|', OPTIONS))).toBe(
    'Trip\nsee Kyoto\na\nb',
  );
});

test('words are counted without punctuation, and by character in Japanese', () => {
  expect(wordCount(docFromText('It’s well-kept – really.\n京都の庭'))).toBe(7);
});

test('a document is blank unless it has words, a table or a drawing', () => {
  expect([EMPTY_DOC, docFromText(' \n '), docFromMarkdown('-\n\n##')].map(isBlankDoc)).toEqual([true, true, true]);
  expect([docFromText('a'), { type: 'doc', content: [{ type: 'ink' }] }].map(isBlankDoc)).toEqual([false, false]);
});

test('mapNodes replaces a node with any number of others, and leaves its input alone', () => {
  const doc = docFromMarkdown('{{date}}', OPTIONS);
  expect(mapNodes(doc, (node) => (node.type === 'placeholder' ? [] : node))).toEqual(EMPTY_DOC);
  expect(findNodes(doc, 'placeholder')).toHaveLength(1);
});

test.each([
  null,
  'text',
  { type: 'paragraph' },
  { type: 'doc', content: [null] },
  lineOf({ type: 'text' }),
  lineOf({ type: 'wikilink' }),
])('the schema refuses %j', (value) => expect(docSchema.safeParse(value).success).toBe(false));

test.each([
  ['example.com/a?b', 'https://example.com/a?b'],
  [' http://example.com ', 'http://example.com'],
  ['maya@example.com', 'mailto:maya@example.com'],
  ['tel:+15035550100', 'tel:+15035550100'],
  ['javascript:alert(1)', null],
  ['file:///notes.txt', null],
  ['two words', null],
])('the address %j is %j', (typed, address) => expect(safeAddress(typed)).toBe(address));
