import { useDialogs } from '../../../hooks/index.js';
import { CURRENCIES } from '../../../utils/money/index.js';
import { useMoneyIn } from './useMoney.js';

const MOST_USED = ['USD', 'EUR', 'GBP', 'JPY'];

/** `ask(title, current)` lists every currency, the likeliest first, and gives the one picked. */
export function useCurrencyChoice() {
  const { choose } = useDialogs();
  const moneyIn = useMoneyIn();
  return (title, value) => {
    const codes = [...new Set([value, moneyIn().currency, ...MOST_USED, ...CURRENCIES])];
    return choose({
      title,
      value,
      options: codes.map((code) => ({ value: code, label: code, detail: moneyIn(code).name() })),
    });
  };
}
