import { scheduleFields } from '../../mobile-app/features/planner/model/index.js';
import { createItem } from '../../mobile-app/features/planner/services/index.js';
import { ensurePlace } from '../../mobile-app/features/places/services/index.js';
import { ensureTags } from '../../mobile-app/features/tags/services/index.js';
import { addDays, wallClock } from '../../mobile-app/utils/dates/index.js';

const PROJECTS = {
  garden: { name: 'Hendersons', color: 'teal' },
  kitchen: { name: 'Kitchen', color: 'orange' },
  race: { name: 'Half marathon', color: 'blue' },
  kyoto: { name: 'Kyoto in spring', color: 'rose' },
  lisbon: { name: 'Lisbon', color: 'amber', archived: true },
};

const PLACES = {
  studio: { name: 'The studio', lat: 45.5289, lng: -122.6832 },
  site: { name: 'Alder St', lat: 45.5178, lng: -122.6291 },
  park: { name: 'Forest Park', lat: 45.5395, lng: -122.7247 },
  cafe: { name: 'Café Rowan', lat: 45.4972, lng: -122.6224 },
  nursery: { name: 'Nursery', lat: 45.6494, lng: -122.8034 },
  coast: { name: 'Cannon Beach', lat: 45.8918, lng: -123.9615 },
  tiles: { name: 'Tile showroom' },
};

// Days count from today.
const task = (day, title, more) => ({ kind: 'task', day, title, ...more });
const done = (day, title, project) => task(day, title, { project, done: true });
const event = (day, time, durationMin, title, more) => ({ kind: 'event', day, time, durationMin, title, ...more });

const ITEMS = [
  task(-1, 'Send the Okafors their invoice', { priority: 1, durationMin: 15, tags: ['work'] }),

  event(0, '07:00', 45, 'Easy 5 miles with Juniper', { project: 'race', place: 'park' }),
  event(0, '09:00', 75, 'Site walk with Ruth', { project: 'garden', place: 'site' }),
  task(0, 'Call the cabinet maker', { time: '11:30', durationMin: 30, project: 'kitchen' }),
  event(0, '12:30', 60, 'Lunch with Priya', { place: 'cafe', tags: ['family'] }),
  event(0, '15:00', 90, 'Planting plan review', { project: 'garden', place: 'studio' }),
  event(0, '16:00', 60, 'Worktop delivery', { project: 'kitchen' }),
  task(0, 'Sketch the rain garden', {
    priority: 2,
    durationMin: 60,
    project: 'garden',
    notes: 'Keep the swale clear of the maple’s roots. Sedges and camas at the low end.',
    steps: [
      { text: 'Trace the survey', done: true },
      { text: 'Size the basin', done: false },
      { text: 'Pick five plants', done: false },
    ],
  }),
  task(0, 'Book the ryokan', { durationMin: 30, project: 'kyoto', tags: ['travel'] }),
  done(0, 'Water the seedlings'),

  event(1, '10:00', 90, 'Choose ferns and grasses', { project: 'garden', place: 'nursery' }),
  task(1, 'Pick up tile samples', { project: 'kitchen', place: 'tiles', tags: ['errands'] }),
  task(1, 'Take out the recycling', { time: '20:00', rrule: 'FREQ=WEEKLY', tags: ['home'] }),
  event(2, '08:00', 120, 'Long run', { project: 'race', place: 'park', rrule: 'FREQ=WEEKLY;COUNT=8' }),
  event(3, null, null, 'Priya’s birthday', { rrule: 'FREQ=YEARLY', reminderMin: 1440, tags: ['family'] }),
  event(3, '19:00', 150, 'Birthday dinner'),
  event(4, '14:15', 30, 'Juniper’s check-up', { reminderMin: 60 }),
  event(-2, '18:30', 60, 'Japanese class', { project: 'kyoto', rrule: 'FREQ=WEEKLY' }),
  task(6, 'Send the lighting quote', { priority: 2, project: 'garden', tags: ['work'] }),
  task(9, 'Juniper’s flea treatment', { rrule: 'FREQ=MONTHLY', tags: ['home'] }),
  event(10, '16:00', 120, 'Studio open house', { place: 'studio', rrule: 'FREQ=MONTHLY;BYDAY=-1FR' }),
  event(16, null, 3 * 1440, 'The coast with Theo', { place: 'coast', tags: ['travel'] }),
  event(58, '07:30', 150, 'Race day', { project: 'race' }),

  task(null, 'Find a moss garden to visit', { project: 'kyoto' }),
  task(null, 'New running shoes', { project: 'race', priority: 3, tags: ['errands'] }),
  task(null, 'Frame the Lisbon prints', { tags: ['home'] }),

  event(-1, '10:00', 60, 'Electrician’s visit', { project: 'kitchen' }),
  event(-1, '13:00', 120, 'Drawing time', { project: 'garden', place: 'studio' }),
  done(-1, 'Test the soil', 'garden'),
  done(-1, 'Order the sink', 'kitchen'),
  done(-2, 'Survey the back slope', 'garden'),
  done(-3, 'Agree the budget', 'garden'),
  done(-3, 'Choose cabinet colours', 'kitchen'),
  done(-4, 'Book the flights', 'kyoto'),
  done(-5, 'Enter the race', 'race'),
  done(-5, 'Pack up the pantry', 'kitchen'),
  done(-6, 'Get the permit', 'kitchen'),
  done(-6, 'Measure for the worktop', 'kitchen'),
  done(-110, 'Book the flat in Alfama', 'lisbon'),
  done(-104, 'Buy Sintra train tickets', 'lisbon'),
];

async function idsOf(records, save) {
  const ids = {};
  for (const [key, fields] of Object.entries(records)) ids[key] = await save(fields);
  return ids;
}

export const week = ({ vault, today }) =>
  vault.write(async (transaction) => {
    const projectIds = await idsOf(PROJECTS, async (project) => (await transaction.save('project', project)).id);
    const placeIds = await idsOf(PLACES, (place) => ensurePlace(transaction, place));
    for (const { kind, day: offset, time, durationMin, project, place, tags = [], ...fields } of ITEMS) {
      const day = offset === null ? null : addDays(today, offset);
      await createItem(transaction, {
        ...fields,
        ...scheduleFields({ kind, day, time, durationMin }),
        doneAt: fields.done ? wallClock(day, '06:45') : null,
        projectId: projectIds[project],
        placeId: placeIds[place],
        tagIds: await ensureTags(transaction, tags),
      });
    }
  });
