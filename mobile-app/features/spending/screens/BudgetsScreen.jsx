import { keepPreviousData } from '@tanstack/react-query';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Plus from 'lucide-react-native/icons/plus';
import Shapes from 'lucide-react-native/icons/shapes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Glyph, IconButton, ListRow, Loaded, MonthPager, Notice, Page, Sheet } from '../../../components/index.js';
import { useScreens, useToday, useVaultQuery } from '../../../hooks/index.js';
import { monthOf } from '../../../utils/dates/index.js';
import { BudgetDetails } from '../components/budgets/BudgetDetails.jsx';
import { BudgetRing } from '../components/budgets/BudgetRing.jsx';
import { BudgetRow } from '../components/budgets/BudgetRow.jsx';
import { SectionedList } from '../components/SectionedList.jsx';
import { useCategoryLook } from '../hooks/useCategoryLook.js';
import { useMoney } from '../hooks/useMoney.js';
import { loadBudgets } from '../services/index.js';

/** Params: a `categoryId` whose budget opens at once. */
export function BudgetsScreen({ route: { params = {} } }) {
  const { t } = useTranslation();
  const screens = useScreens();
  const today = useToday();
  const [month, setMonth] = useState(monthOf(today));
  const query = useVaultQuery(['spending', 'budgets', month, today], (vault) => loadBudgets(vault, month, today), {
    placeholderData: keepPreviousData,
  });
  return (
    <Page
      title={t('spending.budgets.title')}
      actions={
        <IconButton icon={Shapes} label={t('spending.categories.manage')} onPress={() => screens.open('Categories')} />
      }
    >
      <Loaded query={query}>
        {(data) => <MonthOfBudgets {...data} month={month} onMonth={setMonth} firstOpen={params.categoryId} />}
      </Loaded>
    </Page>
  );
}

function MonthOfBudgets({ catalogue, budgeted, unbudgeted, months, month, onMonth, firstOpen }) {
  const { t } = useTranslation();
  const money = useMoney(catalogue.currency);
  const lookOf = useCategoryLook(catalogue);
  const [openId, setOpenId] = useState(firstOpen);
  const openLine = [...budgeted, ...unbudgeted].find(({ categoryId }) => categoryId === openId);
  const close = () => setOpenId(null);

  const renderBudget = (line) => (
    <BudgetRow line={line} month={month} catalogue={catalogue} onPress={() => setOpenId(line.categoryId)} />
  );
  const renderCategory = ({ categoryId, spentMinor }) => (
    <ListRow
      icon={lookOf(categoryId).icon}
      color={lookOf(categoryId).color}
      title={lookOf(categoryId).name}
      detail={spentMinor > 0 && t('spending.transactions.spent', { amount: money.exact(spentMinor) })}
      trailing={<Glyph icon={Plus} tone="accent" />}
      onPress={() => setOpenId(categoryId)}
    />
  );
  const sections = [
    { rows: budgeted, renderRow: renderBudget, note: month === monthOf(useToday()) && t('spending.budgets.paceNote') },
    { title: t('spending.budgets.unbudgeted'), rows: unbudgeted, renderRow: renderCategory },
  ];

  return (
    <SectionedList sections={sections}>
      <MonthPager month={month} onChange={onMonth} />
      {budgeted.length > 0 ? (
        <BudgetRing lines={budgeted} catalogue={catalogue} month={month} />
      ) : (
        <Notice icon={ChartPie} title={t('spending.budgets.none')} message={t('spending.budgets.howTo')} />
      )}
      <Sheet open={Boolean(openLine)} title={lookOf(openId).name} onClose={close}>
        {openLine && (
          <BudgetDetails line={openLine} month={month} months={months} currency={money.currency} onDone={close} />
        )}
      </Sheet>
    </SectionedList>
  );
}
