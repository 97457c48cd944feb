/** What we take a usual person to have after a year. */
const USUAL = {
  items: 1200,
  openItems: 40,
  repeats: { daily: 2, weekly: 4, monthly: 2, seasonal: 1, yearly: 3 },
  projects: 6,
  activeProjects: 4,
  tags: 6,
  entries: 200,
  photos: 100,
  places: 26,
  notes: 120,
  folders: 6,
  transactions: 900,
  households: 1,
  pdfs: 25,
};

const times = (factor, counts) =>
  typeof counts === 'number'
    ? counts * factor
    : Object.fromEntries(Object.entries(counts).map(([name, count]) => [name, times(factor, count)]));

/** How much each seeded sample holds: `decade` has a long history, and `tenfold` a crowded present. */
export const SIZES = {
  decade: {
    days: 3650,
    items: 50_000,
    openItems: 200,
    repeats: { daily: 5, weekly: 55, monthly: 80, seasonal: 120, yearly: 240 },
    projects: 24,
    activeProjects: 8,
    tags: 8,
    entries: 10_000,
    photos: 2000,
    places: 520,
    notes: 5000,
    folders: 32,
    transactions: 30_000,
    households: 1,
    pdfs: 200,
  },
  tenfold: { days: 365, ...times(10, USUAL) },
};
