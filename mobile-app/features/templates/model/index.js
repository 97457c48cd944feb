export const recordTypes = [];
