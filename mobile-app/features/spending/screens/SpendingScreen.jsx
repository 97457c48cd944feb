import Inbox from 'lucide-react-native/icons/inbox';
import SquarePen from 'lucide-react-native/icons/square-pen';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';

import {
  Ghosts,
  IconButton,
  LazyPart,
  ListRow,
  Loaded,
  Notice,
  Page,
  PageScroll,
  Rise,
  RowGroup,
} from '../../../components/index.js';
import { useScreens, useToday, useVaultQuery } from '../../../hooks/index.js';
import { AdSpot } from '../../premium/index.js';
import { FirstSteps } from '../components/home/FirstSteps.jsx';
import { HomeBills, HomeBudgets, HomeTransactions } from '../components/home/HomeSections.jsx';
import { MoneyTools } from '../components/home/MoneyTools.jsx';
import { SafeToSpendCard } from '../components/home/SafeToSpendCard.jsx';
import { loadOverview } from '../services/index.js';

export function SpendingScreen() {
  const { t } = useTranslation();
  const screens = useScreens();
  const today = useToday();
  const query = useVaultQuery(['spending', 'overview', today], (vault) => loadOverview(vault, today));
  const hasAccount = query.data?.catalogue.accounts.length > 0;

  const actions = hasAccount && (
    <>
      <IconButton
        icon={Search}
        label={t('spending.transactions.search')}
        onPress={() => screens.open('Transactions', { isSearching: true })}
      />
      <IconButton icon={SquarePen} label={t('spending.editor.new')} onPress={() => screens.open('TransactionEditor')} />
    </>
  );
  return (
    <Page title={t('common.tabs.spending')} actions={actions}>
      <Loaded query={query} ghost={<Ghosts count={3} cardHeight={180} />}>
        {(overview) => <PageScroll>{hasAccount ? <Overview {...overview} /> : <FirstSteps />}</PageScroll>}
      </Loaded>
    </Page>
  );
}

function Overview({ catalogue, safe, spentTodayMinor, budgets, dues, nextDue, recent, reviewCount }) {
  const { t } = useTranslation();
  const screens = useScreens();
  return (
    <>
      <Rise>
        <SafeToSpendCard safe={safe} spentTodayMinor={spentTodayMinor} currency={catalogue.currency} />
      </Rise>
      {catalogue.accountsIn(catalogue.currency).length === 0 && (
        <Notice
          message={t('spending.home.noHomeAccount', { currency: catalogue.currency })}
          actions={[{ label: t('spending.accounts.new'), onPress: () => screens.open('AccountEditor') }]}
        />
      )}
      {reviewCount > 0 && (
        <RowGroup>
          <ListRow
            icon={Inbox}
            title={t('spending.review.waiting', { count: reviewCount })}
            detail={t('spending.review.origin')}
            onPress={() => screens.open('Review')}
          />
        </RowGroup>
      )}
      <Rise order={1}>
        <MoneyTools />
      </Rise>
      <HomeBudgets lines={budgets} catalogue={catalogue} />
      <LazyPart>
        <HomeBills dues={dues} next={nextDue} catalogue={catalogue} />
        <HomeTransactions transactions={recent} catalogue={catalogue} />
        <AdSpot list="spending" />
      </LazyPart>
    </>
  );
}
