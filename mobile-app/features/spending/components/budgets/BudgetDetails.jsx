import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../../../components/index.js';
import { useAction, useFormats, useVault } from '../../../../hooks/index.js';
import { unitOf } from '../../../../utils/money/index.js';
import { useMoney } from '../../hooks/useMoney.js';
import { totalOf } from '../../model/index.js';
import { setBudget } from '../../services/index.js';
import { AmountQuestion } from '../amounts/AmountQuestion.jsx';
import { MonthBars } from '../MonthBars.jsx';

/** A sheet's content: a category's recent months, and its limit to set from `month` on. */
export function BudgetDetails({ line: { categoryId, limitMinor }, month, months, currency, onDone }) {
  const { t } = useTranslation();
  const vault = useVault();
  const act = useAction();
  const formats = useFormats();
  const money = useMoney(currency);

  const history = months.map((each) => ({
    month: each.month,
    minor: totalOf(each.rows.filter((row) => row.categoryId === categoryId)),
  }));
  const earlier = history.slice(0, -1).filter(({ minor }) => minor > 0);
  const shortcuts = [
    ['spending.budgets.lastMonth', history.at(-2).minor],
    ['spending.budgets.average', totalOf(earlier) / earlier.length],
  ]
    .filter(([, exact]) => exact > 0)
    .map(([key, exact]) => {
      const minor = Math.ceil(exact / unitOf(currency)) * unitOf(currency);
      return { label: t(key, { amount: money.tidy(minor) }), minor };
    });

  const setLimit = (minor) => setBudget(vault, { categoryId, currency, fromMonth: month, limitMinor: minor });
  async function end() {
    if ((await act(() => setLimit(0), t('spending.budgets.ended'))).ok) onDone();
  }

  return (
    <>
      <AmountQuestion
        label={t('spending.budgets.limit')}
        hint={t('spending.budgets.from', { month: formats.month(month) })}
        autoFocus={limitMinor === 0}
        rules={{ currency }}
        startMinor={limitMinor}
        shortcuts={shortcuts}
        withSteps={shortcuts.length === 0}
        confirmLabel={t('spending.budgets.save')}
        onSave={({ amount }) => setLimit(amount)}
        onDone={onDone}
      />
      {history.some(({ minor }) => minor !== 0) && (
        <MonthBars months={history} currency={currency} filter={{ categoryId }} onLeave={onDone} height={72} />
      )}
      {limitMinor > 0 && <ActionButton variant="plainDanger" compact label={t('spending.budgets.end')} onPress={end} />}
    </>
  );
}
