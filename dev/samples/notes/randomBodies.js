import { range } from '../../../mobile-app/utils/collections.js';
import { plainTextOf } from '../../../mobile-app/utils/richText/index.js';
import { randomSentence, randomWord } from '../prose.js';

const LONG_NOTE_CHARACTERS = 100_000;

const node = (type, content, attrs) => ({ type, attrs, content });
const text = (words) => ({ type: 'text', text: words });
const line = (words) => node('paragraph', [text(words)]);
const several = (random, fewest, most, make) => range(random.integer(fewest, most)).map(make);

function randomBlock(random, notes) {
  const kind = random.integer(1, 40);
  if (kind <= 3) return node('heading', [text(randomSentence(random, 3).slice(0, -1))], { level: 2 });
  if (kind <= 6) {
    const item = () => node('taskItem', [line(randomSentence(random, 4))], { checked: random.chance(0.5) });
    return node('taskList', several(random, 2, 6, item));
  }
  if (kind === 7) {
    const row = (index) =>
      node(
        'tableRow',
        range(3).map(() => node(index === 0 ? 'tableHeader' : 'tableCell', [line(randomWord(random))])),
      );
    return node('table', several(random, 3, 6, row));
  }
  if (kind === 8) {
    const code = several(random, 2, 8, () => `const ${randomWord(random)} = measure('${randomWord(random)}', 12);`);
    return node('codeBlock', [text(code.join('\n'))], { language: 'javascript' });
  }
  const sentences = text(`${several(random, 2, 5, () => randomSentence(random)).join(' ')} `);
  if (kind > 13 || notes.length === 0) return node('paragraph', [sentences]);
  const { id, title } = random.pick(notes);
  return node('paragraph', [sentences, node('wikilink', undefined, { id, title })]);
}

/** Paragraphs, with now and then a heading, checklist, table, code, or a link to one of `notes`. */
export const randomBody = (random, notes) =>
  node(
    'doc',
    several(random, 2, 9, () => randomBlock(random, notes)),
  );

/** The same mix, with 100 KB of words. */
export function longBody(random, notes) {
  const blocks = [];
  for (let length = 0; length < LONG_NOTE_CHARACTERS; length += plainTextOf(blocks.at(-1)).length) {
    blocks.push(randomBlock(random, notes));
  }
  return node('doc', [...blocks, line(randomSentence(random))]);
}
