import { randomBytes, randomUUID } from 'node:crypto';

import { createSyncAccount, createSyncKey } from '../../../mobile-app/services/sync/index.js';
import { nodeCipher } from '../nodePlatform.js';
import { createTestVault } from '../testVault.js';

const ADDRESS = 'https://sync.morrowleaf.test';

export const newPerson = () => ({
  email: `${randomUUID()}@morrowleaf.test`,
  syncKey: createSyncKey(nodeCipher),
  proof: randomBytes(32).toString('hex'),
});

/** A record as a server sees it. */
export const opaqueRecord = (fields) => ({
  id: randomUUID(),
  type: 'note',
  updatedAt: 1,
  deleted: false,
  ciphertext: 'AAAA',
  ...fields,
});

/** A bare connection with a new session, which has shown the key if there is a `proof`. */
export async function signIn(server, { email, proof } = newPerson()) {
  await server.connect({}).requestCode(email);
  const session = await server.connect({}).signIn(email, server.codeFor(email));
  const connection = server.connect(session);
  if (proof) await connection.proveKey(proof, '');
  return { ...connection, session };
}

/** A real vault with the real sync client, on either kind of server. */
export async function createPhone(server, overrides) {
  const phone = await createTestVault(overrides);
  const device = { ...phone.platform, syncServer: server };
  const reopen = phone.restart;
  let client = null;

  return Object.assign(phone, {
    account: () => createSyncAccount(phone.vault, device),
    client: () => (client ??= phone.account().openClient()),

    async signIn({ email }) {
      await phone.account().requestCode({ address: ADDRESS, email });
      await phone.account().signIn({ address: ADDRESS, email, code: server.codeFor(email) });
      client = null;
    },

    async join(person, name = 'A phone') {
      await phone.signIn(person);
      await phone.account().adoptKey(person.syncKey, name);
      return phone;
    },

    async sync() {
      await (await phone.client()).syncRecords();
      await (await phone.client()).syncFiles();
    },

    async restart() {
      phone.vault = await reopen();
      client = null;
    },
  });
}

/** Each phone in turn, twice over, which carries every change and every merge to all of them. */
export async function syncAll(...phones) {
  for (const phone of [...phones, ...phones]) await phone.sync();
}
