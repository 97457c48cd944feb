export const authenticator = {};
