import { fromBase64, toBase64 } from '../../../utils/bytes.js';
import { AppError, Cancelled, stopIfCancelled } from '../../../utils/errors.js';
import { createListeners } from '../../../utils/listeners.js';
import { LIMITS } from '../model/pages.js';

const MOST_ATTEMPTS = 2;

/** The PDF is protected, and the password is missing or wrong. */
export class PasswordNeeded extends Error {}

/** Only an error's name and message cross the bridge. An AppError's message is its key. */
export function errorFromEngine({ name, message = '' }) {
  if (name === 'PasswordException') return new PasswordNeeded();
  const messageKey = /^(pdfs|common)\.errors\.\w+$/.test(message) ? message : 'pdfs.errors.damaged';
  return new AppError(messageKey, LIMITS, { cause: message });
}

/**
 * A queue of jobs for an engine, which runs in a hidden WebView and takes them through `ports`.
 * `subscribe` hears of every sign of life.
 */
function createQueue() {
  const activity = createListeners();
  let waiting = [];
  let current = null;
  let handOver = null;
  let lastId = 0;

  function advance() {
    if (handOver && waiting.length > 0) {
      current = waiting.shift();
      current.attempts += 1;
      current.id = ++lastId;
      handOver({ id: current.id, name: current.name, details: current.details });
      handOver = null;
    }
    activity.tell();
  }

  /**
   * @param {string} name One of the engine's jobs.
   * @param {object} details Plain JSON.
   * @param {object} options
   * @param {Object<string, import('../../../utils/bytes.js').ByteSource>} options.sources By file id.
   * @param {(bytes: Uint8Array) => Promise} [options.write] Takes a new PDF, piece by piece.
   * @param {(page: number) => Promise} [options.readPage] What to add to a page of a copy.
   */
  const run = (name, details, options) =>
    new Promise((resolve, reject) => {
      const { signal } = options;
      stopIfCancelled(signal);
      function cancel() {
        waiting = waiting.filter((job) => job.options !== options);
        reject(new Cancelled());
        activity.tell();
      }
      const settling = (settle) => (value) => {
        signal?.removeEventListener('abort', cancel);
        settle(value);
      };
      signal?.addEventListener('abort', cancel);
      waiting.push({ name, details, options, attempts: 0, resolve: settling(resolve), reject: settling(reject) });
      advance();
    });

  const forCurrentJob =
    (port) =>
    async (...parameters) => {
      if (!current) throw new Cancelled();
      activity.tell();
      return port(current.options, ...parameters);
    };

  const ports = {
    takeJob() {
      // An engine that asks in the middle of a job has been restarted, most likely for lack of memory.
      if (current?.attempts >= MOST_ATTEMPTS) current.reject(new AppError('pdfs.errors.tooHeavy'));
      else if (current) waiting.unshift(current);
      current = null;
      return new Promise((resolve) => {
        handOver?.(null);
        handOver = resolve;
        advance();
      });
    },

    async finishJob(id, { result, error }) {
      if (current?.id !== id) return;
      if (error) current.reject(errorFromEngine(error));
      else current.resolve(result);
      current = null;
      activity.tell();
    },

    readRange: forCurrentJob(async ({ sources }, id, offset, length) =>
      toBase64(await sources[id].read(offset, length)),
    ),
    readPage: forCurrentJob(({ readPage }, page) => readPage(page)),
    write: forCurrentJob(async ({ write }, base64) => void (await write(fromBase64(base64)))),
    reportProgress: forCurrentJob(({ signal, onProgress }, fraction) => {
      stopIfCancelled(signal);
      onProgress?.(fraction);
    }),
  };

  return {
    run,
    ports,
    subscribe: activity.subscribe,
    isBusy: () => current !== null || waiting.length > 0,

    /** Call it when the engine goes away. Later jobs wait for the next one. */
    dismissEngine() {
      handOver?.(null);
      handOver = null;
    },
  };
}

/** Writing holds a whole file in memory, so it has an engine of its own, which never holds up reading. */
export function createWorkshop() {
  const [reading, writing] = [createQueue(), createQueue()];
  return { reading, writing, run: (name, ...job) => (name.startsWith('write') ? writing : reading).run(name, ...job) };
}
