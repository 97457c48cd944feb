import { useDialogs } from '../../../hooks/index.js';
import { CURRENCIES } from '../../../utils/money/index.js';
import { useMoneyIn } from './useMoney.js';

/** `ask(title, current)` lists every currency, the current one and the phone's own first, and gives the one picked. */
export function useCurrencyChoice() {
  const { choose } = useDialogs();
  const moneyIn = useMoneyIn();
  return (title, value) => {
    const codes = [...new Set([value, moneyIn().currency, ...CURRENCIES])];
    return choose({
      title,
      value,
      options: codes.map((code) => ({ value: code, label: code, detail: moneyIn(code).name() })),
    });
  };
}
