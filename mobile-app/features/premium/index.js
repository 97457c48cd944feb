export { AdSpot } from './components/AdSpot.jsx';
export { PremiumOnly } from './components/PremiumOnly.jsx';
