const MIB = 1024 * 1024;

export const LIMITS = {
  bodyBytes: 8 * MIB,
  recordBytes: 4 * MIB,
  recordsPerPush: 500,
  recordsPerPage: 500,
  pageBytes: MIB,
  chunkBytes: MIB,
  accountBytes: 5e9,
  codeMinutes: 10,
  triesPerCode: 5,
  hourlyCodesPerAddress: 5,
  hourlyCodesPerClient: 30,
  idleSessionDays: 90,
};
