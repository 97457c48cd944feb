import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto';

import initSqlJs from 'sql.js';

const NONCE_BYTES = 12;
const TAG_BYTES = 16;
const SQL = await initSqlJs();

const plainBytes = (buffer) => new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.length);

/** Node's own AES-256-GCM, in the layout that phones use. */
export const nodeCipher = {
  randomBytes: (length) => plainBytes(randomBytes(length)),
  randomId: () => randomUUID(),
  importKey: async (key) => ({
    async encrypt(plain, context, as) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(context);
      const sealed = Buffer.concat([nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
      return as === 'base64' ? sealed.toString('base64') : plainBytes(sealed);
    },
    async decrypt(input, context) {
      const sealed = typeof input === 'string' ? Buffer.from(input, 'base64') : input;
      const decipher = createDecipheriv('aes-256-gcm', key, sealed.subarray(0, NONCE_BYTES), {
        authTagLength: TAG_BYTES,
      });
      decipher.setAAD(context).setAuthTag(sealed.subarray(-TAG_BYTES));
      const plain = decipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES));
      decipher.final();
      return plainBytes(plain);
    },
  }),
};

/** Real SQLite in memory, empty or from the bytes of a database file. */
export function createDatabase(bytes) {
  const sqlite = new SQL.Database(bytes);
  return {
    exec: async (sql) => void sqlite.exec(sql),
    run: async (sql, params) => void sqlite.run(sql, params),
    async all(sql, params) {
      const [{ columns, values } = { values: [] }] = sqlite.exec(sql, params);
      return values.map((row) => Object.fromEntries(row.map((value, index) => [columns[index], value])));
    },
    fileBytes: () => sqlite.export(),
    close: () => sqlite.close(),
  };
}

export function createMemoryChunks() {
  const files = new Map();
  return {
    files,
    write: async (fileId, index, bytes) =>
      void files.set(fileId, (files.get(fileId) ?? new Map()).set(index, bytes.slice())),
    read: async (fileId, index) => files.get(fileId)?.get(index) ?? null,
    remove: async (fileId) => void files.delete(fileId),
    fileIds: async () => [...files.keys()],
    freeBytes: async () => Number.MAX_SAFE_INTEGER,
  };
}

/** An empty file such as `files.create` gives. */
export function createMemoryFile() {
  const file = {
    bytes: new Uint8Array(0),
    size: 0,
    read: async (offset, length) => file.bytes.subarray(offset, offset + length),
    async append(bytes) {
      file.bytes = plainBytes(Buffer.concat([file.bytes, bytes]));
      file.size = file.bytes.length;
    },
  };
  return file;
}

export function createMemoryKeyStore() {
  const secrets = new Map();
  return {
    secrets,
    get: async (name) => secrets.get(name) ?? null,
    set: async (name, secret) => void secrets.set(name, secret),
    remove: async (name) => void secrets.delete(name),
  };
}

/** A clock that moves only when told to. */
export function createClock(start = '2027-03-10T09:30') {
  let time = new Date(start).getTime();
  return {
    now: () => new Date(time),
    set: (moment) => void (time = new Date(moment).getTime()),
    advance: (milliseconds) => void (time += milliseconds),
  };
}
