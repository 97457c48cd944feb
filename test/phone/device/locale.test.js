import { getCalendars, getLocales } from 'expo-localization';

import { localWallClock } from '../../../mobile-app/utils/dates/index.js';
import { moveAppTo } from '../appStates.js';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));
jest.useFakeTimers();

function localeOn(phone) {
  getLocales.mockReturnValue([phone]);
  getCalendars.mockReturnValue([phone]);
  let locale;
  jest.isolateModules(() => ({ locale } = jest.requireActual('../../../mobile-app/services/device/locale.js')));
  return locale;
}

it.each([
  ['en-US', 'DE', 'en-DE'],
  ['en-GB-u-fw-sun-mu-fahrenhe', 'GB', 'en-GB'],
  ['zh-Hant-HK', 'HK', 'zh-Hant-HK'],
  ['es-419', '419', 'es-419'],
  ['fil', null, 'fil'],
])('the language %s in the region %s formats as %s', (languageTag, regionCode, tag) => {
  expect(localeOn({ languageTag, regionCode }).tag).toBe(tag);
});

it('counts weekdays from 0, and fills in what the phone does not say', () => {
  expect(localeOn({ languageTag: 'en', firstWeekday: 1 }).firstWeekday).toBe(0);
  expect(localeOn({ languageTag: 'en', firstWeekday: null, uses24hourClock: null })).toMatchObject({
    firstWeekday: 1,
    uses24Hours: false,
    temperatureUnit: 'celsius',
  });
});

it('local time follows the phone to a new zone, although Date does not', async () => {
  const landing = new Date('2027-03-10T23:30:00Z');
  const atLaunch = localWallClock(landing);
  localeOn({ languageTag: 'en', timeZone: 'America/Los_Angeles' });
  (await import('../../../mobile-app/services/device/travel.js')).watchForTravel();

  function clockIn(timeZone) {
    getCalendars.mockReturnValue([{ timeZone }]);
    moveAppTo('active');
    return localWallClock(landing);
  }
  expect(['Asia/Tokyo', 'Nowhere/Known', 'Europe/Lisbon', 'America/Los_Angeles'].map(clockIn)).toEqual([
    '2027-03-11T08:30',
    atLaunch,
    '2027-03-10T23:30',
    atLaunch,
  ]);
});
