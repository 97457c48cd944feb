import MapPin from 'lucide-react-native/icons/map-pin';

import { PlacesScreen } from './screens/PlacesScreen.jsx';

export default {
  screens: { Places: () => PlacesScreen },
  drawerItems: [{ order: 35, screen: 'Places', icon: MapPin, labelKey: 'places.title' }],
};
