import fc from 'fast-check';

import { passagesOf } from '../../../mobile-app/features/notes/model/index.js';
import { prepareWritingHelp } from '../../../mobile-app/features/notes/services/index.js';
import { docFromMarkdown, findNodes, markdownOf } from '../../../mobile-app/utils/richText/index.js';

const docOf = (markdown) => docFromMarkdown(markdown, { linkedId: (title) => `id of ${title}` });
const NOTE =
  '## plan\n\nsee **all of** [[kyoto]], `npm ci` and [this](https://example.com/a)\n\n- [x] pack\n\n| day | 12 |\n| --- | --- |\n\n```sh\nls here\n```';

async function help(doc, answerTo, { task = 'translate', selection = [] } = {}) {
  const asked = [];
  const askEachOf = async (_, texts) => asked.push(...texts) && texts.map(answerTo);
  const result = await prepareWritingHelp({ task }, doc, selection)({ askEachOf });
  return { ...result, asked, markdown: markdownOf(result.doc) };
}

const shout = (text) => text.toUpperCase();

test('the model sees only words, and everything else comes through as it was', async () => {
  const { asked, markdown } = await help(docOf(NOTE), shout);
  expect(asked).toEqual(['plan', 'see **all of** {{1}}, {{2}} and {{3}}', 'pack', 'day']);
  expect(markdown).toBe(
    '## PLAN\n\nSEE **ALL OF** [[kyoto]], `npm ci` AND [this](https://example.com/a)\n\n- [x] PACK\n\n| DAY | 12 |\n| --- | --- |\n\n```sh\nls here\n```',
  );
});

test('a rewrite leaves headings and cells alone', async () => {
  expect((await help(docOf(NOTE), shout, { task: 'rewrite' })).asked).toHaveLength(2);
});

test('only the selection changes, across paragraphs and with its spaces kept', async () => {
  const { markdown } = await help(docOf('[[a]] one two\n\n- three four'), shout, { selection: [{ from: 6, to: 20 }] });
  expect(markdown).toBe('[[a]] one TWO\n\n- THREE four');
});

test('links may change places, and an answer that looks like a list stays a paragraph', async () => {
  const { markdown } = await help(docOf('[[a]] before [[b]]'), () => '1. {{2}}\n\nafter {{1}}');
  expect(markdown).toBe('1\\. [[b]] after [[a]]');
});

test.each(['no link', '{{1}} twice {{1}}', '{{1}} and {{2}}', '{{1}} **unclosed'])(
  'the answer %j is refused',
  async (answer) => {
    const result = await help(docOf('see [[a]]\n\nplain'), (text) => (text === 'plain' ? 'simple' : answer));
    expect(result).toMatchObject({ refused: 1, markdown: 'see [[a]]\n\nsimple' });
  },
);

test('it fails, and so costs no action, with no words or no usable answer', async () => {
  await expect(help(docOf('```\ncode\n```\n\n[[a]] 12'), shout)).rejects.toThrow('notes.help.noWords');
  await expect(help(docOf('see [[a]]'), () => 'nothing')).rejects.toThrow('ai.errors.noAnswer');
});

test('no answer at all can harm a link, a table, code or ink', () => {
  const doc = { type: 'doc', content: [...docOf(NOTE).content, { type: 'ink', attrs: { strokes: [] } }] };
  const guarded = (each) => [
    ...['wikilink', 'codeBlock', 'ink', 'placeholder'].map((type) => findNodes(each, type)),
    ...['tableHeader', 'taskItem', 'paragraph'].map((type) => findNodes(each, type).length),
    ...['link', 'code'].map((name) =>
      findNodes(each, 'text').filter(({ marks }) => marks?.some(({ type }) => type === name)),
    ),
  ];
  const piece = fc.constantFrom(
    '{{1}}',
    '{{2}}',
    '{{3}}',
    '{{1}}{{2}}{{3}}',
    '{{start}}',
    '\n\n',
    '| x |',
    '`',
    '**',
    '# ',
    '[[b]]',
    '[x](https://b.example)',
    'word',
  );
  const answer = fc.array(piece, { minLength: 1 }).map((pieces) => pieces.join(' '));
  fc.assert(
    fc.property(fc.array(answer, { minLength: 4, maxLength: 4 }), (answers) => {
      expect(guarded(passagesOf(doc, []).withAnswers(answers).doc)).toEqual(guarded(doc));
    }),
    { numRuns: 300 },
  );
});
