import { AppError } from '../../../utils/errors.js';
import { passagesOf } from '../model/index.js';

// Instructions are for the model, which follows English best, so they are not translated.
export const TONES = {
  clear: 'clearer and plainer',
  concise: 'shorter, without losing a fact',
  friendly: 'warm and friendly',
  formal: 'formal and professional',
};

export const LANGUAGES = {
  zh: 'Simplified Chinese',
  nl: 'Dutch',
  en: 'English',
  fr: 'French',
  de: 'German',
  it: 'Italian',
  ja: 'Japanese',
  ko: 'Korean',
  pt: 'Portuguese',
  es: 'Spanish',
  sv: 'Swedish',
  tr: 'Turkish',
};

const TASKS = {
  proofread: {
    instruction: () => 'Proofread this text: correct its spelling, grammar and punctuation, and change nothing else.',
  },
  rewrite: {
    instruction: (tone) => `Rewrite this text so that it is ${TONES[tone]}. Keep its meaning and its language.`,
    // A heading or a cell is a label, which a model would turn into a sentence.
    skippedTypes: ['heading', 'table'],
  },
  translate: { instruction: (language) => `Translate this text into ${LANGUAGES[language]}.` },
};

const KEEP_MARKUP = 'Keep any Markdown emphasis, and copy any numbered token in double braces exactly once, unchanged.';

/**
 * The work for one AI action. It throws before any is spent if there are no words to work on.
 * @param {{ task: 'proofread' | 'rewrite' | 'translate', option?: string }} request `option` is a tone or a language.
 * @returns {(conversation: object) => Promise<{ doc: object, refused: number }>}
 */
export function prepareWritingHelp({ task, option }, doc, selection) {
  const { instruction, skippedTypes } = TASKS[task];
  const { texts, withAnswers } = passagesOf(doc, selection, skippedTypes);
  if (texts.length === 0) throw new AppError('notes.help.noWords');

  return async ({ askEachOf }) => {
    const distinct = [...new Set(texts)];
    const answers = await askEachOf(`${instruction(option)} ${KEEP_MARKUP}`, distinct);
    const result = withAnswers(texts.map((text) => answers[distinct.indexOf(text)]));
    if (result.refused === texts.length) throw new AppError('ai.errors.noAnswer');
    return result;
  };
}
