export const billing = { grant() {} };
export const ads = { cardFor: () => null };
