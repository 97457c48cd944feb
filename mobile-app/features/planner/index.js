export { QuickAddProvider, useQuickAdd } from './components/quickAdd/QuickAddProvider.jsx';
