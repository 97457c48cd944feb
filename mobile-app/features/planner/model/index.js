export * from './quickAdd/index.js';

export const recordTypes = [];
