import { SurroundingsSection } from './components/SurroundingsSection.jsx';

export default { settings: [{ order: 65, getSection: () => SurroundingsSection }] };
