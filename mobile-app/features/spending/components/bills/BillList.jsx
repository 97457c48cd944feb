import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../../../components/index.js';
import { useRepeatWords } from '../../../../components/repeats/index.js';
import { useFormats, useScreens, useToday } from '../../../../hooks/index.js';
import { groupBy, sortBy, sortByName } from '../../../../utils/collections.js';
import { useCategoryLook } from '../../hooks/useCategoryLook.js';
import { useMoneyIn } from '../../hooks/useMoney.js';
import { sideOf } from '../../model/index.js';
import { MoneyRow } from '../MoneyRow.jsx';

/** Every bill and repeating income, with how it repeats and when it is next due. */
export function BillList({ schedule, catalogue }) {
  const { t } = useTranslation();
  const screens = useScreens();
  const today = useToday();
  const formats = useFormats();
  const moneyIn = useMoneyIn();
  const repeatWords = useRepeatWords();
  const lookOf = useCategoryLook(catalogue);

  function renderBill(bill) {
    const nextDue = schedule.nextDue(bill);
    return (
      <MoneyRow
        key={bill.id}
        {...lookOf(bill.categoryId)}
        title={bill.name}
        detail={bill.rrule ? repeatWords(bill.rrule, bill.firstDue) : t('spending.bills.once')}
        amount={moneyIn(bill.currency).exact(bill.amountMinor)}
        aside={nextDue ? formats.relativeDay(nextDue, today) : t('spending.bills.finished')}
        onPress={() => screens.open('BillEditor', { id: bill.id })}
      />
    );
  }

  const bills = sortBy(sortByName(schedule.bills), ({ isIncome }) => Number(isIncome));
  return [...groupBy(bills, sideOf)].map(([side, own]) => (
    <RowGroup key={side} title={t(`spending.bills.${side}.group`)}>
      {own.map(renderBill)}
    </RowGroup>
  ));
}
