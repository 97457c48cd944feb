export { EntriesMap } from './components/EntriesMap.jsx';
