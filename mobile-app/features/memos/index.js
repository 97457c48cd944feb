export { EntryMemos } from './components/EntryMemos.jsx';
export { useMemoRecorder } from './hooks/useMemoRecorder.js';
