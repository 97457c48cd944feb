import { AppError, Cancelled, stopIfCancelled } from '../../../utils/errors.js';
import { buildPrompt, fitsModel, splitSmaller, splitToFit, splitToRework } from '../model/index.js';

const SHORTEN = 'Summarise this in at most 80 words, in its own language. Keep dates, names, events and feelings.';

const untilCancelled = (signal) =>
  new Promise((_, reject) => signal?.addEventListener('abort', () => reject(new Cancelled()), { once: true }));

/** The ways that one action can put a text of any length to the model. None of them drops text. */
export function createConversation(aiEngine, { signal, onProgress } = {}) {
  async function askOnce(instruction, text) {
    stopIfCancelled(signal);
    const answer = await Promise.race([aiEngine.run(buildPrompt(instruction, text)), untilCancelled(signal)]);
    if (!answer.trim()) throw new AppError('ai.errors.noAnswer');
    return answer.trim();
  }

  async function rework(instruction, piece) {
    const words = piece.trim();
    try {
      const answer = words && (await askOnce(instruction, words));
      return piece.replace(words, () => answer);
    } catch (error) {
      // An answer can run far longer than its piece, as in some translations.
      const parts = splitSmaller(piece);
      if (error.messageKey !== 'ai.errors.cutShort' || parts.length === 1) throw error;
      let answer = '';
      for (const part of parts) answer += await rework(instruction, part);
      return answer;
    }
  }

  async function reworkEach(instruction, piecesOfTexts) {
    const total = piecesOfTexts.flat().length;
    const answers = [];
    let done = 0;
    for (const pieces of piecesOfTexts) {
      let answer = '';
      for (const piece of pieces) {
        answer += await rework(instruction, piece);
        onProgress?.((done += 1) / (total + 1));
      }
      answers.push(answer);
    }
    return answers;
  }

  async function ask(instruction, text, ending = '') {
    if (fitsModel(text + ending)) return askOnce(instruction, text + ending);
    // An ending that takes over half of the room leaves too little for the rest.
    if (!fitsModel(ending.repeat(2))) return ask(instruction, text + ending);
    const [shorter] = await reworkEach(SHORTEN, [splitToFit(text)]);
    if (shorter.length >= text.length) throw new AppError('ai.errors.noAnswer');
    return ask(instruction, shorter, ending);
  }

  return {
    /** One answer about a whole text. A long one is first summarised, piece by piece, except for a short `ending`. */
    ask,
    /** Reworks each of several texts, piece by piece, and keeps the space around the pieces. */
    askEachOf: (instruction, texts) =>
      reworkEach(
        instruction,
        texts.map((text) => splitToRework(text, aiEngine.mostAnswerTokens)),
      ),
  };
}
