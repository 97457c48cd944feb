import { toBase64 } from '../../../utils/bytes.js';
import { AppError, stopIfCancelled } from '../../../utils/errors.js';
import { jpegUri } from './documents.js';

// About 200 dots to the inch on A4.
const PAGE_PIXELS = 2400;
const PAGE_QUALITY = 0.8;
const PREVIEW_PIXELS = 640;

async function shrink(imageTools, picture, pixels) {
  const file = await imageTools.upright(picture, pixels, PAGE_QUALITY);
  try {
    return { bytes: await file.read(0, file.size), width: file.width, height: file.height };
  } finally {
    await file.release();
  }
}

async function pageOf({ vault, imageTools }, picture) {
  const { bytes: jpeg, ...size } = await shrink(imageTools, picture, PAGE_PIXELS);
  const { bytes: preview } = await shrink(imageTools, picture, PREVIEW_PIXELS);
  return { id: vault.newId(), jpeg, uri: jpegUri(toBase64(preview)), ...size };
}

/** Hands over each of the scanner's pictures as a page in memory, and deletes their plaintext files. */
export async function takeInPictures(tools, pictures, { maxPages, onPage, signal, onProgress }) {
  let isAnyUnreadable = false;
  try {
    for (const [index, picture] of pictures.slice(0, maxPages).entries()) {
      stopIfCancelled(signal);
      await pageOf(tools, picture).then(onPage, () => (isAnyUnreadable = true));
      onProgress?.((index + 1) / pictures.length);
    }
  } finally {
    await Promise.all(pictures.map((picture) => picture.release()));
  }
  if (isAnyUnreadable) throw new AppError('pdfs.errors.notPicture');
  if (pictures.length > maxPages) throw new AppError('pdfs.errors.scanFull', { count: maxPages });
}
