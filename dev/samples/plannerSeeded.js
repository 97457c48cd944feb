import { HUES } from '../../mobile-app/constants/theme.js';
import { blankItem, scheduleFields } from '../../mobile-app/features/planner/model/index.js';
import { alignedToRule } from '../../mobile-app/features/planner/model/series.js';
import { ensureTags } from '../../mobile-app/features/tags/services/index.js';
import { range } from '../../mobile-app/utils/collections.js';
import { addDays, timeFromMinutes, wallClock } from '../../mobile-app/utils/dates/index.js';
import { randomSentence, tagNames } from './prose.js';
import { saveAll } from './saveAll.js';

const weekday = (random) => random.pick(['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU']);

const RULES = {
  daily: (random) => `FREQ=DAILY;INTERVAL=${random.integer(1, 3)}`,
  weekly: (random) => `FREQ=WEEKLY;INTERVAL=${random.integer(1, 4)};BYDAY=${weekday(random)}`,
  monthly: (random) => `FREQ=MONTHLY;BYDAY=${random.pick([1, 2, 3, -1])}${weekday(random)}`,
  seasonal: (random) => `FREQ=MONTHLY;INTERVAL=${random.pick([1, 3, 6])}`,
  yearly: () => 'FREQ=YEARLY',
};

export async function seeded({ vault, today, random, sizes }) {
  const words = (count) => randomSentence(random, count).replace(/\.$/, '');
  const tagIds = await ensureTags(vault, tagNames(sizes.tags));
  const projects = await saveAll(
    vault,
    'project',
    range(sizes.projects).map((index) => ({
      name: words(2),
      color: HUES[index % HUES.length],
      archived: index >= sizes.activeProjects,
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
  const rules = Object.entries(sizes.repeats).flatMap(([pace, count]) => range(count).map(() => RULES[pace](random)));
  const pastCount = sizes.items - rules.length - sizes.openItems;
  const past = range(pastCount).map((index) => {
    const day = addDays(today, Math.floor((index / pastCount) * sizes.days) - sizes.days);
    const item = itemOn(day, anyKind());
    return item.kind === 'task' ? { ...item, done: true, doneAt: wallClock(day, '18:00') } : item;
  });
  const open = range(sizes.openItems).map((index) =>
    index % 5 === 0 ? itemOn(null, 'task') : itemOn(addDays(today, random.integer(-2, 45)), anyKind()),
  );
  // A repeating task has moved on with each completion, while an event still starts half of the history ago.
  const repeats = rules.map((rrule, index) => {
    const kind = index % 2 === 0 ? 'event' : 'task';
    const day = addDays(
      today,
      kind === 'event' ? -Math.ceil(sizes.days * (0.5 + random.fraction() / 10)) : random.integer(0, index),
    );
    return alignedToRule({ ...itemOn(day, kind), rrule });
  });
  await saveAll(vault, 'item', [...past, ...open, ...repeats]);
}
