export const imageTools = {};
