import Banknote from 'lucide-react-native/icons/banknote';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../../components/index.js';
import { useDialogs, useFormats, useScreens } from '../../../../hooks/index.js';
import { useMoney } from '../../hooks/useMoney.js';
import { isNeverPaidOff, monthlyInterest } from '../../model/index.js';
import { MoneyRow } from '../MoneyRow.jsx';

/** `clearedIn` is the month in which the plan clears it, if it does. */
export function DebtRow({ debt, clearedIn, onPay }) {
  const screens = useScreens();
  const { menu } = useDialogs();
  const { t } = useTranslation();
  const formats = useFormats();
  const money = useMoney(debt.currency);
  const isStuck = isNeverPaidOff(debt);
  const terms = { rate: formats.number(debt.aprPct, 2), payment: money.tidy(debt.minPaymentMinor) };
  const standing =
    debt.balanceMinor > 0
      ? { detail: t('spending.debts.terms', terms) }
      : { detail: t('spending.debts.cleared'), detailTone: 'success' };
  const actions = [
    debt.balanceMinor > 0 && { label: t('spending.debts.payment.action'), icon: Banknote, onPress: onPay },
    { label: t('spending.debts.edit'), icon: Pencil, onPress: () => screens.open('DebtEditor', { id: debt.id }) },
  ];
  return (
    <MoneyRow
      title={debt.name}
      {...standing}
      amount={money.exact(debt.balanceMinor)}
      aside={clearedIn ? t('spending.debts.clearedIn', { month: clearedIn }) : isStuck && t('spending.debts.never')}
      onPress={() => menu({ title: debt.name, actions })}
    >
      {isStuck && (
        <AppText variant="small" tone="warning">
          {t('spending.debts.stuck', { interest: money.exact(monthlyInterest(debt)) })}
        </AppText>
      )}
    </MoneyRow>
  );
}
