import { inBatches } from '../../mobile-app/utils/collections.js';

const BATCH = 2000;

/** Saves many records of one type, and returns them. In date order they touch the fewest buckets. */
export async function saveAll(vault, type, records) {
  const saved = [];
  for (const batch of inBatches(records, BATCH)) {
    await vault.write(async (transaction) => {
      await transaction.getMany(type, batch.map(({ id }) => id).filter(Boolean));
      for (const fields of batch) saved.push(await transaction.save(type, fields));
    });
  }
  return saved;
}
