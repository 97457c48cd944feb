import { defineSetting, readSetting, writeSetting } from '../settings/index.js';
import { openSyncClient } from './client.js';
import { createEnvelopes } from './envelopes.js';
import { createSyncKey } from './syncKey.js';
import { SyncTrouble } from './trouble.js';

const SESSION_TOKEN = 'sessionToken';
const SYNC_KEY = 'syncKey';
const PROPOSED_KEY = 'proposedSyncKey';

/** What sync keeps in the key store. */
export const SYNC_SECRETS = [SESSION_TOKEN, SYNC_KEY, PROPOSED_KEY];

/**
 * Where this phone stands with sync.
 * @typedef {object} SyncLink
 * @property {'signedOut' | 'createKey' | 'enterKey' | 'ready'} stage
 * @property {boolean} isOn
 * @property {string} [address]
 * @property {string} [email]
 * @property {string} [accountId]
 * @property {string} [sessionId]
 * @property {string} [phoneName]
 * @property {string} [keyAccountId] The account that this phone last synced with, whose key it holds.
 */
export const syncLinkSetting = defineSetting('syncLink', { stage: 'signedOut', isOn: false }, { local: true });

/** Whether going on would send this phone's data to an account other than the one that it synced with. */
export const isAnotherAccount = ({ keyAccountId, accountId }) => Boolean(keyAccountId) && keyAccountId !== accountId;

/** Signing in and out. None of it touches anyone's records. */
export function createSyncAccount(vault, { syncServer, keyStore, cipher, clock }) {
  const readLink = () => readSetting(vault, syncLinkSetting);
  const changeLink = (changes) =>
    vault.write(async (transaction) =>
      writeSetting(transaction, syncLinkSetting, { ...(await readSetting(transaction, syncLinkSetting)), ...changes }),
    );

  async function secret(name) {
    const value = await keyStore.get(name);
    if (!value) throw new SyncTrouble('signedOut');
    return value;
  }

  const connect = async () =>
    syncServer.connect({ address: (await readLink()).address, token: await secret(SESSION_TOKEN) });

  async function prove(syncKey, phoneName) {
    const envelopes = await createEnvelopes(cipher, syncKey);
    await (await connect()).proveKey(envelopes.proof, await envelopes.sealLabel(phoneName));
  }

  /** Shows the key to the account, or makes it the account's first, and turns sync on. */
  async function adoptKey(syncKey, phoneName) {
    try {
      await prove(syncKey, phoneName);
    } catch (error) {
      // Another phone may have given the account its key, or signed this one out, in the meantime.
      const stage = { wrongKey: 'enterKey', signedOut: 'signedOut' }[error.reason];
      if (stage) await changeLink({ stage });
      throw error;
    }
    await keyStore.set(SYNC_KEY, syncKey);
    await changeLink({ stage: 'ready', isOn: true, phoneName, keyAccountId: (await readLink()).accountId });
    await keyStore.remove(PROPOSED_KEY);
  }

  async function forgetSession() {
    await changeLink({ stage: 'signedOut', isOn: false });
    await keyStore.remove(SESSION_TOKEN);
  }

  return {
    adoptKey,
    requestCode: ({ address, email }) => syncServer.connect({ address }).requestCode(email),
    readKey: () => secret(SYNC_KEY),
    setOn: (isOn) => changeLink({ isOn }),

    /** A key for a new account. It is the same until one is adopted, since it may be written down already. */
    async proposeKey() {
      const syncKey = (await keyStore.get(PROPOSED_KEY)) ?? createSyncKey(cipher);
      await keyStore.set(PROPOSED_KEY, syncKey);
      return syncKey;
    },

    async renamePhone(phoneName) {
      await prove(await secret(SYNC_KEY), phoneName);
      await changeLink({ phoneName });
    },

    /** A phone that comes back to its own account is not asked for the key again. */
    async signIn({ address, email, code }) {
      const { token, sessionId, accountId, hasKey } = await syncServer.connect({ address }).signIn(email, code);
      // In this order, one server's token is never kept beside another's address.
      await forgetSession();
      await changeLink({ address, email, accountId, sessionId });
      await keyStore.set(SESSION_TOKEN, token);

      const { keyAccountId, phoneName } = await readLink();
      const heldKey = keyAccountId === accountId && (await keyStore.get(SYNC_KEY));
      const isProven =
        heldKey &&
        (await prove(heldKey, phoneName).then(
          () => true,
          () => false,
        ));
      await changeLink(isProven ? { stage: 'ready', isOn: true } : { stage: hasKey ? 'enterKey' : 'createKey' });
    },

    /** It works offline too: a token that nobody holds expires by itself. The key stays, in case it is the only copy. */
    async signOut() {
      const connection = await connect().catch(() => null);
      await forgetSession();
      await connection?.signOut().catch(() => {});
    },

    /** For a phone that is about to be erased. It stores nothing and waits for no answer, so it cannot be in the way. */
    async sayGoodbye() {
      const connection = await connect().catch(() => null);
      connection?.signOut().catch(() => {});
    },

    async deleteAccount(code) {
      await (await connect()).deleteAccount(code);
      await forgetSession();
      if (isAnotherAccount(await readLink())) return;
      await changeLink({ keyAccountId: null });
      await keyStore.remove(SYNC_KEY);
    },

    async openClient() {
      const [{ sessionId }, connection, syncKey] = await Promise.all([readLink(), connect(), secret(SYNC_KEY)]);
      return openSyncClient({ vault, cipher, clock, connection, syncKey, sessionId });
    },
  };
}
