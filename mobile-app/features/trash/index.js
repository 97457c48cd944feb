export { useMoveToTrash } from './hooks/useMoveToTrash.js';
