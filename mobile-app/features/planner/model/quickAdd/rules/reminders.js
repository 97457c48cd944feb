import { words } from '../terms/phrases.js';

const opening = (spellings) => [{ term: words({ [spellings]: true }), unless: [({ opens }) => !opens] }];

const REQUEST = opening('remind me|remind me to|remind me about|remind me that');
const REST_OF_REQUEST = opening('to|about');

/** "Remind me to call at 5", and also "remind me at 5 to call". */
export function takeReminder(sentence) {
  const isAsked = sentence.take('remind', REQUEST);
  if (isAsked) sentence.take('remind', REST_OF_REQUEST);
  return isAsked;
}
