import { embeddedLines } from '../../../mobile-app/features/pdfs/model/embeddedLines.js';
import { boxesOfMatches, matchesIn, passageBetween, textOf } from '../../../mobile-app/features/pdfs/model/pageText.js';
import { judgeReading } from '../../../mobile-app/features/pdfs/model/recognisedLines.js';
import { createMatcher } from '../../../mobile-app/services/search/index.js';

/** A run of 10-point text as pdf.js gives it, with every character 5 wide. */
const run = (str, x, y, dir = 'ltr') => ({ str, dir, width: str.length * 5, transform: [10, 0, 0, 10, x, y] });

const found = (query, text) => matchesIn(createMatcher(query), text).map((range) => text.slice(...range));
const spanOf = ([x, , width]) => [x, x + width];

describe('a page’s own text', () => {
  it('joins a word that was painted in pieces, and parts words and lines by their gaps', () => {
    const runs = [run('Wa', 0, 100), run('ter', 10, 100), run('deeply', 30, 100), run('once', 0, 88)];
    expect(textOf(embeddedLines(runs))).toBe('Water deeply\nonce');
  });

  it('reads right-to-left text in its own order, whichever way it was painted', () => {
    const letters = [...'שלום עולם'].map((letter, index) => run(letter, 40 - index * 5, 0, 'rtl'));
    expect(textOf(embeddedLines(letters))).toBe('שלום עולם');
    expect(textOf(embeddedLines([...letters].reverse()))).toBe('שלום עולם');
  });

  it('reads Arabic whose runs hold the end of one word and the start of the next, as a browser prints it', () => {
    const runs = [run('لأول', 0, 0, 'rtl'), run('ر ا', 20, 0, 'rtl'), run('الإيجا', 35, 0, 'rtl')];
    expect(textOf(embeddedLines(runs))).toBe('الإيجار الأول');
  });

  it('keeps a word whole round a vowel mark, and the space that pdf.js sees after one', () => {
    const widthless = (str) => ({ ...run(str, 10, -2), width: 0 });
    const runs = [run('كم', 0, 0, 'rtl'), widthless('\u0650'), widthless(' '), run('ب', 10, 0, 'rtl')];
    expect(textOf(embeddedLines(runs))).toBe('بكم');
  });

  it('reads a line of both directions', () => {
    const hebrew = [run('Rose City', 0, 0), run('הגינה של מאיה ליד', 50, 0, 'rtl')];
    const english = [run('she said', 0, 0), run('שלום עולם', 45, 0, 'rtl'), run('twice', 95, 0)];
    expect(textOf(embeddedLines(hebrew))).toBe('הגינה של מאיה ליד Rose City');
    expect(textOf(embeddedLines(english))).toBe('she said שלום עולם twice');
  });

  it('places words by their letters’ true widths', () => {
    const [line] = embeddedLines([run('ii mm', 0, 0)], (_, letter) => ({ i: 0.2, m: 0.9 })[letter]);
    expect(line.map(({ box }) => spanOf(box))).toEqual([
      [0, 4],
      [7, 25],
    ]);
  });
});

describe('matches', () => {
  it.each([
    ['official', 'The Oﬃcial list', ['Oﬃcial']],
    ['cafe', 'Café, CAFÉ', ['Café', 'CAFÉ']],
    ['rhoncus', 'a long-\ner metus rhon-\ncus sem', ['rhon-\ncus']],
    ['well-known', 'a well-\nknown path', ['well-\nknown']],
    ['rain garden', 'the rain\ngarden, in rain', ['rain\ngarden', 'rain']],
    ['שלום', 'אמר שָׁלוֹם', ['שָׁלוֹם']],
    ['كتاب', 'هذا ﻛﺘﺎﺏ', ['ﻛﺘﺎﺏ']],
  ])('finds %s in %j', (query, text, matches) => {
    expect(found(query, text)).toEqual(matches);
  });

  it('marks both halves of a broken word', () => {
    const lines = embeddedLines([run('metus rhon-', 0, 100), run('cus sem', 0, 88)]);
    expect(boxesOfMatches(createMatcher('rhoncus'), lines)[0].map(spanOf)).toEqual([
      [30, 55],
      [0, 15],
    ]);
  });

  it('marks the first word of a right-to-left line at its right', () => {
    const lines = embeddedLines([run('שלום עולם', 0, 0, 'rtl')]);
    expect(spanOf(boxesOfMatches(createMatcher('שלום'), lines)[0][0])).toEqual([25, 45]);
  });
});

describe('a highlight', () => {
  const lines = embeddedLines([run('keep it ten', 0, 100), run('feet away now', 0, 88)]);

  it('snaps to whole words, dragged forwards or backwards', () => {
    const passage = passageBetween(lines, [31, 103], [27, 90], 5);
    expect(passage.text).toBe('it ten feet away');
    expect(passage.boxes).toHaveLength(2);
    expect(passageBetween(lines, [27, 90], [31, 103], 5)).toEqual(passage);
  });

  it('does not snap when it starts away from the text', () => {
    expect(passageBetween(lines, [30, 200], [27, 90], 5)).toBeNull();
    expect(passageBetween([], [0, 0], [1, 1], 5)).toBeNull();
  });
});

describe('telling which way up a scan is', () => {
  const reading = (places, size, confidence = 1) => ({
    lines: [{ words: places.map((x) => ({ text: 'garden', confidence, box: { x, y: 0, ...size } })) }],
  });
  const [wide, tall] = [
    { width: 60, height: 12 },
    { width: 12, height: 60 },
  ];

  it.each([
    ['upright', reading([0, 70, 140], wide), true],
    ['read sideways', reading([0, 0, 0], tall), false],
    ['read upside down', reading([140, 70, 0], wide), false],
    ['guessed at', reading([0, 70, 140], wide, 0.3), false],
  ])('judges text that was %s', (_, attempt, isUpright) => {
    expect(judgeReading(attempt).isUpright).toBe(isUpright);
  });
});
