export { LostKeyScreen } from './screens/LostKeyScreen.jsx';
export { WelcomeScreen } from './screens/WelcomeScreen.jsx';
