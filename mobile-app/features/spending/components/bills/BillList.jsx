import { useTranslation } from 'react-i18next';

import { useRepeatWords } from '../../../../components/repeats/index.js';
import { useFormats, useScreens, useToday } from '../../../../hooks/index.js';
import { sortByName } from '../../../../utils/collections.js';
import { useCategoryLook } from '../../hooks/useCategoryLook.js';
import { useMoney } from '../../hooks/useMoney.js';
import { sideOf, yearlyCost } from '../../model/index.js';
import { FigureTiles } from '../Figure.jsx';
import { MoneyRow } from '../MoneyRow.jsx';
import { SectionedList } from '../SectionedList.jsx';

/** Every bill and repeating income, under any `children` and what the bills come to. */
export function BillList({ schedule, catalogue, children }) {
  const { t } = useTranslation();
  const money = useMoney(catalogue.currency);
  const bills = sortByName(schedule.bills);
  const yearlyMinor = yearlyCost(bills, money.currency, useToday());
  const sections = ['outgoing', 'incoming'].map((side) => ({
    title: t(`spending.bills.${side}.group`),
    rows: bills.filter((bill) => sideOf(bill) === side),
    renderRow: (bill) => <BillRow bill={bill} nextDue={schedule.nextDue(bill)} catalogue={catalogue} />,
  }));
  return (
    <SectionedList sections={sections}>
      {children}
      <FigureTiles
        figures={[
          { label: t('spending.bills.perMonth'), value: money.rounded(yearlyMinor / 12) },
          { label: t('spending.bills.perYear'), value: money.rounded(yearlyMinor) },
        ]}
      />
    </SectionedList>
  );
}

function BillRow({ bill, nextDue, catalogue }) {
  const { t } = useTranslation();
  const screens = useScreens();
  const today = useToday();
  const formats = useFormats();
  const repeatWords = useRepeatWords();
  return (
    <MoneyRow
      {...useCategoryLook(catalogue)(bill.categoryId)}
      title={bill.name}
      detail={bill.rrule ? repeatWords(bill.rrule, bill.firstDue) : t('spending.bills.once')}
      amount={useMoney(bill.currency).exact(bill.amountMinor)}
      aside={nextDue ? formats.relativeDay(nextDue, today) : t('spending.bills.finished')}
      onPress={() => screens.open('BillEditor', { id: bill.id })}
    />
  );
}
