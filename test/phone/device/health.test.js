import { health } from '../../../mobile-app/services/device/health.js';

const mockData = { isRecorded: true };
const mockSleep = (from, to, value) => ({
  startDate: new Date(`2027-03-${from}`),
  endDate: new Date(`2027-03-${to}`),
  value,
});

jest.mock('@kingstinct/react-native-healthkit', () => ({
  CategoryValueSleepAnalysis: { inBed: 0, awake: 2 },
  isHealthDataAvailable: () => mockData.isRecorded,
  requestAuthorization: async () => true,
  queryStatisticsForQuantity: async () => (mockData.isRecorded ? { sumQuantity: { quantity: 8123.4 } } : {}),
  queryCategorySamples: async () =>
    mockData.isRecorded
      ? [
          mockSleep('09T22:00', '10T07:00', 0),
          mockSleep('09T23:00', '10T03:00', 3),
          mockSleep('10T01:00', '10T06:00', 1),
          mockSleep('10T06:00', '10T06:30', 2),
        ]
      : [],
}));
jest.mock('react-native-health-connect', () => ({
  SdkAvailabilityStatus: { SDK_AVAILABLE: 3 },
  getSdkStatus: async () => (mockData.isRecorded ? 3 : 1),
  initialize: async () => true,
  requestPermission: async (permissions) => permissions,
  aggregateRecord: async () =>
    mockData.isRecorded
      ? { COUNT_TOTAL: 8123, SLEEP_DURATION_TOTAL: 25_200 }
      : { COUNT_TOTAL: 0, SLEEP_DURATION_TOTAL: 0 },
}));

it('reads a day’s steps, and counts a night once whatever recorded it', async () => {
  mockData.isRecorded = true;
  expect([await health.connect(), await health.read('2027-03-10')]).toEqual([
    'connected',
    { steps: 8123, sleepMin: 420 },
  ]);
});

it('does not turn no data into zero', async () => {
  mockData.isRecorded = false;
  expect([await health.connect(), await health.read('2027-03-10')]).toEqual([
    'unavailable',
    { steps: null, sleepMin: null },
  ]);
});
