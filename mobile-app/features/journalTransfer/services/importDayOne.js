import { range, sumBy } from '../../../utils/collections.js';
import { AppError, Cancelled, stopIfCancelled } from '../../../utils/errors.js';
import { pause } from '../../../utils/pause.js';
import { createEntryWriter } from './entryWriter.js';
import { canImport, importAttachment } from './importMedia.js';
import { openExport } from './openExport.js';
import { planImport } from './planImport.js';

// Work is counted in bytes of media. Saving an entry takes about as long as this many.
const ENTRY_WORK = 100_000;
const BATCH_WORK = 150 * ENTRY_WORK;
const STEPS_BETWEEN_PAUSES = 100;

const workOf = ({ attachments }) => ENTRY_WORK + sumBy(attachments.filter(canImport), ({ file }) => file.size);

/**
 * @typedef {object} ImportReport
 * @property {number} entries New ones, as are `photos` and `memos`.
 * @property {{ from: string, to: string }} [span] The days of the first and last of them.
 * @property {number} alreadyHere
 * @property {{ reason: string, day?: string, name?: string }[]} leftBehind
 * @property {Error} [stoppedBy] Cancel or a full disk. What came before is kept, and another import carries on.
 */

function addToReport(report, { task, outcomes }) {
  if (!task.isTopUp) {
    report.entries += 1;
    report.span = { from: report.span?.from ?? task.fields.day, to: task.fields.day };
  }
  for (const { photo, memo, trouble } of outcomes) {
    if (photo) report.photos += 1;
    else if (memo) report.memos += 1;
    else report.leftBehind.push({ reason: trouble, day: task.fields.day });
  }
}

/** Saves the tasks in batches, so that an entry is there with all of its media or not at all. */
async function runTasks(tools, tasks, report, { signal, onProgress }) {
  const { vault } = tools;
  const writeEntry = await createEntryWriter(vault);
  const allWork = sumBy(tasks, workOf);
  let [done, saved] = [0, 0];
  let batch = [];

  async function saveBatch() {
    await vault.write(async (transaction) => {
      await transaction.getMany(
        'entry',
        batch.map(({ task }) => task.id),
      );
      for (const ready of batch) await writeEntry(transaction, ready);
    });
    for (const ready of batch) addToReport(report, ready);
    [batch, saved] = [[], done];
    await pause();
  }

  try {
    for (const [index, task] of tasks.entries()) {
      function advance(work) {
        stopIfCancelled(signal);
        onProgress?.((done += work) / allWork, { number: index + 1, total: tasks.length });
      }
      const outcomes = [];
      batch.push({ task, outcomes });
      advance(ENTRY_WORK);
      for (const attachment of task.attachments)
        outcomes.push(await importAttachment(tools, attachment, (bytes) => pause().then(() => advance(bytes))));
      if (done - saved >= BATCH_WORK || index === tasks.length - 1) await saveBatch();
    }
  } finally {
    await Promise.all(
      batch.flatMap(({ outcomes }) => outcomes.flatMap(({ media }) => media ?? [])).map(vault.media.discard),
    );
  }
}

/**
 * Brings a Day One export into the journal. A file that is no export throws, and changes nothing.
 * @param {{ vault, files, imageTools, chunks }} tools
 * @returns {Promise<ImportReport>}
 */
export async function importDayOne(tools, file, { signal, onProgress } = {}) {
  let steps = 0;
  async function breathe() {
    stopIfCancelled(signal);
    if ((steps += 1) % STEPS_BETWEEN_PAUSES === 0) await pause();
  }

  const opened = await openExport(file, signal);
  const { tasks, undated, alreadyHere } = await planImport(tools.vault, opened, breathe);
  const leftBehind = [
    ...opened.damagedNames.map((name) => ({ reason: 'journal', name })),
    ...range(undated).map(() => ({ reason: 'undated' })),
  ];
  const report = { entries: 0, photos: 0, memos: 0, alreadyHere, leftBehind };
  try {
    await runTasks(tools, tasks, report, { signal, onProgress });
    return report;
  } catch (error) {
    if (error instanceof Cancelled || error instanceof AppError) return { ...report, stoppedBy: error };
    throw error;
  }
}
