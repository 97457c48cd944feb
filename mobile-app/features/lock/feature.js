import { LockSection } from './components/LockSection.jsx';

export default { settings: [{ order: 10, getSection: () => LockSection }] };
