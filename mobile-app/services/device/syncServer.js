import { Cancelled, stopIfCancelled } from '../../utils/errors.js';
import { replies } from '../sync/replies.js';
import { SyncTrouble } from '../sync/trouble.js';

const TIMEOUT_MS = 15_000;
const REFUSALS = ['wrongCode', 'notInvited', 'wrongKey', 'restored', 'tooLarge', 'tooManyCodes', 'codeNotSent', 'full'];

/**
 * A sync server, as one session sees it. A call that fails throws a SyncTrouble. Those that move
 * data take `{ seen, signal }` last, where `seen` is the highest stamp that this phone has had.
 * docs/formats.md has the shapes.
 * @typedef {object} SyncConnection
 * @property {(email: string) => Promise} requestCode
 * @property {(email: string, code: string) => Promise<{ token, sessionId, accountId, hasKey }>} signIn
 * @property {(proof: string, label: string) => Promise} proveKey
 * @property {() => Promise<{ usedBytes, maxBytes, sessions }>} account
 * @property {(sessionId?: string) => Promise} signOut This session, unless another is named.
 * @property {(code: string) => Promise} deleteAccount
 * @property {(records: object[]) => Promise<{ results, stampBefore, stamp }>} push
 * @property {(since: number) => Promise<{ records, cursor, hasMore, stamp }>} pull It also takes a `limit`.
 * @property {(fileIds: string[]) => Promise<{ ids, stamp }>} listMedia The chunks that it holds.
 * @property {(id: string, bytes: Uint8Array) => Promise<{ stamp } | null>} putMedia Null if the file was deleted.
 * @property {(id: string) => Promise<Uint8Array | null>} getMedia
 */

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

function reasonFor(status, code) {
  if (status === 401 || code === 'needsKey') return 'signedOut';
  if (REFUSALS.includes(code)) return code;
  if (status === 413) return 'tooLarge';
  return code || status === 429 || status >= 500 ? 'serverFault' : 'notAServer';
}

async function readReply(response, { reply, emptyOn }) {
  if (response.ok && reply === 'bytes') return new Uint8Array(await response.arrayBuffer());
  const body = parseJson(await response.text());
  if (!response.ok) {
    if (emptyOn && body?.error?.code === emptyOn) return null;
    throw new SyncTrouble(reasonFor(response.status, body?.error?.code));
  }
  const { success, data } = reply?.safeParse(body) ?? { success: response.status === 204 };
  if (!success) throw new SyncTrouble('notAServer');
  return data;
}

/** The time limit covers the reply's body as well as its first byte. */
async function withinTime(signal, work) {
  stopIfCancelled(signal);
  const controller = new AbortController();
  const abort = () => controller.abort();
  const timer = setTimeout(abort, TIMEOUT_MS);
  signal?.addEventListener('abort', abort);
  try {
    return await work(controller.signal);
  } catch (cause) {
    if (cause instanceof SyncTrouble) throw cause;
    if (signal?.aborted) throw new Cancelled();
    throw new SyncTrouble(controller.signal.aborted ? 'slow' : 'unreachable', { cause });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}

/** @returns {SyncConnection} */
function connect({ address, token }) {
  function call(method, path, { json, bytes, seen, signal, ...expected } = {}) {
    const headers = {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(seen > 0 && { 'Sync-Seen': String(seen) }),
      ...((json || bytes) && { 'Content-Type': json ? 'application/json' : 'application/octet-stream' }),
    };
    const request = {
      method,
      headers,
      body: json ? JSON.stringify(json) : bytes,
      credentials: 'omit',
      redirect: 'error',
    };
    return withinTime(signal, async (timed) =>
      readReply(await fetch(address + path, { ...request, signal: timed }), expected),
    );
  }

  return {
    requestCode: (email) => call('POST', '/auth/code', { json: { email }, reply: replies.codeSent }),
    signIn: (email, code) => call('POST', '/auth/session', { json: { email, code }, reply: replies.session }),
    proveKey: (proof, label) => call('PUT', '/account/key', { json: { proof, label } }),
    account: () => call('GET', '/account', { reply: replies.account }),
    signOut: (sessionId = 'current') => call('DELETE', `/account/sessions/${sessionId}`),
    deleteAccount: (code) => call('DELETE', '/account', { json: { code } }),
    push: (records, options) => call('POST', '/sync/push', { ...options, json: { records }, reply: replies.pushed }),
    pull: (since, { limit, ...options } = {}) =>
      call('GET', `/sync/pull?since=${since}${limit ? `&limit=${limit}` : ''}`, { ...options, reply: replies.pulled }),
    listMedia: (fileIds, options) => call('GET', `/media?files=${fileIds}`, { ...options, reply: replies.chunks }),
    putMedia: (id, bytes, options) =>
      call('PUT', `/media/${id}`, { ...options, bytes, reply: replies.stored, emptyOn: 'deleted' }),
    getMedia: (id, options) => call('GET', `/media/${id}`, { ...options, reply: 'bytes', emptyOn: 'notFound' }),
  };
}

/** `suggestedAddress` is what the sign-in form starts with, if the build was given one. */
export const syncServer = { connect, suggestedAddress: process.env.EXPO_PUBLIC_SYNC_SERVER ?? '' };
