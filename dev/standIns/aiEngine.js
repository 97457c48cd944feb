import { AppError } from '../../mobile-app/utils/errors.js';
import { pause } from '../../mobile-app/utils/pause.js';
import { createKnob } from './knob.js';

const QUESTIONS = [
  'What part of that has stayed with you most?',
  'How did you feel once it was over?',
  'Who would you most like to tell about it, and why?',
  'What would you like to carry into tomorrow?',
];
const TYPOS = { teh: 'the', recieve: 'receive', adn: 'and', definately: 'definitely', seperate: 'separate', i: 'I' };

const fixTypos = (text) =>
  text.replace(new RegExp(`\\b(${Object.keys(TYPOS).join('|')})\\b`, 'g'), (word) => TYPOS[word]);

// Canned answers, chosen by the first of these that the instruction mentions.
const ANSWERS = [
  [/proofread|spelling/i, fixTypos],
  [
    /translate/i,
    (text) =>
      text.replace(/\b(the|and|with)\b/gi, (word) => ({ the: 'el', and: 'y', with: 'con' })[word.toLowerCase()]),
  ],
  [/journal entry in the first person/i, (text) => text],
  [/rewrite/i, (text) => `In other words: ${fixTypos(text)}`],
  [/question/i, () => QUESTIONS[(aiEngine.prompts.length - 1) % QUESTIONS.length]],
  [
    /reflection/i,
    () =>
      'You notice small things and give them their due. The moments that mattered here were the unhurried ones, and the ones you shared.',
  ],
  [
    /./,
    () =>
      'A time of steady work and small pleasures, with long walks, good company and a few plans beginning to take shape.',
  ],
];

export const aiEngine = {
  state: createKnob('ready', 'ai'),
  prompts: [],
  available: async () => aiEngine.state.get() !== 'absent',
  async run(prompt) {
    aiEngine.prompts.push(prompt);
    await pause(aiEngine.state.get() === 'slow' ? 60_000 : 150);
    if (aiEngine.state.get() === 'failing') throw new AppError('ai.errors.busy');
    const [, instruction, , text] = /^(.*?)\n(~{3,})\n(.*)\n\2$/s.exec(prompt);
    return ANSWERS.find(([pattern]) => pattern.test(instruction))[1](text);
  },
};
