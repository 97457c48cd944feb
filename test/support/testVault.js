import { recordTypes } from '../../mobile-app/app/recordTypes.js';
import { createVault, openVault } from '../../mobile-app/services/vault/index.js';
import { createClock, createDatabase, createMemoryChunks, createMemoryKeyStore, nodeCipher } from './nodePlatform.js';

export const createTestPlatform = (overrides) => ({
  recordTypes,
  cipher: nodeCipher,
  database: createDatabase(),
  chunks: createMemoryChunks(),
  keyStore: createMemoryKeyStore(),
  clock: createClock(),
  ...overrides,
});

/** The real vault on real SQLite and AES-GCM. `restart()` opens it again with nothing in memory. */
export async function createTestVault(overrides) {
  const platform = createTestPlatform(overrides);
  return { ...platform, platform, vault: await createVault(platform), restart: () => openVault(platform) };
}
