import { palettes } from '../../../constants/theme.js';
import { textToBytes, toBase64 } from '../../../utils/bytes.js';
import { soundStrokes, svgOf } from '../../../utils/ink/index.js';
import { markdownLink, markdownOf } from '../../../utils/richText/index.js';
import { isUnreadableFile } from '../../photos/services/index.js';
import { withCurrentTitles } from '../model/index.js';
import { loadNotePhotos } from './albums.js';
import { loadDirectory } from './notes.js';

const embedded = (words, mimeType, bytes) => `!${markdownLink(words, `data:${mimeType};base64,${toBase64(bytes)}`)}`;

/** One that is not on this phone is left out, so that the text can still be shared. */
async function embeddedPhoto(vault, { thumbnailId, caption }) {
  try {
    const source = await vault.media.open(thumbnailId);
    return embedded(caption, source.mimeType, await source.read(0, source.size));
  } catch (error) {
    if (!isUnreadableFile(error)) throw error;
    return null;
  }
}

/** A note as one Markdown file. Inside it are small copies of its photos, and its drawings, described by `drawingLabel`. */
export async function markdownOfNote(vault, { id, title, body }, drawingLabel) {
  const { titleOf } = await loadDirectory(vault);
  const heading = title ? [{ type: 'heading', attrs: { level: 1 }, content: [{ type: 'text', text: title }] }] : [];
  const doc = { type: 'doc', content: [...heading, withCurrentTitles(body, titleOf)] };
  const inkOf = ({ strokes }) =>
    embedded(drawingLabel, 'image/svg+xml', textToBytes(svgOf(soundStrokes(strokes), palettes.light)));
  const photos = await Promise.all((await loadNotePhotos(vault, id)).map((photo) => embeddedPhoto(vault, photo)));
  return `${[markdownOf(doc, { inkOf }), ...photos].filter(Boolean).join('\n\n')}\n`;
}
