import { concatBytes } from '@noble/hashes/utils.js';

import { sourceOfBytes } from '../../../utils/bytes.js';
import { range } from '../../../utils/collections.js';
import { AppError, stopIfCancelled } from '../../../utils/errors.js';
import { titleOfFile } from '../model/library.js';
import { LIMITS } from '../model/pages.js';
import { PasswordNeeded } from './workshop.js';

// Readers accept a header anywhere in the first kilobyte.
const HEADER_BYTES = 1024;

/** Maps a step's own progress onto its share of the whole. */
const partOf = (onProgress, index, count, label) => (fraction) => onProgress?.((index + fraction) / count, label);

async function checkFile(source) {
  const header = String.fromCharCode(...(await source.read(0, HEADER_BYTES)));
  if (!header.includes('%PDF-')) throw new AppError('pdfs.errors.notPdf');
  if (source.size > LIMITS.megabytes * 1e6) throw new AppError('pdfs.errors.tooLarge', LIMITS);
}

/** Opens every page before anything is stored, asking for the password for as long as it takes. */
async function measure({ vault, workshop }, source, { askPassword, ...options }) {
  const id = vault.newId();
  for (let password = null; ;) {
    try {
      const file = { id, size: source.size, password };
      const sourcePages = await workshop.run('measurePages', { file }, { ...options, sources: { [id]: source } });
      if (sourcePages.length === 0) throw new AppError('pdfs.errors.damaged');
      return { sourcePages, password, pageOrder: range(sourcePages.length) };
    } catch (error) {
      if (!(error instanceof PasswordNeeded)) throw error;
      password = await askPassword({ wasWrong: password !== null });
      if (!password) throw new AppError('pdfs.errors.noPassword');
    }
  }
}

/** Stores a PDF byte for byte, encrypted. If it fails or is cancelled, nothing is left. */
async function importPdf(tools, source, title, { signal, onProgress, askPassword }) {
  const { vault, clock } = tools;
  await checkFile(source);
  const pages = await measure(tools, source, { signal, askPassword, onProgress: partOf(onProgress, 0, 2) });
  const storing = { signal, onProgress: partOf(onProgress, 1, 2) };
  const media = await vault.media.store(source, { kind: 'pdf', mimeType: 'application/pdf' }, storing);
  try {
    const { result } = await vault.write(async (transaction) => {
      await transaction.save('media', media);
      const createdAt = clock.now().getTime();
      return transaction.save('pdf', { ...pages, title, fileMediaId: media.id, size: media.size, createdAt });
    });
    return result;
  } catch (error) {
    await vault.media.discard(media);
    throw error;
  }
}

/**
 * Imports picked files and deletes their plaintext copies. One that is refused does not stop the rest.
 * `askPassword({ name, wasWrong })` gives a password, or nothing to leave that file out.
 * @returns {Promise<{ imported: object[], refused: { name: string, error: AppError }[] }>}
 */
export async function importFiles(tools, files, { signal, onProgress, askPassword } = {}) {
  const outcome = { imported: [], refused: [] };
  try {
    for (const [index, file] of files.entries()) {
      const { name } = file;
      const options = {
        signal,
        onProgress: partOf(onProgress, index, files.length, name),
        askPassword: (question) => askPassword({ name, ...question }),
      };
      try {
        stopIfCancelled(signal);
        options.onProgress(0);
        outcome.imported.push(await importPdf(tools, file, titleOfFile(name), options));
      } catch (error) {
        if (!(error instanceof AppError)) throw error;
        outcome.refused.push({ name, error });
      }
    }
  } finally {
    await Promise.all(files.map((file) => file.release()));
  }
  return outcome;
}

/** Binds JPEGs into one PDF in the library. It passes through memory only. */
export async function saveScan(tools, title, jpegs, { signal, onProgress } = {}) {
  const pieces = [];
  await tools.workshop.run(
    'writeScan',
    { pictures: jpegs.map((jpeg, id) => ({ id, size: jpeg.length })) },
    {
      signal,
      onProgress: partOf(onProgress, 0, 2),
      sources: jpegs.map(sourceOfBytes),
      write: (piece) => pieces.push(piece),
    },
  );
  const source = sourceOfBytes(concatBytes(...pieces));
  return importPdf(tools, source, title, { signal, onProgress: partOf(onProgress, 1, 2) });
}
