export { createSyncAccount, isAnotherAccount, SYNC_SECRETS, syncLinkSetting } from './account.js';
export { readAddress } from './address.js';
export { loadLastSync } from './client.js';
export { createSyncKey, groupsOf, readSyncKey } from './syncKey.js';
