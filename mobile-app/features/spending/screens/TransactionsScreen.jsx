import { keepPreviousData } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import SquarePen from 'lucide-react-native/icons/square-pen';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Share from 'lucide-react-native/icons/share';
import { useDeferredValue, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  ActionButton,
  BlankSlate,
  Column,
  IconButton,
  JobSheet,
  Loaded,
  NoMatches,
  Page,
  SearchField,
} from '../../../components/index.js';
import {
  useDevice,
  useDialogs,
  useFormats,
  useJob,
  useScreens,
  useToday,
  useVault,
  useVaultQuery,
} from '../../../hooks/index.js';
import { warmSearch } from '../../../services/search/index.js';
import { useConfirmIdentity } from '../../lock/index.js';
import { FigureTiles } from '../components/Figure.jsx';
import { FilterChips } from '../components/transactions/FilterChips.jsx';
import { TransactionList } from '../components/transactions/TransactionList.jsx';
import { useMoney } from '../hooks/useMoney.js';
import { countedBy, incomeIn, spendingIn } from '../model/index.js';
import { exportTransactions, loadTransactions } from '../services/index.js';

/** Params: the `filter` to start with, and `isSearching` to start in the search field. */
export function TransactionsScreen({ route: { params = {} } }) {
  const { t } = useTranslation();
  const vault = useVault();
  const screens = useScreens();
  const { menu } = useDialogs();
  const list = useRef(null);
  const [view, setView] = useState({ filter: params.filter ?? {}, pages: 1 });
  const { filter, pages } = useDeferredValue(view);
  const query = useVaultQuery(
    ['spending', 'transactions', filter, pages],
    (store) => loadTransactions(store, filter, pages),
    {
      placeholderData: keepPreviousData,
      structuralSharing: false,
    },
  );
  const csv = useCsvExport(filter);

  function setFilter(next) {
    list.current?.scrollToOffset({ offset: 0, animated: false });
    setView({ filter: next, pages: 1 });
  }
  const showEarlier = () => query.data.hasMore && !query.isFetching && setView({ ...view, pages: pages + 1 });
  const canExport = query.data?.transactions.length > 0;

  const title = t('spending.transactions.short');
  const actions = [
    {
      label: t('spending.statement.title'),
      icon: Download,
      onPress: () => screens.open('StatementImport', { accountId: filter.accountId }),
    },
    canExport && { label: t('spending.csv.export'), detail: t('spending.csv.detail'), icon: Share, onPress: csv.start },
  ];
  const add = () => screens.open('TransactionEditor', { draft: { accountId: filter.accountId } });

  return (
    <Page
      title={title}
      actions={
        <>
          <IconButton icon={Ellipsis} label={t('common.more')} onPress={() => menu({ title, actions })} />
          <IconButton icon={SquarePen} label={t('spending.editor.new')} onPress={add} />
        </>
      }
    >
      <Column gap="xs" style={styles.controls}>
        <SearchField
          label={t('spending.transactions.search')}
          autoFocus={params.isSearching}
          value={view.filter.query ?? ''}
          onFocus={() => warmSearch(vault, 'transaction')}
          onChange={(text) => setFilter({ ...view.filter, query: text })}
        />
        {query.data && <FilterChips filter={view.filter} onChange={setFilter} catalogue={query.data.catalogue} />}
      </Column>
      <Loaded query={query}>
        {({ transactions, catalogue, hasMore }) => (
          <TransactionList
            ref={list}
            transactions={transactions}
            catalogue={catalogue}
            onEndReached={showEarlier}
            ListFooterComponent={
              hasMore ? (
                <ActionButton variant="plain" label={t('spending.transactions.earlier')} onPress={showEarlier} />
              ) : null
            }
            ListEmptyComponent={
              Object.values(filter).some(Boolean) ? (
                <NoMatches filtered onClear={() => setFilter({})} />
              ) : (
                <NoTransactions />
              )
            }
          >
            {canExport && !hasMore && <Tally transactions={transactions} currency={catalogue.currency} />}
          </TransactionList>
        )}
      </Loaded>
      <JobSheet job={csv.job} title={t('spending.csv.export')} />
    </Page>
  );
}

function useCsvExport(filter) {
  const { t } = useTranslation();
  const vault = useVault();
  const { files } = useDevice();
  const confirmIdentity = useConfirmIdentity();
  const job = useJob();
  async function start() {
    if (await confirmIdentity())
      await job.run((progress) => exportTransactions(vault, filter, { files, t, ...progress }));
  }
  return { job, start };
}

function Tally({ transactions, currency }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const money = useMoney(currency);
  const counted = countedBy(useToday(), transactions);
  const sums = [
    { label: t('spending.reports.spent'), minor: spendingIn(currency, counted) },
    { label: t('spending.transactions.received'), minor: incomeIn(currency, counted), tone: 'success' },
  ];
  const { minor, ...sum } = sums.find((each) => each.minor !== 0) ?? sums[0];
  const count = { label: t('spending.transactions.title'), value: formats.number(transactions.length) };
  return <FigureTiles figures={[{ ...sum, value: money.exact(minor) }, count]} />;
}

function NoTransactions() {
  const { t } = useTranslation();
  const screens = useScreens();
  return (
    <BlankSlate
      icon={ReceiptText}
      title={t('spending.transactions.none')}
      message={t('spending.transactions.why')}
      action={{ label: t('spending.transactions.first'), onPress: () => screens.open('TransactionEditor') }}
    >
      <ActionButton
        variant="plain"
        label={t('spending.statement.title')}
        onPress={() => screens.open('StatementImport')}
      />
    </BlankSlate>
  );
}

const styles = StyleSheet.create({ controls: { paddingHorizontal: 16, paddingTop: 4 } });
