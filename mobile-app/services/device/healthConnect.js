import {
  aggregateRecord,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

const PERMISSIONS = ['Steps', 'SleepSession'].map((recordType) => ({ accessType: 'read', recordType }));

export async function connect() {
  if ((await getSdkStatus()) !== SdkAvailabilityStatus.SDK_AVAILABLE || !(await initialize())) return 'unavailable';
  return (await requestPermission(PERMISSIONS)).length > 0 ? 'connected' : 'denied';
}

export const openSettings = () => openHealthConnectSettings();

/** An aggregate, since adding up records would count a watch and a phone twice. */
async function total(recordType, { start, end }) {
  await initialize();
  const timeRangeFilter = { operator: 'between', startTime: start.toISOString(), endTime: end.toISOString() };
  return aggregateRecord({ recordType, timeRangeFilter });
}

export const stepsBetween = async (span) => (await total('Steps', span)).COUNT_TOTAL;

export const sleepMinutesBetween = async (span) => (await total('SleepSession', span)).SLEEP_DURATION_TOTAL / 60;
