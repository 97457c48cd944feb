import { createHash } from 'node:crypto';

import { sortBy } from '../../mobile-app/utils/collections.js';

/** Every revision that travels, tombstones too, in the order of their ids. */
export async function revisionsOf(vault) {
  const revisions = [];
  await vault.transfer.readAll((batch) => revisions.push(...batch));
  return sortBy(revisions, ({ id }) => id);
}

/** Those, with a hash of each file's plaintext: all that two phones must agree on. */
export async function contentsOf(vault) {
  const revisions = await revisionsOf(vault);
  const files = {};
  for (const { id } of revisions.filter(({ type, deleted }) => type === 'media' && !deleted)) {
    files[id] = createHash('sha256')
      .update(await vault.media.read(id))
      .digest('hex');
  }
  return { revisions, files };
}
