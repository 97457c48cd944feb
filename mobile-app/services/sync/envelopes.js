import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import { textToBytes } from '../../utils/bytes.js';
import { createSealer, KEY_BYTES, revisionSchema } from '../vault/index.js';
import { secretOf } from './syncKey.js';

const SYNC_FORMAT = 1;
const LABEL_CONTEXT = [SYNC_FORMAT, 'label'];

const contextOf = ({ id, type, updatedAt, deleted }) => [SYNC_FORMAT, 'sync', id, type, updatedAt, Number(deleted)];

/** All that the sync key does. The server sees only `proof`, from which the record key cannot be worked out. */
export async function createEnvelopes(cipher, syncKey) {
  const derive = (purpose) =>
    hkdf(sha256, secretOf(syncKey), undefined, textToBytes(`morrowleaf sync ${purpose}`), KEY_BYTES);
  const sealer = await createSealer(cipher, derive('records'));

  return {
    proof: bytesToHex(derive('proof')),

    async seal({ id, type, updatedAt, deleted, ...content }) {
      const outside = { id, type, updatedAt, deleted };
      return { ...outside, ciphertext: await sealer.sealJson(content, contextOf(outside)) };
    },

    /** The revision, or null if the ciphertext was altered or belongs to another record. */
    async open({ id, type, updatedAt, deleted, ciphertext }) {
      const outside = { id, type, updatedAt, deleted };
      const content = await sealer.openJson(ciphertext, contextOf(outside)).catch(() => null);
      return revisionSchema.safeParse({ ...content, ...outside }).data ?? null;
    },

    sealLabel: (name) => sealer.sealJson(name, LABEL_CONTEXT),
    openLabel: (label) => sealer.openJson(label, LABEL_CONTEXT).catch(() => null),
  };
}
