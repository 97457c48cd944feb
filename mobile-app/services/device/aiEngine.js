export const aiEngine = {};
