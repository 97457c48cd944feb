import Bell from 'lucide-react-native/icons/bell';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import Folder from 'lucide-react-native/icons/folder';
import Hash from 'lucide-react-native/icons/hash';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MapPin from 'lucide-react-native/icons/map-pin';
import Repeat from 'lucide-react-native/icons/repeat';

/** A field's words and its chip share a hue. */
export const FIELD_LOOKS = {
  date: { icon: Calendar, hue: 'violet' },
  time: { icon: Clock, hue: 'blue' },
  durationMin: { icon: Hourglass, hue: 'teal' },
  rrule: { icon: Repeat, hue: 'green' },
  place: { icon: MapPin, hue: 'orange' },
  tags: { icon: Hash, hue: 'rose' },
  priority: { icon: Flag, hue: 'amber' },
  reminderMin: { icon: Bell, hue: 'slate' },
  projectId: { icon: Folder, hue: 'slate' },
};
