import { HolidaySettings } from './components/HolidaySettings.jsx';

export default { settings: [{ order: 45, getSection: () => HolidaySettings }] };
