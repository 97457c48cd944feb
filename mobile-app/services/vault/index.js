export { createVault, inspectVault, openVault } from './lifecycle.js';
export { CONFLICTS, defineRecordType, LIVE } from './recordTypes.js';
