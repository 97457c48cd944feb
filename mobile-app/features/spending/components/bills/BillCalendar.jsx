import Banknote from 'lucide-react-native/icons/banknote';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MonthGrid, MonthPager, Panel } from '../../../../components/index.js';
import { useFormats, useLook, useToday } from '../../../../hooks/index.js';
import { groupBy, sortBy } from '../../../../utils/collections.js';
import { addDays, firstDayOf, lastDayOf, monthOf } from '../../../../utils/dates/index.js';
import { useCategoryLook } from '../../hooks/useCategoryLook.js';
import { useMoney } from '../../hooks/useMoney.js';
import { isUnpaid, totalDue } from '../../model/index.js';
import { FigureTiles } from '../Figure.jsx';
import { BillDay } from './BillDay.jsx';
import { SectionedList } from '../SectionedList.jsx';
import { NothingDue } from './NothingDue.jsx';
import { useDueRows } from './useDueRows.jsx';

/** A month of due dates, those still to pay first, under any `children`. Picking a day narrows the list to it. */
export function BillCalendar({ schedule, catalogue, firstDay, children }) {
  const { t } = useTranslation();
  const today = useToday();
  const formats = useFormats();
  const { renderDue, sheet } = useDueRows(catalogue);
  const money = useMoney(catalogue.currency);
  const [{ month, day }, setShown] = useState({ month: monthOf(firstDay ?? today), day: firstDay });

  const carriedOver = month === monthOf(today) ? schedule.unpaidThrough(addDays(firstDayOf(month), -1)) : [];
  const dues = sortBy([...carriedOver, ...schedule.between(firstDayOf(month), lastDayOf(month))], (due) =>
    Number(!isUnpaid(due)),
  );
  const outgoing = dues.filter(({ bill }) => !bill.isIncome && bill.currency === money.currency);
  const totalIn = (wanted) => money.exact(totalDue(outgoing.filter(({ state }) => state === wanted)));
  const marks = useMarks(dues, catalogue);

  const listed = dues.filter((due) => !day || due.day === day);
  const showMonthOf = (later) => setShown({ month: monthOf(later) });
  const renderNothing = () => (
    <NothingDue next={!day && schedule.firstAfter(lastDayOf(month))} day={day} onShow={showMonthOf} />
  );
  const section = {
    title: day ? formats.day(day, 'long') : t('spending.bills.dueInMonth', { month: formats.month(month, 'long') }),
    action: day && { label: t('spending.bills.wholeMonth'), onPress: () => setShown({ month }) },
    ...(listed.length > 0
      ? { rows: listed, renderRow: renderDue }
      : { rows: [{ key: 'none' }], renderRow: renderNothing }),
  };

  return (
    <SectionedList sections={[section]}>
      {children}
      <FigureTiles
        figures={[
          { label: t('spending.bills.toPay'), value: totalIn('unpaid') },
          { label: t('spending.bills.outgoing.done'), value: totalIn('paid') },
        ]}
      />
      <Panel style={styles.calendar}>
        <MonthPager month={month} onChange={(next) => setShown({ month: next })}>
          <MonthGrid
            month={month}
            value={day}
            marks={marks}
            Cell={BillDay}
            onChange={(next) => setShown({ month, day: next === day ? undefined : next })}
          />
        </MonthPager>
      </Panel>
      {sheet}
    </SectionedList>
  );
}

/** For each day, the look of its first unpaid due date, or a tick. */
function useMarks(dues, catalogue) {
  const today = useToday();
  const { colors } = useLook();
  const lookOf = useCategoryLook(catalogue);
  function lookFor(due) {
    if (!isUnpaid(due)) return { icon: Check, color: colors.faint, isSettled: true };
    if (due.day < today) return { icon: CircleAlert, color: colors.danger };
    return catalogue.category(due.bill.categoryId)
      ? lookOf(due.bill.categoryId)
      : { icon: Banknote, color: colors.accent };
  }
  const markOf = (own) => ({ ...lookFor(own[0]), label: own.map(({ bill }) => bill.name).join(', ') });
  return Object.fromEntries([...groupBy(dues, ({ day }) => day)].map(([day, own]) => [day, markOf(own)]));
}

const styles = StyleSheet.create({ calendar: { padding: 10 } });
