import { getCalendars, getLocales } from 'expo-localization';

const [{ languageTag, regionCode, currencyCode, temperatureUnit }] = getLocales();
const [{ firstWeekday, uses24hourClock }] = getCalendars();

// An iPhone's language can name another country than its region, and the decimal pad follows the region.
const [language] = /^[a-z]+(-[A-Z][a-z]{3})?/.exec(languageTag);
const hasRegion = /^([A-Z]{2}|\d{3})$/.test(regionCode);

/**
 * The phone's regional choices.
 * @typedef {object} Locale
 * @property {string} tag Such as "en-GB".
 * @property {string | null} region
 * @property {string | null} currency
 * @property {number} firstWeekday 0 is Sunday.
 * @property {boolean} uses24Hours
 * @property {'celsius' | 'fahrenheit'} temperatureUnit
 * @property {() => string | null} timeZone Asked afresh, since people travel.
 */
export const locale = {
  tag: hasRegion ? `${language}-${regionCode}` : language,
  region: regionCode,
  currency: currencyCode,
  firstWeekday: firstWeekday ? firstWeekday - 1 : 1,
  uses24Hours: uses24hourClock ?? false,
  temperatureUnit: temperatureUnit ?? 'celsius',
  timeZone: () => getCalendars()[0].timeZone,
};
