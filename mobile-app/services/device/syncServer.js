export const syncServer = {};
