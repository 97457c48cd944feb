import {
  CategoryValueSleepAnalysis,
  isHealthDataAvailable,
  queryCategorySamples,
  queryStatisticsForQuantity,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import { openURL } from 'expo-linking';

const STEPS = 'HKQuantityTypeIdentifierStepCount';
const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';

const during = ({ start, end }) => ({ date: { startDate: start, endDate: end } });

/** iOS never says whether reading was refused: a refusal looks like having no data. */
export async function connect() {
  if (!isHealthDataAvailable()) return 'unavailable';
  return (await requestAuthorization({ toRead: [STEPS, SLEEP] })) ? 'connected' : 'denied';
}

export const openSettings = () => openURL('x-apple-health://');

/** A statistics query, since adding up samples would count a watch and a phone twice. */
export async function stepsBetween(span) {
  const { sumQuantity } = await queryStatisticsForQuantity(STEPS, ['cumulativeSum'], {
    filter: during(span),
    unit: 'count',
  });
  return sumQuantity?.quantity ?? 0;
}

/** Sleep has no such query, so time that several sources recorded is counted once here. */
export async function sleepMinutesBetween(span) {
  const { inBed, awake } = CategoryValueSleepAnalysis;
  const samples = await queryCategorySamples(SLEEP, { filter: during(span), limit: 0, ascending: true });
  let countedUntil = span.start.getTime();
  let milliseconds = 0;
  for (const { startDate, endDate } of samples.filter(({ value }) => value !== inBed && value !== awake)) {
    const end = Math.min(endDate, span.end);
    milliseconds += Math.max(0, end - Math.max(startDate, countedUntil));
    countedUntil = Math.max(countedUntil, end);
  }
  return milliseconds / 60_000;
}
