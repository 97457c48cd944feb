import { useTranslation } from 'react-i18next';

import { Field, Notice, SelectField } from '../../../../components/index.js';
import { useDevice, useVault } from '../../../../hooks/index.js';
import { useMoney } from '../../hooks/useMoney.js';
import { contribute } from '../../services/index.js';
import { AmountQuestion } from '../amounts/AmountQuestion.jsx';
import { accountOption } from '../icons.js';

/** A sheet's content that moves money "in" to a goal from an account, or back "out". */
export function Contribution({ goal, direction, accounts, onDone }) {
  const { t } = useTranslation();
  const vault = useVault();
  const { clock } = useDevice();
  const money = useMoney(goal.currency);
  if (accounts.length === 0) return <Notice message={t('spending.goals.needsAccount', { currency: goal.currency })} />;

  const isIn = direction === 'in';
  const offers = isIn ? { thisMonth: goal.owedMinor, theRest: goal.leftMinor } : { everything: goal.savedMinor };
  const shortcuts = Object.entries(offers)
    .filter(([, minor]) => minor > 0)
    .map(([key, minor]) => ({ label: t(`spending.goals.shortcuts.${key}`, { amount: money.tidy(minor) }), minor }));

  return (
    <AmountQuestion
      autoFocus
      label={t('spending.editor.amount')}
      rules={{ currency: goal.currency, most: isIn ? Infinity : goal.savedMinor }}
      shortcuts={shortcuts}
      values={{ accountId: accounts[0].id }}
      confirmLabel={t(`spending.goals.moves.${direction}.action`)}
      onSave={({ amount, accountId }) =>
        contribute(vault, goal, { accountId, amountMinor: isIn ? amount : -amount, now: clock.now() })
      }
      savedMessage={t(`spending.goals.moves.${direction}.done`, { name: goal.name })}
      onDone={onDone}
    >
      {(form) => (
        <Field
          form={form}
          name="accountId"
          as={SelectField}
          label={t(isIn ? 'spending.editor.fromAccount' : 'spending.editor.toAccount')}
          options={accounts.map(accountOption)}
        />
      )}
    </AmountQuestion>
  );
}
