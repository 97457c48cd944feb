// node dev/scripts/makeFixtures.js
// Freezes a small vault and its backup in today's format, for every later release to open.
// Run it once for a new format. It refuses to replace fixtures that exist.
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { FORMAT_VERSION } from '../../mobile-app/services/vault/tables.js';
import { groupBy, sortBy, sumBy } from '../../mobile-app/utils/collections.js';
import { backUp, PASSPHRASE } from '../../test/support/backups.js';
import { createTestVault } from '../../test/support/testVault.js';
import { contentsOf, revisionsOf } from '../../test/support/vaultContents.js';
import { createWeekVault } from '../../test/support/weekVault.js';
import { projectPath } from './expo.js';

/** From the week sample: the lightest record of each type with its media, a tombstone and a losing edit. */
async function createSmallVault() {
  const [week, phone] = [await createWeekVault(), await createTestVault()];
  const live = (await revisionsOf(week.vault)).filter(({ deleted }) => !deleted);
  const mediaOf = ({ type, fields }) =>
    live.filter(({ id }) => week.vault.typeNamed(type).mediaIds?.(fields).includes(id));
  const weightOf = (revision) =>
    JSON.stringify(revision).length + sumBy(mediaOf(revision), ({ fields }) => fields.size);
  const byType = groupBy(
    live.filter(({ type }) => type !== 'media'),
    ({ type }) => type,
  );
  const records = [...byType.values()].map((revisions) => sortBy(revisions, weightOf)[0]);
  const media = records.flatMap(mediaOf);

  const { vault } = phone;
  for (const { id } of media) phone.chunks.files.set(id, week.chunks.files.get(id));
  await vault.transfer.mergeAll([records, media], {});
  await vault.remove('tag', (await vault.save('tag', { name: 'gone' })).id);
  const base = await vault.save('item', { title: 'Order tiles' });
  for (const title of ['Order blue tiles', 'Order green tiles'])
    await vault.update('item', base.id, { title }, { base });
  return phone;
}

const folder = projectPath(`test/fixtures/format${FORMAT_VERSION}`);
await mkdir(folder);
await mkdir(join(folder, 'media'));

const phone = await createSmallVault();
const { revisions, files } = await contentsOf(phone.vault);
const described = ({ id, type, deleted, fields }) => [
  id,
  `${type}: ${deleted ? 'deleted' : phone.vault.typeNamed(type).describe(fields)}`,
];
const notes = {
  dataKey: await phone.keyStore.get('dataKey'),
  passphrase: PASSPHRASE,
  records: Object.fromEntries(revisions.map(described)),
  files,
};

await writeFile(join(folder, 'contents.json'), `${JSON.stringify(notes, null, 2)}\n`);
await writeFile(join(folder, 'backup.morrowleaf'), (await backUp(phone, { cost: undefined })).bytes);
await phone.database.exec('PRAGMA page_size = 1024; VACUUM');
await writeFile(join(folder, 'vault.db'), phone.database.fileBytes());
for (const [id, chunks] of phone.chunks.files) {
  for (const [index, bytes] of chunks) await writeFile(join(folder, 'media', `${id}.${index}`), bytes);
}
