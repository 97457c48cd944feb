import { range, sumBy } from '../../utils/collections.js';
import { AppError, Cancelled, stopIfCancelled } from '../../utils/errors.js';
import { fileOf, loadMediaSizes } from '../vault/index.js';
import { manifestFrame, mediaFrame, recordsFrame } from './contents.js';
import { MANIFEST, MEDIA, readFrames, RECORDS, startFrames } from './frames.js';
import { createBackupKey, damaged, readHeader, sameBytes } from './header.js';
import { inSteps, requireSpace } from './steps.js';

const CHUNKS_PER_FRAME = 4;
// Rough costs on a phone, in bytes of media that take as long.
const KEY_WEIGHT = 200e6;
export const RECORD_BYTE_WEIGHT = 20;

/** What a person would count: media by their kind, and no losing edits. */
function countInto(counts, { type, deleted, fields }) {
  const name = type === 'media' ? `media.${fields.kind}` : type;
  if (!deleted && !fields.conflictOf) counts[name] = (counts[name] ?? 0) + 1;
}

async function writeRecords({ vault, writeFrame, signal }, onCount) {
  const written = { counts: {}, revisions: 0, files: [] };
  const { unreadable } = await vault.transfer.readAll(async (revisions) => {
    stopIfCancelled(signal);
    await writeFrame(RECORDS, await recordsFrame.pack(revisions));
    for (const revision of revisions) countInto(written.counts, revision);
    written.files.push(...revisions.map(fileOf).filter(Boolean));
    onCount((written.revisions += revisions.length));
  });
  return { ...written, unreadable };
}

async function writeMedia({ vault, writeFrame, signal }, files, onBytes) {
  const incomplete = new Set();
  const waiting = [];
  let chunks = 0;
  let bytes = 0;

  async function flush() {
    chunks += waiting.length;
    onBytes((bytes += sumBy(waiting, ({ sealed }) => sealed.length)));
    await writeFrame(MEDIA, mediaFrame.pack(waiting.splice(0)));
  }

  for (const media of files) {
    const file = await vault.sealedFiles.open(media);
    for (const index of range(file.chunkCount)) {
      stopIfCancelled(signal);
      const sealed = await file.read(index);
      if (sealed) waiting.push({ id: media.id, index, sealed });
      else incomplete.add(media.id);
      if (waiting.length === CHUNKS_PER_FRAME) await flush();
    }
  }
  if (waiting.length > 0) await flush();
  return { chunks, incompleteFiles: incomplete.size };
}

async function readBack(file, key, signal, onProgress) {
  try {
    if (!sameBytes((await readHeader(file)).header, key.header)) throw damaged();
    for await (const { kind, plain, fraction } of readFrames(file, key, [RECORDS, MEDIA, MANIFEST], signal)) {
      if (kind === RECORDS) await recordsFrame.unpack(plain);
      onProgress(fraction);
    }
  } catch (cause) {
    throw cause instanceof Cancelled ? cause : new AppError('backup.errors.notReadBack', {}, { cause });
  }
}

/**
 * Writes every record and file that travels into `file`, a frame at a time, and reads it all back.
 * @param {import('../../utils/bytes.js').ByteSource & { append: (bytes) => Promise }} file Empty.
 * @param {(fraction: number, step: string) => void} [options.onProgress]
 * @returns {Promise<WrittenBackup>}
 *
 * @typedef {object} WrittenBackup
 * @property {number} createdAt
 * @property {Object<string, number>} counts
 * @property {number} unreadable Records that this phone could not supply.
 * @property {number} incompleteFiles Files likewise.
 * @property {(copy: ByteSource, options?: { signal, onProgress }) => Promise} checkCopy Throws unless
 *   the copy holds the whole of this very backup.
 */
export async function writeBackup({ vault, cipher, clock }, file, passphrase, { cost, signal, onProgress } = {}) {
  const records = await vault.transfer.measure();
  const mediaBytes = sumBy(await loadMediaSizes(vault), ({ size }) => size);
  await requireSpace(vault, records.bytes + mediaBytes);
  const recordWeight = records.bytes * RECORD_BYTE_WEIGHT;
  const steps = inSteps(
    { locking: KEY_WEIGHT, records: recordWeight, files: mediaBytes, checking: (recordWeight + mediaBytes) / 2 },
    onProgress,
  );

  const key = await createBackupKey(cipher, passphrase, { cost, signal, onProgress: steps.locking });
  const output = { vault, signal, writeFrame: await startFrames(file, key) };
  const createdAt = clock.now().getTime();
  const { counts, revisions, files, unreadable } = await writeRecords(output, (count) =>
    steps.records(count / records.count),
  );
  const { chunks, incompleteFiles } = await writeMedia(output, files, (bytes) => steps.files(bytes / mediaBytes));
  await output.writeFrame(
    MANIFEST,
    await manifestFrame.pack({ createdAt, counts, revisions, recordBytes: records.bytes, chunks }),
  );

  await readBack(file, key, signal, steps.checking);
  const checkCopy = (copy, job = {}) =>
    readBack(copy, key, job.signal, inSteps({ checking: 1 }, job.onProgress).checking);
  return { createdAt, counts, unreadable, incompleteFiles, checkCopy };
}
