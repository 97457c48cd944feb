import { useDevice } from '../../../hooks/index.js';
import { createMoneyFormats } from '../../../utils/money/index.js';

/** `moneyIn(currency)` gives that currency's formats. See `createMoneyFormats`. */
export function useMoneyIn() {
  const { locale } = useDevice();
  return (currency) => createMoneyFormats({ currency: currency ?? locale.currency ?? 'USD', locale: locale.tag });
}

/** The formats of one currency, or of the phone's own if none is given. */
export const useMoney = (currency) => useMoneyIn()(currency);
