/** @typedef {{ now: () => Date }} Clock */
export const clock = { now: () => new Date() };
