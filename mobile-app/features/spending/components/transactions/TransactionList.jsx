import Trash from 'lucide-react-native/icons/trash';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Heading, Row, SwipeRow } from '../../../../components/index.js';
import { useAction, useFormats, useToday, useVault } from '../../../../hooks/index.js';
import { groupBy } from '../../../../utils/collections.js';
import { useMoney } from '../../hooks/useMoney.js';
import { spendingIn } from '../../model/index.js';
import { deleteTransaction } from '../../services/index.js';
import { SectionedList } from '../SectionedList.jsx';
import { TransactionRow } from './TransactionRow.jsx';

/** Transactions by day. Other props go to the list. */
export function TransactionList({ transactions, catalogue, ...props }) {
  const sections = useMemo(
    () =>
      [...groupBy(transactions, ({ date }) => date)].map(([day, rows]) => ({
        key: day,
        heading: <DayHeading day={day} transactions={rows} currency={catalogue.currency} />,
        rows,
        renderRow: (transaction) => <DeletableRow transaction={transaction} catalogue={catalogue} />,
      })),
    [transactions, catalogue],
  );
  return <SectionedList sections={sections} {...props} />;
}

function DayHeading({ day, transactions, currency }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  const money = useMoney(currency);
  const spentMinor = spendingIn(currency, transactions);
  return (
    <Row wrap spread gap="xs" style={styles.heading}>
      <Heading variant="label" tone="secondary">
        {formats.relativeDay(day, today)}
      </Heading>
      <AppText variant="small" tone="faint" tabular>
        {day > today && t('spending.transactions.notCountedYet')}
        {day <= today && spentMinor > 0 && t('spending.transactions.spent', { amount: money.exact(spentMinor) })}
      </AppText>
    </Row>
  );
}

function DeletableRow({ transaction, catalogue }) {
  const { t } = useTranslation();
  const vault = useVault();
  const act = useAction();
  const remove = () => act(() => deleteTransaction(vault, transaction.id), t('spending.transactions.deleted'));
  return (
    <SwipeRow trailing={{ label: t('common.delete'), icon: Trash, tone: 'danger', onSwipe: remove }}>
      <TransactionRow transaction={transaction} catalogue={catalogue} />
    </SwipeRow>
  );
}

const styles = StyleSheet.create({ heading: { paddingHorizontal: 8 } });
