import { sortBy } from '../../../utils/collections.js';
import { AppError, stopIfCancelled } from '../../../utils/errors.js';
import { pause } from '../../../utils/pause.js';
import { entriesOfJournal } from '../model/index.js';
import { readZip } from './zip.js';

const MAC_CLUTTER = /(^|\/)(__MACOSX\/|\._)/;
const STARTS_AS_JSON = /^\s*\{/;
const PIECE_BYTES = 512 * 1024;

// Hermes holds no longer string.
const LARGEST_JOURNAL_BYTES = 256e6;

const stemOf = (path) => path.replace(/^.*\/|\.\w+$/g, '');

/** The picked file's contents. A journal's JSON that was taken out of its zip will do too. */
async function contentsOf(file) {
  const start = new TextDecoder().decode(await file.read(0, 256));
  if (!STARTS_AS_JSON.test(start)) {
    return readZip(file).catch((cause) => {
      throw new AppError(
        start.startsWith('PK') ? 'journalTransfer.errors.damaged' : 'journalTransfer.errors.notAnExport',
        {},
        { cause },
      );
    });
  }
  async function pour(write) {
    for (let offset = 0; offset < file.size; offset += PIECE_BYTES) await write(await file.read(offset, PIECE_BYTES));
  }
  return [{ path: `${stemOf(file.name)}.json`, size: file.size, pour }];
}

/** `{ name, entries }`, `{ name, isDamaged }`, or neither for JSON that is no journal. */
async function readJournal({ path, size, pour }, signal) {
  if (size > LARGEST_JOURNAL_BYTES) throw new AppError('journalTransfer.errors.tooLong');
  const name = stemOf(path).normalize('NFC');
  const decoder = new TextDecoder();
  let text = '';
  try {
    await pour(async (bytes) => {
      stopIfCancelled(signal);
      text += decoder.decode(bytes, { stream: true });
      await pause();
    });
    return { name, entries: entriesOfJournal(JSON.parse(text)) };
  } catch (error) {
    stopIfCancelled(signal);
    return { name, isDamaged: !(error instanceof SyntaxError) || text.includes('"entries"') };
  }
}

/** Reads a Day One export's journals, and finds its media by name, whatever their folder or extension. */
export async function openExport(file, signal) {
  const contents = (await contentsOf(file)).filter(({ path }) => !MAC_CLUTTER.test(path));
  const read = [];
  for (const json of contents.filter(({ path }) => /\.json$/i.test(path))) read.push(await readJournal(json, signal));

  const journals = read.filter(({ entries }) => entries);
  const damagedNames = read.filter(({ isDamaged }) => isDamaged).map(({ name }) => name);
  if (journals.length === 0)
    throw new AppError(
      damagedNames.length > 0 ? 'journalTransfer.errors.damaged' : 'journalTransfer.errors.notAnExport',
    );

  // Of a photo and a preview by the same name, the larger is kept. An empty file was never downloaded.
  const withContent = sortBy(
    contents.filter(({ size }) => size > 0),
    ({ size }) => size,
  );
  const byStem = new Map(withContent.map((content) => [stemOf(content.path).toLowerCase(), content]));
  const findFile = (names) => names.map((name) => byStem.get(stemOf(name).toLowerCase())).find(Boolean);
  return { journals, damagedNames, findFile };
}
