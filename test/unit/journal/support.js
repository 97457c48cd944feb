import { saveEntry } from '../../../mobile-app/features/journal/services/index.js';
import { createTranslator } from '../../../mobile-app/i18n/index.js';
import { docFromMarkdown } from '../../../mobile-app/utils/richText/index.js';

export const t = createTranslator().getFixedT();

export const PHOTO = { mediaId: 'photo', thumbnailId: 'thumbnail', aspect: 1.5 };
export const MEMO = { mediaId: 'memo', durationSec: 90 };

/** Saves an entry whose `text` is Markdown. */
export const write = (vault, { text = 'A line.', ...fields } = {}) =>
  saveEntry(vault, { day: '2027-03-10', time: '09:30', body: docFromMarkdown(text), ...fields });
