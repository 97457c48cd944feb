import ChartPie from 'lucide-react-native/icons/chart-pie';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../../components/index.js';
import { useScreens } from '../../../../hooks/index.js';
import { NothingDue } from '../bills/NothingDue.jsx';
import { useDueRows } from '../bills/useDueRows.jsx';
import { BudgetRow } from '../budgets/BudgetRow.jsx';
import { Section } from '../Section.jsx';
import { TransactionRow } from '../transactions/TransactionRow.jsx';

const SHOWN = 3;

export function HomeBudgets({ lines, catalogue }) {
  const { t } = useTranslation();
  const screens = useScreens();
  const openAll = () => screens.open('Budgets');
  return (
    <Section
      title={t('spending.budgets.title')}
      action={lines.length > 0 && seeAll(t, 'spending.home.allBudgets', openAll)}
    >
      {lines.slice(0, SHOWN).map((line) => (
        <BudgetRow
          key={line.categoryId}
          line={line}
          catalogue={catalogue}
          onPress={() => screens.open('Budgets', { categoryId: line.categoryId })}
        />
      ))}
      {lines.length === 0 && (
        <ListRow
          icon={ChartPie}
          title={t('spending.budgets.first')}
          detail={t('spending.budgets.why')}
          onPress={openAll}
        />
      )}
    </Section>
  );
}

export function HomeBills({ dues, next, catalogue }) {
  const { t } = useTranslation();
  const screens = useScreens();
  const { renderDue, sheet } = useDueRows(catalogue);
  const openBills = (day) => screens.open('Bills', { day });
  return (
    <>
      <Section
        title={t('spending.home.upcomingBills')}
        action={dues.length > 0 && seeAll(t, 'spending.home.allBills', openBills)}
      >
        {dues.slice(0, SHOWN).map(renderDue)}
        {dues.length === 0 && <NothingDue next={next} onShow={openBills} />}
      </Section>
      {sheet}
    </>
  );
}

export function HomeTransactions({ transactions, catalogue }) {
  const { t } = useTranslation();
  const screens = useScreens();
  const hasAny = transactions.length > 0;
  return (
    <Section
      title={t('spending.home.recent')}
      action={hasAny && seeAll(t, 'spending.home.allTransactions', () => screens.open('Transactions'))}
    >
      {transactions.map((transaction) => (
        <TransactionRow key={transaction.id} transaction={transaction} catalogue={catalogue} withDay />
      ))}
      {!hasAny && (
        <ListRow
          icon={ReceiptText}
          title={t('spending.transactions.first')}
          detail={t('spending.transactions.why')}
          onPress={() => screens.open('TransactionEditor')}
        />
      )}
    </Section>
  );
}

const seeAll = (t, spokenKey, onPress) => ({ label: t('spending.home.seeAll'), 'aria-label': t(spokenKey), onPress });
