import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListRow, MonthGrid, MonthPager, Panel } from '../../../../components/index.js';
import { useFormats, useLook, useScreens, useToday } from '../../../../hooks/index.js';
import { groupBy } from '../../../../utils/collections.js';
import { addDays, firstDayOf, lastDayOf, monthOf } from '../../../../utils/dates/index.js';
import { useMoney } from '../../hooks/useMoney.js';
import { isUnpaid, totalDue } from '../../model/index.js';
import { FigureTiles } from '../Figure.jsx';
import { DueSection } from './DueSection.jsx';

/** A month of due dates. Picking a day narrows the list to it. */
export function BillCalendar({ schedule, currency, firstDay }) {
  const { t } = useTranslation();
  const today = useToday();
  const formats = useFormats();
  const screens = useScreens();
  const money = useMoney(currency);
  const [{ month, day }, setShown] = useState({ month: monthOf(firstDay ?? today), day: firstDay });

  const dues = schedule.between(firstDayOf(month), lastDayOf(month));
  const carriedOver = month === monthOf(today) ? schedule.unpaidThrough(addDays(firstDayOf(month), -1)) : [];
  const outgoing = [...carriedOver, ...dues].filter(({ bill }) => !bill.isIncome && bill.currency === currency);
  const marks = useMarks(dues);

  return (
    <>
      <FigureTiles
        figures={[
          { label: t('spending.bills.toPay'), value: money.exact(totalDue(outgoing.filter(isUnpaid))) },
          {
            label: t('spending.bills.outgoing.done'),
            value: money.exact(totalDue(outgoing.filter(({ state }) => state === 'paid'))),
          },
        ]}
      />
      <Panel style={styles.calendar}>
        <MonthPager month={month} onChange={(next) => setShown({ month: next })}>
          <MonthGrid
            month={month}
            value={day}
            marks={marks}
            onChange={(next) => setShown({ month, day: next === day ? undefined : next })}
          />
        </MonthPager>
      </Panel>
      <DueSection
        title={day ? formats.day(day, 'long') : t('spending.bills.dueInMonth', { month: formats.month(month, 'long') })}
        action={day && { label: t('spending.bills.wholeMonth'), onPress: () => setShown({ month }) }}
        dues={day ? dues.filter((due) => due.day === day) : [...carriedOver, ...dues]}
        blank={
          <ListRow
            icon={Plus}
            title={t('spending.bills.first')}
            detail={t('spending.bills.nothingDue')}
            onPress={() => screens.open('BillEditor', { day })}
          />
        }
      />
    </>
  );
}

function useMarks(dues) {
  const today = useToday();
  const { colors } = useLook();
  function colorOf(due) {
    if (!isUnpaid(due)) return colors.outline;
    if (due.bill.isIncome) return colors.success;
    return due.day < today ? colors.danger : colors.brand;
  }
  const byDay = [...groupBy(dues, ({ day }) => day)];
  return Object.fromEntries(
    byDay.map(([day, own]) => [day, { colors: own.map(colorOf), label: own.map(({ bill }) => bill.name).join(', ') }]),
  );
}

const styles = StyleSheet.create({ calendar: { paddingHorizontal: 10, paddingTop: 10, paddingBottom: 6 } });
