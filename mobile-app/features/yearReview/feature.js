import PartyPopper from 'lucide-react-native/icons/party-popper';

import { YearReviewScreen } from './screens/YearReviewScreen.jsx';

export default {
  screens: { YearReview: () => YearReviewScreen },
  drawerItems: [{ order: 25, screen: 'YearReview', icon: PartyPopper, labelKey: 'yearReview.title' }],
};
