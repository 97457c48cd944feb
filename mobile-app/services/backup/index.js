export { isLongEnough, readHeader } from './header.js';
export { importBackup, openBackup } from './readBackup.js';
export { writeBackup } from './writeBackup.js';
