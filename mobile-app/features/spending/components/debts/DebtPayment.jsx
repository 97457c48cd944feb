import { useTranslation } from 'react-i18next';

import { Field, SelectField, SwitchRow } from '../../../../components/index.js';
import { useDevice, useVault } from '../../../../hooks/index.js';
import { useMoney } from '../../hooks/useMoney.js';
import { monthlyInterest } from '../../model/index.js';
import { payDebt } from '../../services/index.js';
import { AmountQuestion } from '../amounts/AmountQuestion.jsx';
import { accountOption } from '../icons.js';

/** A sheet's content that takes a payment off a debt, and out of one of the `accounts`. */
export function DebtPayment({ debt, accounts, onDone }) {
  const { t } = useTranslation();
  const vault = useVault();
  const { clock } = useDevice();
  const money = useMoney(debt.currency);
  const interestMinor = monthlyInterest(debt);
  const sources = [...accounts.map(accountOption), { value: null, label: t('spending.debts.payment.recorded') }];

  return (
    <AmountQuestion
      label={t('spending.editor.amount')}
      rules={{ currency: debt.currency }}
      startMinor={Math.min(debt.minPaymentMinor, debt.balanceMinor + interestMinor)}
      values={{ accountId: debt.hasBill ? null : sources[0].value, withInterest: true }}
      confirmLabel={t('spending.debts.payment.action')}
      onSave={({ amount, ...payment }) =>
        payDebt(vault, debt.id, { ...payment, amountMinor: amount, now: clock.now() })
      }
      savedMessage={t('spending.debts.payment.done')}
      onDone={onDone}
    >
      {(form) => (
        <>
          <Field
            form={form}
            name="accountId"
            as={SelectField}
            label={t('spending.editor.fromAccount')}
            options={sources}
          />
          {interestMinor > 0 && (
            <Field
              form={form}
              name="withInterest"
              as={SwitchRow}
              bare
              label={t('spending.debts.payment.interest', { amount: money.exact(interestMinor) })}
              detail={t('spending.debts.payment.interestDetail')}
            />
          )}
        </>
      )}
    </AmountQuestion>
  );
}
