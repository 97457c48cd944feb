import { keepPreviousData } from '@tanstack/react-query';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Plus from 'lucide-react-native/icons/plus';
import Shapes from 'lucide-react-native/icons/shapes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Glyph,
  IconButton,
  ListRow,
  Loaded,
  MonthPager,
  Notice,
  Page,
  PageScroll,
  RowGroup,
  Sheet,
} from '../../../components/index.js';
import { useScreens, useToday, useVaultQuery } from '../../../hooks/index.js';
import { monthOf } from '../../../utils/dates/index.js';
import { BudgetDetails } from '../components/budgets/BudgetDetails.jsx';
import { BudgetRing } from '../components/budgets/BudgetRing.jsx';
import { BudgetRow } from '../components/budgets/BudgetRow.jsx';
import { Section } from '../components/Section.jsx';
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
      <PageScroll>
        <MonthPager month={month} onChange={setMonth} />
        <Loaded query={query}>
          {(data) => <MonthOfBudgets {...data} month={month} firstOpen={params.categoryId} />}
        </Loaded>
      </PageScroll>
    </Page>
  );
}

function MonthOfBudgets({ catalogue, budgeted, unbudgeted, months, month, firstOpen }) {
  const { t } = useTranslation();
  const money = useMoney(catalogue.currency);
  const lookOf = useCategoryLook(catalogue);
  const [openId, setOpenId] = useState(firstOpen);
  const openLine = [...budgeted, ...unbudgeted].find(({ categoryId }) => categoryId === openId);
  const close = () => setOpenId(null);

  return (
    <>
      {budgeted.length > 0 ? (
        <>
          <BudgetRing lines={budgeted} catalogue={catalogue} month={month} />
          <RowGroup>
            {budgeted.map((line) => (
              <BudgetRow
                key={line.categoryId}
                line={line}
                catalogue={catalogue}
                onPress={() => setOpenId(line.categoryId)}
              />
            ))}
          </RowGroup>
        </>
      ) : (
        <Notice icon={ChartPie} title={t('spending.budgets.none')} message={t('spending.budgets.howTo')} />
      )}
      {unbudgeted.length > 0 && (
        <Section title={t('spending.budgets.unbudgeted')}>
          {unbudgeted.map(({ categoryId, spentMinor }) => (
            <ListRow
              key={categoryId}
              icon={lookOf(categoryId).icon}
              color={lookOf(categoryId).color}
              title={lookOf(categoryId).name}
              detail={spentMinor > 0 && t('spending.transactions.spent', { amount: money.exact(spentMinor) })}
              trailing={<Glyph icon={Plus} tone="accent" />}
              onPress={() => setOpenId(categoryId)}
            />
          ))}
        </Section>
      )}
      <Sheet open={Boolean(openLine)} title={lookOf(openId).name} onClose={close}>
        {openLine && (
          <BudgetDetails line={openLine} month={month} months={months} currency={money.currency} onDone={close} />
        )}
      </Sheet>
    </>
  );
}
