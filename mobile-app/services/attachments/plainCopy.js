import { extensionOf } from '../../utils/mediaTypes.js';

const PIECE_BYTES = 1024 * 1024;

/**
 * Writes content to a scratch file, for a part of the system that can only read files.
 * Release it as soon as that part is done.
 * @param {import('../../utils/bytes.js').ByteSource & { mimeType: string }} source
 */
export async function plainCopyOf(files, source, stem) {
  const file = await files.create(`${stem}.${extensionOf(source.mimeType)}`, source.mimeType);
  try {
    for (let offset = 0; offset < source.size; offset += PIECE_BYTES)
      await file.append(await source.read(offset, PIECE_BYTES));
    return file;
  } catch (error) {
    await file.release();
    throw error;
  }
}
