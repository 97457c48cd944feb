import Banknote from 'lucide-react-native/icons/banknote';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Sheet } from '../../../../components/index.js';
import { useDialogs, useFormats, useScreens } from '../../../../hooks/index.js';
import { sortBy } from '../../../../utils/collections.js';
import { useMoney } from '../../hooks/useMoney.js';
import { isNeverPaidOff, monthlyInterest } from '../../model/index.js';
import { MoneyRow } from '../MoneyRow.jsx';
import { Section } from '../Section.jsx';
import { DebtPayment } from './DebtPayment.jsx';

/** The debts as the plan clears them. `monthsFor(debt)` is how long that takes, if it ever does. */
export function PayoffOrder({ debts, catalogue, monthsFor, monthAfter }) {
  const { t } = useTranslation();
  const screens = useScreens();
  const { menu } = useDialogs();
  const [paying, setPaying] = useState(null);
  const close = () => setPaying(null);

  const openMenu = (debt) =>
    menu({
      title: debt.name,
      actions: [
        debt.balanceMinor > 0 && {
          label: t('spending.debts.payment.action'),
          icon: Banknote,
          onPress: () => setPaying(debt),
        },
        { label: t('spending.debts.edit'), icon: Pencil, onPress: () => screens.open('DebtEditor', { id: debt.id }) },
      ],
    });

  return (
    <>
      <Section title={t('spending.debts.order')} note={t('spending.debts.note')}>
        {sortBy(debts, (debt) => monthsFor(debt) || Infinity).map((debt) => (
          <DebtRow
            key={debt.id}
            debt={debt}
            clearedIn={monthsFor(debt) > 0 && monthAfter(monthsFor(debt))}
            onPress={() => openMenu(debt)}
          />
        ))}
      </Section>
      <Sheet open={Boolean(paying)} title={paying?.name} onClose={close}>
        {paying && <DebtPayment debt={paying} accounts={catalogue.accountsIn(paying.currency)} onDone={close} />}
      </Sheet>
    </>
  );
}

function DebtRow({ debt, clearedIn, onPress }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const money = useMoney(debt.currency);
  const isStuck = isNeverPaidOff(debt);
  const terms = { rate: formats.number(debt.aprPct, 2), payment: money.tidy(debt.minPaymentMinor) };
  const standing =
    debt.balanceMinor > 0
      ? { detail: t('spending.debts.terms', terms) }
      : { detail: t('spending.debts.cleared'), detailTone: 'success' };
  return (
    <MoneyRow
      title={debt.name}
      {...standing}
      amount={money.exact(debt.balanceMinor)}
      aside={clearedIn ? t('spending.debts.clearedIn', { month: clearedIn }) : isStuck && t('spending.debts.never')}
      onPress={onPress}
    >
      {isStuck && (
        <AppText variant="small" tone="warning">
          {t('spending.debts.stuck', { interest: money.exact(monthlyInterest(debt)) })}
        </AppText>
      )}
    </MoneyRow>
  );
}
