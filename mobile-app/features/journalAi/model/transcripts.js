import { plainTextOf } from '../../../utils/richText/index.js';

const SPEAKERS = { user: 'Writer', ai: 'Listener' };

/** Each message is quoted on one line, so that no text can pass for another speaker's turn. */
export const transcriptOf = (messages) =>
  messages.map(({ role, text }) => `${SPEAKERS[role]}: ${JSON.stringify(text)}`).join('\n');

export const ownWordsOf = (messages) =>
  messages
    .filter(({ role }) => role === 'user')
    .map(({ text }) => text)
    .join('\n\n');

/** The entries that have words, each under its day. */
export const datedTextOf = (entries) =>
  entries
    .map(({ day, body }) => [day, plainTextOf(body).trim()])
    .filter(([, text]) => text)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
