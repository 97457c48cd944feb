import { createStore, del, get, keys, set } from 'idb-keyval';

import { database as sqlite } from '../../mobile-app/services/device/database.js';
import { createKnob } from './knob.js';

export const disk = { isFull: createKnob(false) };

const unlessFull =
  (write) =>
  async (...parameters) => {
    if (disk.isFull.get()) throw new Error('database or disk is full');
    return write(...parameters);
  };

export const database = { ...sqlite, run: unlessFull(sqlite.run) };

const chunkStore = createStore('morrowleaf-media', 'chunks');

export const chunks = {
  write: unlessFull((fileId, index, bytes) => set([fileId, index], bytes.slice(), chunkStore)),
  read: async (fileId, index) => (await get([fileId, index], chunkStore)) ?? null,
  remove: (fileId) => del(IDBKeyRange.bound([fileId, 0], [fileId, Infinity]), chunkStore),
  fileIds: async () => [...new Set((await keys(chunkStore)).map(([fileId]) => fileId))],
  async freeBytes() {
    const { quota, usage } = await navigator.storage.estimate();
    return disk.isFull.get() ? 0 : quota - usage;
  },
};

export const keyStore = {
  /** "working", "busy" (it throws) or "wiped" (it has lost everything). */
  health: createKnob('working', 'keyStore'),
  async get(name) {
    if (keyStore.health.get() === 'busy') throw new Error('The key store is not available');
    return keyStore.health.get() === 'wiped' ? null : localStorage.getItem(`keyStore.${name}`);
  },
  async set(name, secret) {
    keyStore.health.set('working');
    localStorage.setItem(`keyStore.${name}`, secret);
  },
  remove: async (name) => localStorage.removeItem(`keyStore.${name}`),
};
