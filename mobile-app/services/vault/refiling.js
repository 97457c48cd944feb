import { groupBy } from '../../utils/collections.js';
import { LIVE } from './recordTypes.js';

const BUCKET_VERSIONS = 'bucketVersions';

async function refileType({ name: type, bucketOf }, { tables, codec, reader, summaries }, statements) {
  const changes = (await reader.listWhole(type, LIVE))
    .map((after) => ({ id: after.id, type, after, lastBucket: LIVE, bucket: bucketOf(after) }))
    .filter(({ bucket }) => bucket !== LIVE);
  const byBucket = [[LIVE, changes], ...groupBy(changes, ({ bucket }) => bucket)];
  const touched = byBucket.map(([bucket, some]) => ({ type, bucket, changes: some }));
  const summaryWork = await summaries.prepare(changes.length > 0 ? touched : [], []);
  await tables.commit([
    ...changes.map(({ id, bucket }) => [
      'UPDATE records SET bucket = ? WHERE id = ?',
      [codec.bucketTag(type, bucket), id],
    ]),
    ...summaryWork.statements,
    ...statements,
  ]);
  reader.noteCommitted(touched);
  summaryWork.noteCommitted();
}

/**
 * Moves out of LIVE what an earlier release left there, once for each new `bucketVersion` of a type.
 * No record changes, so there is nothing to sync. Call it before anything else uses the vault.
 */
export async function refileLiveRecords({ state, types, ...parts }) {
  const versions = (await state.read(BUCKET_VERSIONS)) ?? {};
  for (const type of types.values()) {
    if (type.bucketVersion === versions[type.name]) continue;
    const statements = await state.statements(BUCKET_VERSIONS, { ...versions, [type.name]: type.bucketVersion });
    await refileType(type, parts, statements)
      .then(() => (versions[type.name] = type.bucketVersion))
      // A full disk must not stop anyone from reading. The next launch tries again.
      .catch(() => {});
  }
}
