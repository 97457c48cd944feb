import { keepPreviousData } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import ReceiptText from 'lucide-react-native/icons/receipt-text';

import Share from 'lucide-react-native/icons/share';
import { useDeferredValue, useState } from 'react';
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
import { useDevice, useFormats, useJob, useScreens, useToday, useVault, useVaultQuery } from '../../../hooks/index.js';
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

  const setFilter = (next) => setView({ filter: next, pages: 1 });
  const showEarlier = () => query.data.hasMore && !query.isFetching && setView({ ...view, pages: pages + 1 });
  const canExport = query.data?.transactions.length > 0;

  return (
    <Page
      title={t('spending.transactions.title')}
      actions={
        <>
          <IconButton
            icon={Download}
            label={t('spending.statement.title')}
            onPress={() => screens.open('StatementImport', { accountId: filter.accountId })}
          />
          <IconButton icon={Share} label={t('spending.csv.export')} disabled={!canExport} onPress={csv.start} />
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
            transactions={transactions}
            catalogue={catalogue}
            onEndReached={showEarlier}
            ListHeaderComponent={
              canExport && !hasMore ? <Tally transactions={transactions} currency={catalogue.currency} /> : null
            }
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
          />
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
  const figures = [
    ...sums.filter(({ minor }) => minor !== 0).map(({ minor, ...sum }) => ({ ...sum, value: money.exact(minor) })),
    { label: t('spending.transactions.title'), value: formats.number(transactions.length) },
  ];
  return <FigureTiles figures={figures.slice(0, 2)} />;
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
    />
  );
}

const styles = StyleSheet.create({ controls: { paddingHorizontal: 16, paddingTop: 4 } });
