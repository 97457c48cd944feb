export const FOLDERS = [
  { name: 'Work', color: 'violet' },
  { name: 'Clients', color: 'violet', inside: 'Work' },
  { name: 'Plants', color: 'green', inside: 'Work' },
  { name: 'Home', color: 'orange' },
  { name: 'Recipes', color: 'rose' },
  { name: 'Travel', color: 'teal' },
];

const KYOTO_START = 'Nine days in April with Theo. Gardens in the morning, nothing planned after three.';

/** `drafts` are a note's earlier versions, and {{sketch}} stands for a drawing. */
export const NOTES = [
  {
    title: 'Kitchen renovation',
    folder: 'Home',
    tags: ['home'],
    pinned: true,
    hoursAgo: 14.2,
    text: `Cabinets arrive on the 22nd, so the floor has to be done by then. Colours are in [[Paint and tile]].

## This week
- [x] Confirm the electrician
- [x] Clear the pantry
- [ ] Order the counter
  - [x] Measure twice
  - [ ] Choose an edge
- [ ] Set up a camp kitchen in the garage

## Quotes
| Trade | Who | Quote | Start | Days |
| - | - | - | - | - |
| Floor | Oak & Ash | $2,850 | Monday | 3 |
| Wiring | Delgado | $1,240 | Thursday | 1 |
| Counter | Stoneworks | $3,600 | To agree | 2 |`,
  },
  {
    title: 'Kyoto in spring',
    photos: { blossom: 'If the timing is right', forest: 'The cedars at Kurama', mountain: '' },
    folder: 'Travel',
    tags: ['travel'],
    pinned: true,
    hoursAgo: 37.6,
    drafts: [
      'Ten days in May with Theo. Gardens in the morning.\n\n## Gardens\n- Ryōan-ji\n- Kinkaku-ji',
      `${KYOTO_START}\n\n## Gardens\n- **Ryōan-ji**, as the gates open\n- Kinkaku-ji\n\n## To book\n- [ ] Flights\n- [ ] A machiya near Nishijin`,
    ],
    text: `${KYOTO_START}

## Gardens
- **Ryōan-ji**, as the gates open
- **Saihō-ji**, for the moss. ==Book two months ahead.==
- **Murin-an**, for its borrowed hills

## To book
- [x] Flights
- [x] A machiya near Nishijin
- [ ] Ask Priya to take Juniper

> Pack half as much as for [[Lisbon favourites]].`,
  },
  {
    title: 'Alder Street garden',
    folder: 'Clients',
    tags: ['work', 'ideas'],
    hoursAgo: 0.6,
    text: `They want shade by the house, less lawn and somewhere for the rain to go. Plants come from [[Dry shade palette]].

{{sketch}}

## From the site visit
- The maple **stays**. Keep digging outside its drip line.
- The downspout can feed a ==rain garden== in the low corner.
- Size the drip zones with [[Irrigation sums]].`,
  },
  {
    title: 'Groceries',
    hoursAgo: 1.3,
    text: '- [x] Oat milk\n- [ ] Lemons\n- [ ] Red lentils for [[Priya’s dal]]\n- [ ] Coffee beans\n- [x] Treats for Juniper',
  },
  {
    title: 'Dry shade palette',
    folder: 'Plants',
    tags: ['work'],
    hoursAgo: 22.9,
    text: `Natives that cope under big trees once they have had two summers of water.

| Plant | Height | Flowers |
| - | - | - |
| Sword fern | 4 ft | None |
| Oregon grape | 2 ft | March |
| Salal | 3 ft | May |
| Fringecup | 2 ft | April |`,
  },
  {
    title: 'Irrigation sums',
    folder: 'Work',
    tags: ['work'],
    hoursAgo: 47.2,
    text: `Keep each zone under \`240\` gallons an hour.

\`\`\`python
def minutes(area, inches, flow):
    # An inch on a square foot
    gallons = area * inches * 0.623
    return round(gallons / flow * 60)

print("Back bed", minutes(180, 1, 90))
\`\`\``,
  },
  {
    title: 'Priya’s dal',
    folder: 'Recipes',
    hoursAgo: 62.5,
    text: `Better the next day. Serves four, or Theo twice.

1. Simmer a cup of red lentils with turmeric until they collapse.
2. Fry cumin, garlic and a dried chilli in *plenty* of ghee.
3. Pour it over, then add lemon and salt.`,
  },
  {
    title: 'Paint and tile',
    photos: { kitchen: 'The showroom’s wall' },
    folder: 'Home',
    tags: ['home', 'ideas'],
    hoursAgo: 88.3,
    text: 'Sage below, warm white above. The handmade tile looks grey after four, so try the cream one by the window.',
  },
  {
    title: 'Race day plan',
    tags: ['running'],
    hoursAgo: 110.1,
    text: `Start slower than feels right. A gel at miles four and eight.

| Miles | Pace |
| - | - |
| 1 to 3 | 9:30 |
| 4 to 10 | 9:05 |
| 11 to the end | What is left |`,
  },
  {
    title: 'Lisbon favourites',
    folder: 'Travel',
    tags: ['travel'],
    hoursAgo: 157.8,
    text: 'The Estufa Fria on a wet morning, the Gulbenkian’s concrete paths, and the café by the Graça viewpoint.',
  },
];
