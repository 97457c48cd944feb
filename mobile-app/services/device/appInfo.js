export const appInfo = {};
