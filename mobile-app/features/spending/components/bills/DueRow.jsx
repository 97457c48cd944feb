import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CheckCircle, Row, SwipeRow } from '../../../../components/index.js';
import { useFormats, useToday } from '../../../../hooks/index.js';
import { daysBetween } from '../../../../utils/dates/index.js';
import { useMoney } from '../../hooks/useMoney.js';
import { isUnpaid, sideOf } from '../../model/index.js';
import { MoneyRow } from '../MoneyRow.jsx';

const SOON_DAYS = 7;

/** `actions` is from `useDueActions`. */
export function DueRow({ due, actions }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { bill, day, amountMinor, state } = due;
  const money = useMoney(bill.currency);
  const doneWord = t(`spending.bills.${sideOf(bill)}.done`);
  const toggle = () => actions.toggle(due);

  return (
    <SwipeRow leading={isUnpaid(due) ? { label: doneWord, icon: Check, tone: 'success', onSwipe: toggle } : undefined}>
      <Row gap="none" style={styles.row}>
        <CheckCircle
          label={`${doneWord}: ${bill.name}, ${formats.day(day, 'short')}`}
          value={state === 'paid'}
          onChange={toggle}
        />
        <MoneyRow
          title={bill.name}
          {...useStanding(due)}
          amount={bill.isIncome ? money.signed(amountMinor) : money.exact(amountMinor)}
          amountTone={bill.isIncome ? 'success' : 'text'}
          aside={formats.day(day, 'short')}
          onPress={() => actions.openMenu(due)}
          style={styles.words}
        />
      </Row>
    </SwipeRow>
  );
}

function useStanding({ bill, day, state }) {
  const { t } = useTranslation();
  const daysAway = daysBetween(useToday(), day);
  const side = sideOf(bill);
  if (state === 'paid') return { detail: t(`spending.bills.${side}.done`), detailTone: 'success' };
  if (state === 'skipped') return { detail: t('spending.bills.skipped') };
  if (daysAway < 0)
    return {
      detail: t(`spending.bills.${side}.late`, { count: -daysAway }),
      detailTone: bill.isIncome ? 'warning' : 'danger',
    };
  const isSoon = !bill.isIncome && daysAway < SOON_DAYS;
  return { detail: t(`spending.bills.${side}.dueIn`, { count: daysAway }), detailTone: isSoon ? 'warning' : 'faint' };
}

const styles = StyleSheet.create({ row: { paddingLeft: 8 }, words: { flex: 1, paddingLeft: 4 } });
