import { docFromText } from '../../../utils/richText/index.js';

/** A paragraph for each line that has words. The editor spaces paragraphs itself. */
export const paragraphsOf = (text) => docFromText(text.trim().replace(/\s*\n\s*/g, '\n')).content;
