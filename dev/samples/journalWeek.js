// Maya's entries. `daysAgo` or `yearsAgo` places each one, and the text is Markdown.

export const PLACES = {
  home: { name: 'Home', lat: 45.5152, lng: -122.6247 },
  forest: { name: 'Forest Park', lat: 45.5387, lng: -122.7286 },
  studio: { name: 'Studio', lat: 45.5268, lng: -122.6835 },
  beach: { name: 'Cannon Beach', lat: 45.8847, lng: -123.9681 },
  mountain: { name: 'Mount Hood', lat: 45.3311, lng: -121.7113 },
  garden: { name: 'Japanese Garden', lat: 45.5188, lng: -122.7081 },
  alfama: { name: 'Alfama, Lisbon', lat: 38.7118, lng: -9.1301 },
  sintra: { name: 'Sintra', lat: 38.7943, lng: -9.4207 },
  seattle: { name: 'Priya’s, Seattle', lat: 47.6687, lng: -122.3847 },
};

export const ENTRIES = [
  {
    daysAgo: 0,
    time: '07:10',
    mood: 5,
    place: 'forest',
    tags: ['running'],
    photos: { sunrise: 'From the top of the Wildwood Trail', forest: '' },
    weather: { tempC: 4, condition: 'clear' },
    health: { steps: 11_840, sleepMin: 452 },
    text: `# Eight miles before sunrise
The fog sat in the valley like milk in a saucer, and we ran up out of it. Juniper set the pace, then spent our lead on a squirrel.

For the first time the half marathon feels like something I **will** do, not something I said at a party.`,
  },
  {
    daysAgo: 1,
    time: '21:35',
    mood: 4,
    place: 'home',
    tags: ['kitchen'],
    photos: { kitchen: 'The green won' },
    memo: { title: 'Theo makes his case for open shelves', durationSec: 42 },
    weather: { tempC: 7, condition: 'rain' },
    text: `# The tiles came
We laid twelve of them on the floor and ate noodles beside them, like people at a gallery.

- [x] Choose the grout
- [ ] Ask about the tap

> It already looks like ours, Theo said.`,
  },
  {
    daysAgo: 2,
    time: '18:20',
    mood: 2,
    place: 'studio',
    tags: ['work'],
    weather: { tempC: 6, condition: 'cloudy' },
    text: `# They want a lawn
Three weeks of drawing a meadow, and the Hendersons would like to see it “with more lawn”. I was polite, and then I sharpened every pencil in the studio.

Perhaps a mown path *through* the meadow. Sleep on it.`,
  },
  {
    daysAgo: 2,
    time: '22:50',
    mood: 4,
    place: 'home',
    text: 'Priya rang just to read me a terrible café review. Laughed until the dog came to check on me. The lawn seems smaller now.',
  },
  {
    daysAgo: 3,
    time: '20:45',
    mood: 4,
    place: 'home',
    text: `# Small good things
### Three good things, however small
1. The first hellebore by the gate
2. A seat on the number 15
3. Soup that was better on its second day

### Something ordinary that I would miss
Theo humming while he looks for his keys.`,
  },
  {
    daysAgo: 4,
    time: '12:30',
    mood: 3,
    place: 'garden',
    tags: ['travel'],
    photos: { garden: 'Borrowed scenery', blossom: '' },
    memo: { title: 'Gardens to see in Kyoto', durationSec: 65 },
    text: `# Homework for Kyoto
Spent lunch sketching the moss. Every stone is placed so that you slow down without being asked to. I want to see how they do it at Saihō-ji (西芳寺).`,
  },
  {
    daysAgo: 5,
    time: '17:05',
    mood: 5,
    place: 'beach',
    starred: true,
    tags: ['family'],
    photos: { coast: 'Low tide', sunrise: '', forest: 'The way down' },
    weather: { tempC: 9, condition: 'partlyCloudy' },
    text: `# A day with no plan
We set out for the hardware shop and somehow kept driving. Chowder in paper cups, wind in everything, Juniper personally offended by each wave.`,
  },
  {
    daysAgo: 19,
    time: '15:40',
    mood: 5,
    place: 'mountain',
    photos: { mountain: 'Above the clouds' },
    weather: { tempC: -3, condition: 'snow' },
    text: `# Snowshoes
So quiet that I could hear the snow landing on my hood. Priya fell over twice and blamed the mountain.`,
  },
  {
    daysAgo: 47,
    time: '23:10',
    mood: 3,
    place: 'seattle',
    tags: ['family'],
    text: `# On Priya’s sofa
We made Mum’s dal from memory and argued about the cumin. Neither of us got it right, and we finished the pot.`,
  },
  {
    daysAgo: 84,
    time: '16:15',
    mood: 4,
    place: 'sintra',
    tags: ['travel'],
    photos: { forest: 'Tree ferns at Monserrate', garden: '' },
    text: `# Ferns taller than Theo
Filled half a sketchbook at Monserrate. Someone planted all this knowing that they would never see it grown.`,
  },
  {
    daysAgo: 86,
    time: '19:30',
    mood: 5,
    place: 'alfama',
    starred: true,
    tags: ['travel'],
    photos: { lisbon: 'From our window', coast: '', sunrise: '' },
    weather: { tempC: 22, condition: 'clear' },
    text: `# Lisbon, at last
Lost within ten minutes, happily. Sardines on a doorstep, someone practising fado two floors up, and light the colour of apricots.`,
  },
  {
    daysAgo: 160,
    time: '22:05',
    mood: 1,
    place: 'home',
    tags: ['kitchen'],
    text: `# What was behind the wall
Rot, and a newspaper from 1974. There goes the budget, and the summer with it.`,
  },
  {
    daysAgo: 275,
    time: '08:25',
    mood: 4,
    place: 'garden',
    photos: { blossom: '' },
    text: `# Blossom week
Took the long way to work, and was late with no regrets at all.`,
  },
  {
    yearsAgo: 1,
    time: '19:50',
    mood: 5,
    place: 'home',
    starred: true,
    tags: ['family'],
    photos: { garden: 'Her first inspection' },
    text: `# Juniper came home
Eleven pounds, mostly ears. She inspected the garden, dug up one tulip, and fell asleep in Theo’s boot.`,
  },
  {
    yearsAgo: 3,
    time: '21:00',
    mood: 4,
    place: 'studio',
    tags: ['work'],
    text: `# My name on a door
One desk, one fern, no clients. Terrified. Would not swap it.`,
  },
];
