export { RestoreFlow } from './components/RestoreFlow.jsx';
export { useTallyWords } from './hooks/useTallyWords.js';
export { hasChangesAtRisk } from './services/reminder.js';
