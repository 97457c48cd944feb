import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Wallet from 'lucide-react-native/icons/wallet';

import { BankWatcher } from './components/detection/BankWatcher.jsx';
import { SpendingSettings } from './components/SpendingSettings.jsx';
import { AccountEditorScreen } from './screens/AccountEditorScreen.jsx';
import { AccountsScreen } from './screens/AccountsScreen.jsx';
import { BillEditorScreen } from './screens/BillEditorScreen.jsx';
import { BillsScreen } from './screens/BillsScreen.jsx';
import { BudgetsScreen } from './screens/BudgetsScreen.jsx';
import { CategoriesScreen } from './screens/CategoriesScreen.jsx';
import { CategoryEditorScreen } from './screens/CategoryEditorScreen.jsx';
import { DebtEditorScreen } from './screens/DebtEditorScreen.jsx';
import { DebtsScreen } from './screens/DebtsScreen.jsx';
import { DetectionScreen } from './screens/DetectionScreen.jsx';
import { ForecastScreen } from './screens/ForecastScreen.jsx';
import { GoalEditorScreen } from './screens/GoalEditorScreen.jsx';
import { GoalScreen } from './screens/GoalScreen.jsx';
import { GoalsScreen } from './screens/GoalsScreen.jsx';
import { MerchantScreen } from './screens/MerchantScreen.jsx';
import { ReportsScreen } from './screens/ReportsScreen.jsx';
import { ReviewScreen } from './screens/ReviewScreen.jsx';
import { SourceAppsScreen } from './screens/SourceAppsScreen.jsx';
import { SpendingScreen } from './screens/SpendingScreen.jsx';
import { StatementImportScreen } from './screens/StatementImportScreen.jsx';
import { TransactionEditorScreen } from './screens/TransactionEditorScreen.jsx';
import { TransactionsScreen } from './screens/TransactionsScreen.jsx';
import { billReminders, findPlans, findTransactions } from './services/index.js';

export default {
  tab: {
    order: 40,
    name: 'Spending',
    icon: Wallet,
    labelKey: 'common.tabs.spending',
    getScreen: () => SpendingScreen,
    create: { labelKey: 'spending.editor.new', screen: 'TransactionEditor' },
  },
  screens: {
    Accounts: () => AccountsScreen,
    AccountEditor: () => AccountEditorScreen,
    Transactions: () => TransactionsScreen,
    TransactionEditor: () => TransactionEditorScreen,
    StatementImport: () => StatementImportScreen,
    Categories: () => CategoriesScreen,
    CategoryEditor: () => CategoryEditorScreen,
    Budgets: () => BudgetsScreen,
    Bills: () => BillsScreen,
    BillEditor: () => BillEditorScreen,
    Goals: () => GoalsScreen,
    Goal: () => GoalScreen,
    GoalEditor: () => GoalEditorScreen,
    Debts: () => DebtsScreen,
    DebtEditor: () => DebtEditorScreen,
    Forecast: () => ForecastScreen,
    Reports: () => ReportsScreen,
    Merchant: () => MerchantScreen,
    Review: () => ReviewScreen,
    Detection: () => DetectionScreen,
    SourceApps: () => SourceAppsScreen,
  },
  settings: [{ order: 70, getSection: () => SpendingSettings }],
  background: [BankWatcher],
  reminders: [billReminders],
  search: [
    { order: 40, labelKey: 'spending.transactions.title', icon: Wallet, find: findTransactions },
    { order: 45, labelKey: 'spending.plans.title', icon: CalendarClock, find: findPlans },
  ],
};
