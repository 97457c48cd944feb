import { jest } from '@jest/globals';
import fc from 'fast-check';

import { openForRanges } from '../../../mobile-app/features/pdfs/services/ranges.js';
import { CHUNK_BYTES } from '../../../mobile-app/services/vault/mediaStore.js';
import { createTestVault } from '../../support/testVault.js';

it('reads any range of a file, and decrypts each chunk once', async () => {
  const { vault, cipher, chunks } = await createTestVault();
  const bytes = cipher.randomBytes(CHUNK_BYTES * 2.5);
  const source = await openForRanges(vault, await vault.media.store(bytes, { kind: 'pdf', mimeType: '' }));
  const reads = jest.spyOn(chunks, 'read');
  const position = fc.noBias(fc.nat(bytes.length - 1));
  await fc.assert(
    fc.asyncProperty(position, position, async (offset, length) =>
      Buffer.from(await source.read(offset, length)).equals(bytes.subarray(offset, offset + length)),
    ),
  );
  expect(reads).toHaveBeenCalledTimes(3);
});
