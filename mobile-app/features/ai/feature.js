import { AiSection } from './components/AiSection.jsx';

export default { settings: [{ order: 75, getSection: () => AiSection }] };
