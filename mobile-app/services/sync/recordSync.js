import { inBatches } from '../../utils/collections.js';
import { SyncTrouble } from './trouble.js';

/** The server's limit. A larger record would have its whole batch refused. */
const LARGEST_CIPHERTEXT = 4 * 1024 * 1024;
const MOST_PASSES = 3;
const LARGEST_BATCH = 500;
const SHRINK_BY = 8;
const LONGEST_NAME = 60;

const withStatus = (wanted) => (outcome) => outcome.status === wanted;

/** Pulls what other phones wrote, merges it, and pushes what the server lacks. */
export function createRecordSync({ vault, connection, envelopes }) {
  const { replica } = vault;
  const refetchedStamps = new Set();
  let mayNeedMedia = false;
  let batchSize = LARGEST_BATCH;

  async function receive(round, rows, reached, options) {
    const arrivals = await Promise.all(
      rows.map(async (row) => ({ id: row.id, stamp: row.stamp, revision: await envelopes.open(row) })),
    );
    const changes = await round.advance(reached, (progress) => replica.receive(arrivals, progress, options));
    mayNeedMedia ||= changes.some(({ type }) => type === 'media' || vault.typeNamed(type).mediaIds);
  }

  async function pull(round) {
    // Going back for a record that no longer opens here lets the server's copy replace it.
    const damaged = (await replica.stampsToRefetch()).filter((stamp) => !refetchedStamps.has(stamp));
    let since = damaged.reduce((earliest, stamp) => Math.min(earliest, stamp - 1), round.cursor());
    try {
      for (let isDone = false; !isDone;) {
        const { records, cursor, hasMore, stamp } = await connection.pull(since, {
          ...round.options(),
          limit: batchSize,
        });
        if (cursor <= since) break;
        await receive(round, records, { cursor, seen: stamp }, { moreFollow: hasMore });
        [since, isDone] = [cursor, !hasMore];
      }
    } finally {
      replica.announce();
    }
    if (damaged.length > 0) await replica.noteRefetched(damaged);
    for (const stamp of damaged) refetchedStamps.add(stamp);
  }

  /** @returns {Promise<{ id: string, type: string, status: string }[]>} The records that were not accepted. */
  async function pushBatch(round, batch) {
    const sealed = await Promise.all(
      batch.map(async ({ revision, stamp }) => ({ ...(await envelopes.seal(revision)), baseStamp: stamp })),
    );
    const fitting = sealed.filter(({ ciphertext }) => ciphertext.length <= LARGEST_CIPHERTEXT);
    const { results, stampBefore, stamp } = await connection.push(fitting, round.options());

    const stamps = new Map(results.map((result) => [result.id, result.stamp]));
    const accepted = batch
      .map((sent) => ({ ...sent, stamp: stamps.get(sent.revision.id) }))
      .filter((sent) => sent.stamp);
    // If nobody else wrote in between, the next pull need not bring this phone's own records back.
    const cursor = stampBefore === round.cursor() ? stamp : 0;
    await round.advance({ cursor, seen: stamp }, (progress) => replica.acknowledge(accepted, progress));

    const rivals = results.flatMap(({ record }) => record ?? []);
    if (rivals.length > 0) await receive(round, rivals, { seen: stamp });
    const statuses = new Map(results.map(({ id, status }) => [id, status]));
    return sealed
      .map(({ id, type }) => ({ id, type, status: statuses.get(id) ?? 'tooLarge' }))
      .filter(({ status }) => status !== 'accepted');
  }

  async function refusalOf(leftBehind) {
    if (leftBehind.some(withStatus('full'))) return new SyncTrouble('full');
    const { id, type } = leftBehind.find(withStatus('tooLarge')) ?? {};
    const record = id && (await vault.get(type, id));
    if (!record) return null;
    const name = vault.typeNamed(type).describe(record).slice(0, LONGEST_NAME);
    return new SyncTrouble('recordTooLarge', { values: { name, context: name ? 'named' : undefined } });
  }

  /** @returns {Promise<{ refusal: SyncTrouble | null }>} Why some records stay in the outbox, though the rest went. */
  async function exchange(round) {
    let leftBehind = [];
    for (let pass = 0; pass < MOST_PASSES; pass += 1) {
      leftBehind = [];
      await pull(round);
      if (mayNeedMedia) await vault.media.reviveUsed();
      mayNeedMedia = false;
      for await (const page of replica.outbox()) {
        for (const batch of inBatches(page, batchSize)) leftBehind.push(...(await pushBatch(round, batch)));
      }
      if (!leftBehind.some(withStatus('conflict'))) break;
    }
    return { refusal: await refusalOf(leftBehind) };
  }

  // On a slow line a full batch would time out on every retry, so batches shrink until they get through.
  return async function syncRecords(round) {
    try {
      const outcome = await exchange(round);
      batchSize = LARGEST_BATCH;
      return outcome;
    } catch (error) {
      if (error.reason === 'slow') batchSize = Math.ceil(batchSize / SHRINK_BY);
      throw error;
    }
  };
}
