export { YearSummary } from './components/YearSummary.jsx';
export { useEntryAi } from './hooks/useEntryAi.js';
export { useSummaries } from './hooks/useSummaries.js';
