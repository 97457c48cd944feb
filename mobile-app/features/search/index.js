export { Hits } from './components/Hits.jsx';
