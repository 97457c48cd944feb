import { useTranslation } from 'react-i18next';

import { AppText } from '../../../../components/index.js';
import { useFormats, useScreens } from '../../../../hooks/index.js';
import { useMoney } from '../../hooks/useMoney.js';
import { isNeverPaidOff, monthlyInterest } from '../../model/index.js';
import { MoneyRow } from '../MoneyRow.jsx';

/** `clearedIn` is the month in which the plan clears it, if it does. */
export function DebtRow({ debt, clearedIn }) {
  const { t } = useTranslation();
  const screens = useScreens();
  const formats = useFormats();
  const money = useMoney(debt.currency);
  const isStuck = isNeverPaidOff(debt);
  return (
    <MoneyRow
      title={debt.name}
      detail={t('spending.debts.terms', {
        rate: formats.number(debt.aprPct, 2),
        payment: money.tidy(debt.minPaymentMinor),
      })}
      amount={money.exact(debt.balanceMinor)}
      aside={clearedIn ? t('spending.debts.clearedIn', { month: clearedIn }) : isStuck && t('spending.debts.never')}
      onPress={() => screens.open('DebtEditor', { id: debt.id })}
    >
      {isStuck && (
        <AppText variant="small" tone="warning">
          {t('spending.debts.stuck', { interest: money.exact(monthlyInterest(debt)) })}
        </AppText>
      )}
    </MoneyRow>
  );
}
