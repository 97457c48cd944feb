import fc from 'fast-check';

import { CHUNK_BYTES } from '../../../mobile-app/services/vault/mediaStore.js';
import { nodeCipher } from '../../support/nodePlatform.js';
import { createTestVault } from '../../support/testVault.js';

const PHOTO = { kind: 'photo', mimeType: 'image/jpeg' };
const bytes = nodeCipher.randomBytes(CHUNK_BYTES * 2 + 1000);

it('reads back any range of a file', async () => {
  const { vault } = await createTestVault();
  const { id } = await vault.save('media', await vault.media.store(bytes, PHOTO));
  const source = await vault.media.open(id);
  await fc.assert(
    fc.asyncProperty(fc.nat(bytes.length), fc.nat(bytes.length), async (offset, length) => {
      expect(Buffer.compare(await source.read(offset, length), bytes.subarray(offset, offset + length))).toBe(0);
    }),
  );
});

it('refuses chunks that were swapped', async () => {
  const { vault, chunks } = await createTestVault();
  const media = await vault.media.store(bytes, PHOTO);
  await chunks.write(media.id, 0, await chunks.read(media.id, 1));
  await expect(vault.media.read(media)).rejects.toMatchObject({ messageKey: 'common.errors.fileDamaged' });
});

it('leaves nothing behind when the disk fills part way', async () => {
  const { vault, chunks } = await createTestVault();
  const { write } = chunks;
  chunks.write = (id, index, sealed) =>
    index === 1 ? Promise.reject(new Error('disk full')) : write(id, index, sealed);
  await expect(vault.media.store(bytes, PHOTO)).rejects.toMatchObject({ messageKey: 'common.errors.notSaved' });
  expect(await chunks.fileIds()).toEqual([]);
});
