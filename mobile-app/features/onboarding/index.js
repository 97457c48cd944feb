export { Onboarding } from './components/Onboarding.jsx';
export { DamagedFileScreen } from './screens/DamagedFileScreen.jsx';
export { ErasingScreen } from './screens/ErasingScreen.jsx';
export { LockOfferScreen } from './screens/LockOfferScreen.jsx';
