export { AiAllowance } from './components/AiAllowance.jsx';
export { AiReviewSheet } from './components/AiReviewSheet.jsx';
export { useAi } from './hooks/useAi.js';
