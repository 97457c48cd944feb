export { eraseVault, withCutOff } from './erase.js';
export { createVault, draftVault, inspectVault, openVault } from './lifecycle.js';
export { loadMediaSizes } from './mediaStore.js';
export { CONFLICTS, defineRecordType, fieldsOf, LIVE } from './recordTypes.js';
export { revisionSchema } from './revisions.js';
export { fileOf } from './sealedFiles.js';
export { createSealer, KEY_BYTES } from './sealer.js';
