import { readdirSync, readFileSync } from 'node:fs';

import { CONFLICTS, openVault } from '../../../mobile-app/services/vault/index.js';
import { importBackup } from '../../../mobile-app/services/backup/index.js';
import { lookInto } from '../../support/backups.js';
import { createDatabase } from '../../support/nodePlatform.js';
import { createTestPlatform, createTestVault } from '../../support/testVault.js';
import { contentsOf } from '../../support/vaultContents.js';

// People's phones hold data just like this. If a change fails here, mend the change, never the fixtures.
const FOLDER = new URL('../../fixtures/format1/', import.meta.url);
const read = (path) => readFileSync(new URL(path, FOLDER));
const expected = JSON.parse(read('contents.json'));

async function expectEverything(vault) {
  const { revisions, files } = await contentsOf(vault);
  expect([revisions.map(({ id }) => id), files]).toEqual([Object.keys(expected.records), expected.files]);

  for (const { id, type: name, fields } of revisions.filter(({ deleted }) => !deleted)) {
    const type = vault.typeNamed(name);
    expect(type.schema.safeParse(fields).error).toBeUndefined();
    expect(await vault.list(name, type.bucketOf({ ...fields, id }))).toContainEqual(expect.objectContaining({ id }));
  }
  expect(await vault.list('item', CONFLICTS)).toMatchObject([{ title: 'Order blue tiles' }]);
}

it('a format-1 vault opens', async () => {
  const platform = createTestPlatform({ database: createDatabase(read('vault.db')) });
  await platform.keyStore.set('dataKey', expected.dataKey);
  for (const name of readdirSync(new URL('media', FOLDER))) {
    const [id, index] = name.split('.');
    await platform.chunks.write(id, Number(index), read(`media/${name}`));
  }
  await expectEverything(await openVault(platform));
});

it('a format-1 backup restores', async () => {
  const phone = await createTestVault();
  await importBackup(phone.vault, await lookInto(phone, { bytes: read('backup.morrowleaf') }, expected.passphrase));
  await expectEverything(phone.vault);
});
