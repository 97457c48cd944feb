import { textToBytes } from '../utils/bytes.js';

/** Offers text to the share sheet as a file, which is deleted as soon as the sheet closes. */
export async function shareText(files, { name, mimeType, text }) {
  const file = await files.create(name, mimeType);
  try {
    await file.append(textToBytes(text));
    await files.share(file);
  } finally {
    await file.release();
  }
}
