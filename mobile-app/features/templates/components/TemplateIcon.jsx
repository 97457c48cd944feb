import BookOpen from 'lucide-react-native/icons/book-open';
import Briefcase from 'lucide-react-native/icons/briefcase';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import CloudMoon from 'lucide-react-native/icons/cloud-moon';
import Feather from 'lucide-react-native/icons/feather';
import Footprints from 'lucide-react-native/icons/footprints';
import Heart from 'lucide-react-native/icons/heart';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Plane from 'lucide-react-native/icons/plane';
import Sprout from 'lucide-react-native/icons/sprout';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Wind from 'lucide-react-native/icons/wind';

import { IconDisc } from '../../../components/index.js';
import { useLook } from '../../../hooks/index.js';
import { USUAL_ICON } from '../model/index.js';

const LOOKS = {
  feather: { icon: Feather, hue: 'violet' },
  heart: { icon: Heart, hue: 'rose' },
  sunrise: { icon: Sunrise, hue: 'orange' },
  moon: { icon: MoonStar, hue: 'violet' },
  plane: { icon: Plane, hue: 'blue' },
  cloud: { icon: CloudMoon, hue: 'slate' },
  calendar: { icon: CalendarRange, hue: 'green' },
  breeze: { icon: Wind, hue: 'teal' },
  book: { icon: BookOpen, hue: 'amber' },
  sprout: { icon: Sprout, hue: 'green' },
  footprints: { icon: Footprints, hue: 'teal' },
  briefcase: { icon: Briefcase, hue: 'blue' },
};

export const ICON_NAMES = Object.keys(LOOKS);

export function TemplateIcon({ name, size }) {
  const { icon, hue } = LOOKS[name] ?? LOOKS[USUAL_ICON];
  return <IconDisc icon={icon} color={useLook().colors.hues[hue]} size={size} />;
}
