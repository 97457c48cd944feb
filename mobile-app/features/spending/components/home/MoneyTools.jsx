import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Landmark from 'lucide-react-native/icons/landmark';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Target from 'lucide-react-native/icons/target';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Panel } from '../../../../components/index.js';
import { useLook, useScreens } from '../../../../hooks/index.js';
import { TileGrid } from '../TileGrid.jsx';

const TOOLS = [
  { screen: 'Budgets', labelKey: 'spending.budgets.title', icon: ChartPie, hue: 'violet' },
  { screen: 'Bills', labelKey: 'spending.bills.title', icon: CalendarClock, hue: 'orange' },
  { screen: 'Goals', labelKey: 'spending.goals.title', icon: Target, hue: 'teal' },
  { screen: 'Debts', labelKey: 'spending.debts.short', icon: TrendingDown, hue: 'rose' },
  { screen: 'Accounts', labelKey: 'spending.accounts.title', icon: Landmark, hue: 'blue' },
  { screen: 'Forecast', labelKey: 'spending.forecast.title', icon: ChartLine, hue: 'green' },
  { screen: 'Reports', labelKey: 'spending.reports.title', icon: ChartColumn, hue: 'amber' },
  { screen: 'Transactions', labelKey: 'spending.transactions.short', icon: ReceiptText, hue: 'slate' },
];

export function MoneyTools() {
  const { t } = useTranslation();
  const screens = useScreens();
  const { hues } = useLook().colors;
  const tiles = TOOLS.map(({ screen, labelKey, icon, hue }) => ({
    key: screen,
    label: t(labelKey),
    icon,
    color: hues[hue],
    onPress: () => screens.open(screen),
  }));
  return (
    <Panel style={styles.panel}>
      <TileGrid label={t('spending.home.tools')} tiles={tiles} columns={4} />
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { padding: 8 } });
