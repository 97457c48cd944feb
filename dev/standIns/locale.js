import { locale as browserLocale } from '../../mobile-app/services/device/locale.js';

// A browser names no currency, so a few common regions get theirs here.
const CURRENCIES = { US: 'USD', GB: 'GBP', JP: 'JPY', CA: 'CAD', AU: 'AUD', IN: 'INR', BR: 'BRL', CH: 'CHF' };
const { tag, region } = browserLocale;

export const locale = {
  ...browserLocale,
  currency: CURRENCIES[region] ?? 'EUR',
  firstWeekday: new Intl.Locale(tag).getWeekInfo().firstDay % 7,
  uses24Hours: !new Intl.DateTimeFormat(tag, { hour: 'numeric' }).resolvedOptions().hour12,
};
