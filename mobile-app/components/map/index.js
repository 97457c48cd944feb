export { MapPin } from './MapPin.jsx';
export { PinMap } from './PinMap.jsx';
