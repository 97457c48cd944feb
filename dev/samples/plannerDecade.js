import { HUES } from '../../mobile-app/constants/theme.js';
import { blankItem, scheduleFields } from '../../mobile-app/features/planner/model/index.js';
import { alignedToRule } from '../../mobile-app/features/planner/model/series.js';
import { ensureTags } from '../../mobile-app/features/tags/services/index.js';
import { range } from '../../mobile-app/utils/collections.js';
import { addDays, timeFromMinutes, wallClock } from '../../mobile-app/utils/dates/index.js';
import { randomSentence } from './prose.js';
import { saveAll } from './saveAll.js';

const ITEMS = 50_000;
const REPEATS = 500;
const OPEN = 200;
const DAYS = 3650;
const PROJECTS = 24;
const ACTIVE_PROJECTS = 8;
const TAGS = ['work', 'home', 'family', 'errands', 'travel', 'health'];

/** A few daily habits, then weekly and monthly rounds, and many anniversaries. */
function sampleRule(index, random) {
  const weekday = () => random.pick(['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU']);
  if (index < 5) return `FREQ=DAILY;INTERVAL=${random.integer(1, 3)}`;
  if (index < 60) return `FREQ=WEEKLY;INTERVAL=${random.integer(1, 4)};BYDAY=${weekday()}`;
  if (index < 140) return `FREQ=MONTHLY;BYDAY=${random.pick([1, 2, 3, -1])}${weekday()}`;
  return index < 260 ? `FREQ=MONTHLY;INTERVAL=${random.pick([1, 3, 6])}` : 'FREQ=YEARLY';
}

export async function decade({ vault, today, random }) {
  const words = (count) => randomSentence(random, count).replace(/\.$/, '');
  const tagIds = await ensureTags(vault, TAGS);
  const projects = await saveAll(
    vault,
    'project',
    range(PROJECTS).map((index) => ({
      name: words(2),
      color: HUES[index % HUES.length],
      archived: index >= ACTIVE_PROJECTS,
    })),
  );

  function itemOn(day, kind) {
    const isTimed = day && (kind === 'event' || random.chance(0.2));
    const time = isTimed ? timeFromMinutes(random.integer(28, 84) * 15) : null;
    return {
      ...blankItem,
      ...scheduleFields({ kind, day, time, durationMin: random.pick([15, 30, 45, 60]) }),
      title: words(random.integer(2, 5)),
      notes: random.chance(0.1) ? randomSentence(random) : '',
      priority: random.chance(0.2) ? random.integer(1, 3) : 0,
      projectId: random.chance(0.4) ? random.pick(projects).id : null,
      tagIds: random.chance(0.3) ? [random.pick(tagIds)] : [],
    };
  }

  const anyKind = () => (random.chance(0.3) ? 'event' : 'task');
  const pastCount = ITEMS - REPEATS - OPEN;
  const past = range(pastCount).map((index) => {
    const day = addDays(today, Math.floor((index / pastCount) * DAYS) - DAYS);
    const item = itemOn(day, anyKind());
    return item.kind === 'task' ? { ...item, done: true, doneAt: wallClock(day, '18:00') } : item;
  });
  const open = range(OPEN).map((index) =>
    index % 5 === 0 ? itemOn(null, 'task') : itemOn(addDays(today, random.integer(-2, 45)), anyKind()),
  );
  // A repeating task has moved on with each completion, while an event still starts five years ago.
  const repeats = range(REPEATS).map((index) => {
    const kind = index % 2 === 0 ? 'event' : 'task';
    const day = addDays(today, kind === 'event' ? -1826 - random.integer(0, 364) : random.integer(0, index));
    return alignedToRule({ ...itemOn(day, kind), rrule: sampleRule(index, random) });
  });
  await saveAll(vault, 'item', [...past, ...open, ...repeats]);
}
