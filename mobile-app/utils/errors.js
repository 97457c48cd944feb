/** A failure that has words for the user. `messageKey` is a translation key and `values` fill it. */
export class AppError extends Error {
  constructor(messageKey, values = {}, options = undefined) {
    super(messageKey, options);
    this.name = 'AppError';
    this.messageKey = messageKey;
    this.values = values;
  }
}

/** What was asked for has been deleted, so there is no point in trying again. */
export class Gone extends AppError {}

/** The user stopped the work. It is never shown as a failure. */
export class Cancelled extends Error {}

/** Long jobs call this between steps. */
export function stopIfCancelled(signal) {
  if (signal?.aborted) throw new Cancelled();
}

// Android's message lacks a usable code, so SQLite's own words for CORRUPT and NOTADB tell.
const DAMAGED_FILE = /database disk image is malformed|malformed database schema|file is not a database/;

/** Whether SQLite found its file damaged, which no retry mends. */
export const isDamagedDatabase = (error) =>
  Boolean(error) && (DAMAGED_FILE.test(error.message) || isDamagedDatabase(error.cause));
