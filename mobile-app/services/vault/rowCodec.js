import { hkdf } from '@noble/hashes/hkdf.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import { textToBytes } from '../../utils/bytes.js';
import { LIVE, recordOf } from './recordTypes.js';
import { KEY_BYTES } from './sealer.js';
import { FORMAT_VERSION } from './tables.js';

const headContext = ({ id, type, updatedAt, deleted }) => [FORMAT_VERSION, id, type, updatedAt, Number(deleted)];
const bodyContext = (row, editId) => [...headContext(row), editId];

function splitLongFields(fields, longFields) {
  if (longFields.length === 0) return { short: fields, long: null };
  const short = { ...fields };
  const long = {};
  for (const name of longFields) {
    long[name] = fields[name];
    delete short[name];
  }
  return { short, long };
}

/** Turns revisions into sealed table rows and back. */
export function createRowCodec({ sealer, dataKey, typeNamed }) {
  const bucketKey = hkdf(sha256, dataKey, undefined, textToBytes('morrowleaf buckets'), KEY_BYTES);
  const tags = new Map();

  /** What stands in the clear for a bucket: a keyed hash, so that it gives no date away. */
  function bucketTag(typeName, bucket) {
    if (bucket === LIVE) return LIVE;
    const label = `${typeName}/${bucket}`;
    if (!tags.has(label)) tags.set(label, bytesToHex(hmac(sha256, bucketKey, textToBytes(label))).slice(0, 24));
    return tags.get(label);
  }

  async function seal(revision) {
    const { id, type: typeName, updatedAt, deleted, editId, author, vector, fields } = revision;
    const type = typeNamed(typeName);
    const { short, long } = splitLongFields(fields, deleted ? [] : type.longFields);
    return {
      id,
      type: typeName,
      bucket: deleted ? null : bucketTag(typeName, type.bucketOf(recordOf(revision))),
      updatedAt,
      deleted: Number(deleted),
      head: await sealer.sealJson({ editId, author, vector, fields: short }, headContext(revision)),
      body: long && (await sealer.sealJson(long, bodyContext(revision, editId))),
    };
  }

  /** Long fields come back only when the row was selected with its `body`. */
  async function open(row) {
    const { editId, author, vector, fields } = await sealer.openJson(row.head, headContext(row));
    if (row.body) Object.assign(fields, await sealer.openJson(row.body, bodyContext(row, editId)));
    return {
      id: row.id,
      type: row.type,
      updatedAt: row.updatedAt,
      deleted: Boolean(row.deleted),
      editId,
      author,
      vector,
      fields,
    };
  }

  const withoutLongFields = (typeName, record) => splitLongFields(record, typeNamed(typeName).longFields).short;

  return { bucketTag, seal, open, withoutLongFields };
}
