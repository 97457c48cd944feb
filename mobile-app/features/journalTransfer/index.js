export { useJournalTransfer } from './hooks/useJournalTransfer.js';
