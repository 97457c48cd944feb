import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Heading, Row } from '../../../../components/index.js';
import { useFormats, useToday } from '../../../../hooks/index.js';
import { groupBy } from '../../../../utils/collections.js';
import { useMoney } from '../../hooks/useMoney.js';
import { spendingIn } from '../../model/index.js';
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
        renderRow: (transaction) => <TransactionRow transaction={transaction} catalogue={catalogue} />,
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

const styles = StyleSheet.create({ heading: { paddingHorizontal: 8 } });
