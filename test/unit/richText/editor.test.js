import { jest } from '@jest/globals';
import { getSchema } from '@tiptap/core';
import { Transform } from '@tiptap/pm/transform';
import fc from 'fast-check';

import { createBridge } from '../../../mobile-app/components/editor/bridge.js';
import { applyPatch, patchBetween, patchOfWhole } from '../../../mobile-app/components/editor/patches.js';
import { extensionsFor } from '../../../mobile-app/components/editor/web/extensions.js';
import { readDoc } from '../../../mobile-app/components/editor/web/readDoc.js';
import { docFromMarkdown, docFromText, EMPTY_DOC, markdownOf } from '../../../mobile-app/utils/richText/index.js';

const schema = getSchema(extensionsFor({}));
const MARKDOWN =
  '# Plan\n\nSee **[[Kyoto]]** ==soon==\n\n- [ ] one\n  - [x] two\n\n> 1. three\n\n| a | b |\n| --- | --- |\n| c | d |\n\n```js\nlet e\n```';
const everyBlock = docFromMarkdown(MARKDOWN, { linkedId: () => 'kyoto' });
const overBridge = (value) => JSON.parse(JSON.stringify(value));

describe('patches', () => {
  test('keep the app’s copy equal to the editor’s through any edits', () => {
    const edit = fc.tuple(fc.nat(), fc.nat(6), fc.nat(), fc.nat(20));
    fc.assert(
      fc.property(fc.array(edit, { maxLength: 12 }), (edits) => {
        const source = readDoc(everyBlock, schema);
        let doc = source;
        let copy = applyPatch(EMPTY_DOC, overBridge(patchOfWhole(doc)));
        const span = ({ content: { size } }, at, length) => [at % size, Math.min((at % size) + length, size)];
        for (const [at, length, takenAt, takenLength] of edits) {
          const next = new Transform(doc).replace(
            ...span(doc, at, length),
            source.slice(...span(source, takenAt, takenLength)),
          ).doc;
          copy = applyPatch(copy, overBridge(patchBetween(doc, next)));
          doc = next;
          expect(schema.nodeFromJSON(copy).eq(doc)).toBe(true);
        }
      }),
    );
  });

  test('carry one paragraph for a keystroke, even deep in a very long list', () => {
    const doc = readDoc(docFromMarkdown('- an item\n'.repeat(3000)), schema);
    const typed = new Transform(doc).insert(3 + 11 * 1500, schema.text('x')).doc;
    expect(patchBetween(doc, typed)).toEqual({
      path: [0, 1500],
      start: 0,
      count: 1,
      nodes: docFromText('xan item').content,
    });
  });
});

describe('reading a stored document', () => {
  test('keeps every kind of block', () => {
    expect(markdownOf(readDoc(everyBlock, schema).toJSON())).toBe(markdownOf(everyBlock));
  });

  test('keeps the words of blocks and marks from a later release', () => {
    const sparkling = { type: 'paragraph', content: [{ type: 'text', text: 'bright', marks: [{ type: 'sparkle' }] }] };
    const later = { type: 'doc', content: [{ type: 'callout', content: docFromText('inside').content }, sparkling] };
    expect(readDoc(later, schema).textContent).toBe('insidebright');
    expect(later.content[0].type).toBe('callout');
  });
});

describe('the bridge', () => {
  const namesSentTo = (page) => page.run.mock.calls.map(([{ name }]) => name);

  test('holds a command until a page answers it, through a restart', async () => {
    const bridge = createBridge(EMPTY_DOC);
    const answer = bridge.run('undo');
    const pages = [1, 2, 3].map(() => ({ run: jest.fn() }));
    bridge.connect(pages[0]);
    bridge.connect(pages[1]);
    bridge.hear({ answer: { id: pages[1].run.mock.calls[0][0].id, value: [] } });
    bridge.connect(pages[2]);
    expect(await answer).toEqual([]);
    expect(pages.map(namesSentTo)).toEqual([['undo'], ['undo'], []]);
  });

  test('never leaves a flush waiting on a dead page', async () => {
    jest.useFakeTimers();
    const bridge = createBridge(docFromText('kept'));
    bridge.connect({ run() {} });
    const flushed = bridge.flush();
    jest.runAllTimers();
    jest.useRealTimers();
    expect(await flushed).toEqual(docFromText('kept'));
  });

  test('lowers the keyboard under a sheet, and gives the focus back only once that has gone', () => {
    const bridge = createBridge(EMPTY_DOC);
    const page = { run: jest.fn() };
    bridge.connect(page);
    bridge.hear({ status: { isFocused: true } });
    bridge.setCovered(true);
    bridge.focus();
    expect(namesSentTo(page)).toEqual(['blur']);
    bridge.setCovered(false);
    expect(namesSentTo(page)).toEqual(['blur', 'focus']);
  });
});
