export { Onboarding } from './components/Onboarding.jsx';
export { ErasingScreen } from './screens/ErasingScreen.jsx';
export { LockOfferScreen } from './screens/LockOfferScreen.jsx';
