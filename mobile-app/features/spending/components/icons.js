import Baby from 'lucide-react-native/icons/baby';
import Banknote from 'lucide-react-native/icons/banknote';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Bus from 'lucide-react-native/icons/bus';
import Car from 'lucide-react-native/icons/car';
import Coffee from 'lucide-react-native/icons/coffee';
import Coins from 'lucide-react-native/icons/coins';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Gift from 'lucide-react-native/icons/gift';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Hammer from 'lucide-react-native/icons/hammer';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import PawPrint from 'lucide-react-native/icons/paw-print';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Plane from 'lucide-react-native/icons/plane';
import Shirt from 'lucide-react-native/icons/shirt';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Sprout from 'lucide-react-native/icons/sprout';
import Tag from 'lucide-react-native/icons/tag';
import Target from 'lucide-react-native/icons/target';
import Ticket from 'lucide-react-native/icons/ticket';
import Tv from 'lucide-react-native/icons/tv';
import Utensils from 'lucide-react-native/icons/utensils';
import Zap from 'lucide-react-native/icons/zap';

/** What a category or a goal can wear. Records store the key. */
export const NAMED_ICONS = {
  tag: Tag,
  target: Target,
  basket: ShoppingBasket,
  cutlery: Utensils,
  cup: Coffee,
  bus: Bus,
  car: Car,
  plane: Plane,
  house: House,
  bolt: Zap,
  hammer: Hammer,
  sprout: Sprout,
  bag: ShoppingBag,
  shirt: Shirt,
  gift: Gift,
  heart: HeartPulse,
  weights: Dumbbell,
  paw: PawPrint,
  baby: Baby,
  cap: GraduationCap,
  ticket: Ticket,
  screen: Tv,
  briefcase: Briefcase,
  coins: Coins,
};

export const iconNamed = (key) => NAMED_ICONS[key] ?? Tag;

export const ACCOUNT_ICONS = { bank: Landmark, savings: PiggyBank, cash: Banknote, card: CreditCard };

export const ACCOUNT_HUES = { bank: 'blue', savings: 'teal', cash: 'green', card: 'rose' };

/** An account as a picker lists it. */
export const accountOption = ({ id, name, kind }) => ({ value: id, label: name, icon: ACCOUNT_ICONS[kind] });
