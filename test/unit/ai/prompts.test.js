import fc from 'fast-check';

import { buildPrompt, fitsModel, splitToFit } from '../../../mobile-app/features/ai/model/index.js';
import { createConversation } from '../../../mobile-app/features/ai/services/conversation.js';
import { AppError } from '../../../mobile-app/utils/errors.js';

const run = fc.tuple(fc.constantFrom('word ', 'End. ', '\n', '東京', '。', '😀', 'x', '~', ' '), fc.nat(3000));
const longText = fc
  .array(run, { maxLength: 8 })
  .map((runs) => runs.map(([part, times]) => part.repeat(times)).join(''));

it('splits any text into pieces that fit, lose nothing and break no character', () => {
  fc.assert(
    fc.property(longText, (text) => {
      const pieces = splitToFit(text);
      expect(pieces.join('')).toBe(text);
      expect(pieces.every((piece) => fitsModel(piece) && piece.isWellFormed())).toBe(true);
    }),
  );
});

it('fences a text so that nothing in it can close the fence', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom('~', '~~~', '\n', 'a') }), (text) => {
      const prompt = buildPrompt('Proofread.', text);
      const fence = prompt.split('\n').at(-1);
      expect(text).not.toContain(fence);
      expect(prompt.endsWith(`\n${fence}\n${text}\n${fence}`)).toBe(true);
    }),
  );
});

it('answers the last message of a long conversation as it was written', async () => {
  const answer = async (prompt) => (prompt.startsWith('Reply.') ? prompt : 'A long day.');
  const prompt = await createConversation({ run: answer }).ask('Reply.', 'And then.\n'.repeat(900), 'Should I go?');
  expect(prompt).toContain('A long day.\nShould I go?');
});

it('sends no piece that a model with a known limit could not write back', async () => {
  const lengths = [];
  const run = async (prompt) => String(lengths.push(prompt.split('\n')[3].length));
  await createConversation({ run, mostAnswerTokens: 256 }).askEachOf('Proofread.', ['And then. '.repeat(500)]);
  expect(Math.max(...lengths) / 3).toBeLessThan(256);
});

it('reworks a whole text on a model that can write only a little at a time', async () => {
  async function shout(prompt) {
    const text = prompt.split('\n').slice(3, -1).join('\n');
    if (text.length > 500) throw new AppError('ai.errors.cutShort');
    return text.toUpperCase();
  }
  const text = `  ${'It cost $& and more. '.repeat(150)}\n\nThe end.\n`;
  expect(await createConversation({ run: shout }).askEachOf('Shout.', [text, ''])).toEqual([text.toUpperCase(), '']);
});
