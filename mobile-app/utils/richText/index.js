export { docFromText, EMPTY_DOC, findNodes, isBlankDoc, mapNodes } from './documents.js';
export { docFromMarkdown } from './fromMarkdown.js';
export { plainTextOf, wordCount, wordsOf } from './plainText.js';
export { docSchema } from './schema.js';
export { markdownLink, markdownOf } from './toMarkdown.js';
export { safeAddress } from './addresses.js';
