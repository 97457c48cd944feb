import { bodyFields } from '../../mobile-app/features/journal/model/index.js';
import { ensurePlace } from '../../mobile-app/features/places/services/index.js';
import { ensureTags } from '../../mobile-app/features/tags/services/index.js';
import { PLACEHOLDERS } from '../../mobile-app/features/templates/model/index.js';
import { range } from '../../mobile-app/utils/collections.js';
import { addDays, dayParts, makeDay, timeFromMinutes } from '../../mobile-app/utils/dates/index.js';
import { docFromMarkdown, docFromText } from '../../mobile-app/utils/richText/index.js';
import { ENTRIES, PLACES } from './journalWeek.js';
import { samplePhoto, samplePhotos } from './pictures.js';
import { randomSentence } from './prose.js';
import { saveAll } from './saveAll.js';
import { sampleMemo } from './sounds.js';

export const LONG_ENTRY_TITLE = 'Everything about the crossing';

const LONG_ENTRY_FROM_END = 200;
const CITIES = {
  Portland: [45.52, -122.68],
  Seattle: [47.61, -122.33],
  'New York': [40.73, -73.99],
  Oaxaca: [17.07, -96.73],
  Santiago: [-33.45, -70.67],
  Lisbon: [38.74, -9.15],
  Edinburgh: [55.94, -3.19],
  'Cape Town': [-33.96, 18.5],
  Kochi: [9.97, 76.32],
  Kyoto: [35.01, 135.77],
  Auckland: [-36.89, 174.76],
  Suva: [-18.1, 178.44],
  Apia: [-13.87, -171.77],
};

const RUNNING_LOG = `# {{weekday}}’s run

{{place}} · {{weather}}

### How far, and how did it feel?

### What did I think about?`;

function dayOfSample({ daysAgo, yearsAgo }, today) {
  const { year, month, dayOfMonth } = dayParts(today);
  return yearsAgo ? addDays(makeDay(year - yearsAgo, month, 1), dayOfMonth - 1) : addDays(today, -daysAgo);
}

async function weekEntry(vault, today, { daysAgo, yearsAgo, text, place, tags = [], photos = {}, memo, ...fields }) {
  return {
    ...fields,
    ...bodyFields(docFromMarkdown(text)),
    day: dayOfSample({ daysAgo, yearsAgo }, today),
    placeId: await ensurePlace(vault, PLACES[place]),
    tagIds: await ensureTags(vault, tags),
    photos: await Promise.all(Object.entries(photos).map(([scene, caption]) => samplePhoto(vault, scene, { caption }))),
    memos: memo ? [await sampleMemo(vault, memo)] : [],
  };
}

export async function week({ vault, today }) {
  const entries = [];
  for (const sample of ENTRIES) entries.push(await weekEntry(vault, today, sample));
  await saveAll(vault, 'entry', entries);

  const { content } = docFromMarkdown(RUNNING_LOG, { placeholders: PLACEHOLDERS });
  const withRoom = content.flatMap((block) => (block.attrs?.level === 3 ? [block, { type: 'paragraph' }] : block));
  await vault.save('template', { name: 'Running log', icon: 'footprints', body: { type: 'doc', content: withRoom } });
}

function spotsRoundTheWorld(count, random) {
  const near = (degrees) => degrees + (random.fraction() - 0.5) / 10;
  return Object.entries(CITIES).flatMap(([name, [lat, lng]]) =>
    range(count / Object.keys(CITIES).length).map(() => ({ name, lat: near(lat), lng: near(lng) })),
  );
}

/** A title and about 130 words. */
function randomBody(random) {
  const paragraph = () =>
    range(random.integer(2, 6))
      .map(() => randomSentence(random))
      .join(' ');
  const title = randomSentence(random, random.integer(2, 5)).slice(0, -1);
  return docFromText([title, ...range(random.integer(1, 5)).map(paragraph)].join('\n'));
}

/** 10,000 words. */
const longBody = (random) =>
  docFromText([LONG_ENTRY_TITLE, ...range(200).map(() => randomSentence(random, 50))].join('\n'));

/** One entry in five is at home, and one in five has no place. */
export async function seeded({ vault, today, random, sizes }) {
  const homeId = await ensurePlace(vault, PLACES.home);
  const spots = await saveAll(vault, 'place', spotsRoundTheWorld(sizes.places, random));
  const tagIds = await ensureTags(vault, ['family', 'running', 'travel', 'work']);
  const photos = await samplePhotos(vault, sizes.photos);
  const memos = await Promise.all(range(20).map(() => sampleMemo(vault, { durationSec: 12 })));
  const every = (step, index, items) => (index % step === step - 1 ? [items[Math.floor(index / step)]] : []);

  const entries = range(sizes.entries).map((index) => ({
    ...bodyFields(index === sizes.entries - LONG_ENTRY_FROM_END ? longBody(random) : randomBody(random)),
    day: addDays(today, Math.floor((index * sizes.days) / sizes.entries) + 1 - sizes.days),
    time: timeFromMinutes(random.integer(6 * 60, 23 * 60)),
    mood: random.pick([null, 1, 2, 3, 3, 4, 4, 4, 5, 5]),
    starred: random.chance(0.04),
    tagIds: tagIds.filter(() => random.chance(0.12)),
    placeId: [homeId, null, ...range(3).map(() => random.pick(spots).id)][Math.floor(index / 4) % 5],
    photos: every(sizes.entries / photos.length, index, photos),
    memos: every(sizes.entries / memos.length, index, memos),
  }));
  await saveAll(vault, 'entry', entries);
}
