// Maya's money, in cents. Every business here is invented.

const haunt = (merchant, category, every, least, most) => ({ merchant, category, every, least, most });

/** Where she goes, every so many days. */
export const HAUNTS = [
  haunt('Fernwood Coffee', 'coffee', 4, 475, 475),
  haunt('Alder Street Market', 'groceries', 7, 5200, 11800),
  haunt('Little Lantern Noodles', 'eatingOut', 9, 2400, 5800),
  haunt('Rose City Transit', 'transport', 10, 560, 2800),
  haunt('Hawthorne Hardware', 'home', 19, 1800, 14600),
  haunt('Forest Park Runners', 'shopping', 23, 3600, 13500),
  haunt('Starlight Cinema', 'fun', 21, 2400, 4200),
  haunt('Crumb & Kettle', 'groceries', 12, 900, 2400),
];

export const SHOP_WORDS =
  'Aspen Birch Cedar Dogwood Elm Hazel Laurel Maple Oak Pine Rowan Spruce Tamarack Willow Yew'.split(' ');

export const BILLS = [
  { name: 'Rent', category: 'home', amountMinor: 148_000, dayOfMonth: 1 },
  { name: 'Climbing gym', category: 'health', amountMinor: 6800, dayOfMonth: 5 },
  { name: 'Electricity', category: 'utilities', amountMinor: 9240, dayOfMonth: 12 },
  { name: 'Music streaming', category: 'subscriptions', amountMinor: 1199, dayOfMonth: 17 },
  { name: 'Internet', category: 'utilities', amountMinor: 6500, dayOfMonth: 22 },
  { name: 'Van loan', category: 'transport', amountMinor: 21_500, dayOfMonth: 27 },
  {
    name: 'Studio pay',
    category: 'pay',
    amountMinor: 162_000,
    dayOfMonth: 4,
    isIncome: true,
    rrule: 'FREQ=WEEKLY;INTERVAL=2;BYDAY=FR',
  },
];

export const BUDGETS = { groceries: 48_000, eatingOut: 9000, coffee: 4000, shopping: 12_000, fun: 6000 };

/** `putIn` holds `[months ago, amount]`. */
export const GOALS = [
  {
    name: 'Kyoto',
    icon: 'plane',
    hue: 'rose',
    targetMinor: 420_000,
    openingMinor: 150_000,
    monthsAway: 7,
    putIn: [
      [2, 30_000],
      [1, 30_000],
      [0, 15_000],
    ],
  },
  {
    name: 'Kitchen worktops',
    icon: 'hammer',
    hue: 'teal',
    targetMinor: 240_000,
    openingMinor: 160_000,
    monthsAway: 2,
    putIn: [
      [1, 20_000],
      [0, 20_000],
    ],
  },
  { name: 'Rainy day', icon: 'coins', hue: 'blue', targetMinor: 600_000, openingMinor: 185_000, putIn: [[3, 25_000]] },
];

export const DEBTS = [
  { name: 'Credit card', balanceMinor: 486_000, aprPct: 22.9, minPaymentMinor: 14_000 },
  { name: 'Van loan', balanceMinor: 732_000, aprPct: 6.4, minPaymentMinor: 21_500 },
  { name: 'Student loan', balanceMinor: 274_000, aprPct: 3.8, minPaymentMinor: 6000 },
];
