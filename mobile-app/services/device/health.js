import { Platform } from 'react-native';

import { addDays, instantOf, wallClock } from '../../utils/dates/index.js';
import { whileAway } from './excursions.js';

// A night belongs to the day on which it ends.
const NIGHT_DIVIDE = '18:00';

const store = () => (Platform.OS === 'ios' ? import('./healthKit.js') : import('./healthConnect.js'));

const dayFrom = (day, time) => ({
  start: instantOf(wallClock(day, time)),
  end: instantOf(wallClock(addDays(day, 1), time)),
});

// Both stores report "nothing recorded" and "not permitted" as zero or as an error.
const figureOrNull = (reading) =>
  reading.then(
    (figure) => Math.round(figure) || null,
    () => null,
  );

/**
 * Steps and sleep from HealthKit or Health Connect. Call `read` only after `connect` has succeeded once.
 * @typedef {object} Health
 * @property {() => Promise<'connected' | 'denied' | 'unavailable'>} connect
 * @property {(day: string) => Promise<{ steps: number | null, sleepMin: number | null }>} read
 * @property {() => Promise} openSettings
 */
export const health = {
  connect: () => whileAway(async () => (await store()).connect()),
  openSettings: async () => (await store()).openSettings(),
  async read(day) {
    const { stepsBetween, sleepMinutesBetween } = await store();
    return {
      steps: await figureOrNull(stepsBetween(dayFrom(day, '00:00'))),
      sleepMin: await figureOrNull(sleepMinutesBetween(dayFrom(addDays(day, -1), NIGHT_DIVIDE))),
    };
  },
};
