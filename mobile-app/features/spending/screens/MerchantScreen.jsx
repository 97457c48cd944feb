import Hourglass from 'lucide-react-native/icons/hourglass';
import MoveRight from 'lucide-react-native/icons/move-right';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Ghosts, ListRow, Loaded, Page, PageScroll, Panel, Rise, RowGroup } from '../../../components/index.js';
import { useFormats, useLook, useScreens, useToday, useVaultQuery } from '../../../hooks/index.js';
import { Figure, FigureTiles } from '../components/Figure.jsx';
import { MonthBars } from '../components/MonthBars.jsx';
import { useMoney } from '../hooks/useMoney.js';
import { loadMerchantInsights } from '../services/index.js';

const STEADY_WITHIN = 0.05;

/** Params: the `merchant`'s name, and the `lastMonth` of the twelve to look at. */
export function MerchantScreen({ route: { params } }) {
  const { t } = useTranslation();
  const today = useToday();
  const formats = useFormats();
  const query = useVaultQuery(['spending', 'merchant', params, today], (vault) =>
    loadMerchantInsights(vault, params, today),
  );
  const lastMonth = query.data?.byMonth.at(-1).month;
  return (
    <Page
      title={params.merchant}
      subtitle={lastMonth && t('spending.merchant.span', { month: formats.month(lastMonth) })}
    >
      <Loaded query={query} ghost={<Ghosts count={2} cardHeight={240} />}>
        {(insights) => <Insights {...insights} merchant={params.merchant} />}
      </Loaded>
    </Page>
  );
}

function Insights({ merchant, totalMinor, visits, averageMinor, trend, byMonth, catalogue: { currency } }) {
  const { t } = useTranslation();
  const screens = useScreens();
  const formats = useFormats();
  const money = useMoney(currency);
  return (
    <PageScroll>
      <Rise>
        <Panel style={styles.chart}>
          <Figure variant="display" label={t('spending.merchant.total')} value={money.exact(totalMinor)} />
          <MonthBars months={byMonth} currency={currency} filter={{ merchant }} />
        </Panel>
      </Rise>
      <FigureTiles
        figures={[
          { label: t('spending.merchant.visits'), value: formats.number(visits) },
          { label: t('spending.merchant.average'), value: money.exact(averageMinor) },
        ]}
      />
      <RowGroup>
        <TrendRow trend={trend} />
        <ListRow
          icon={ReceiptText}
          title={t('spending.transactions.see')}
          onPress={() => screens.open('Transactions', { filter: { merchant } })}
        />
      </RowGroup>
    </PageScroll>
  );
}

function TrendRow({ trend }) {
  const { t } = useTranslation();
  const { colors } = useLook();
  const percent = useFormats().percent(Math.abs(trend));
  if (trend === null)
    return (
      <ListRow icon={Hourglass} title={t('spending.merchant.noTrend')} detail={t('spending.merchant.noTrendDetail')} />
    );

  const rising = { icon: TrendingUp, color: colors.warning, title: t('spending.merchant.up', { percent }) };
  const falling = { icon: TrendingDown, color: colors.success, title: t('spending.merchant.down', { percent }) };
  const moving = trend > 0 ? rising : falling;
  const look = Math.abs(trend) < STEADY_WITHIN ? { icon: MoveRight, title: t('spending.merchant.steady') } : moving;
  return <ListRow {...look} detail={t('spending.merchant.trendDetail')} />;
}

const styles = StyleSheet.create({ chart: { gap: 16 } });
