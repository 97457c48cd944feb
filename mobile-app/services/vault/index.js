export { createVault, inspectVault, openVault } from './lifecycle.js';
export { CONFLICTS, defineRecordType, fieldsOf, LIVE } from './recordTypes.js';
export { revisionSchema } from './revisions.js';
export { fileOf } from './sealedFiles.js';
export { createSealer, KEY_BYTES } from './sealer.js';
