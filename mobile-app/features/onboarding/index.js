export { Onboarding } from './components/Onboarding.jsx';
export { LockOfferScreen } from './screens/LockOfferScreen.jsx';
