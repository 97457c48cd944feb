// For the search in the drawer, and for a tag's page.
import { datedFirst, onceEach } from '../model/agenda.js';
import { NO_FILTER } from '../model/filters.js';
import { dayOfItem } from '../model/schedule.js';
import { writingOf } from '../model/steps.js';
import { loadHistory, loadItemFilter } from './history.js';
import { loadListed } from './itemReads.js';

function captionKeyOf(item, today) {
  if (item.done) return 'common.done';
  if (item.kind === 'task' && item.due < today) return 'planner.sections.overdue';
  return item.rrule ? 'planner.repeats' : `planner.kinds.${item.kind}`;
}

const hitOf = (item, matcher, today) => ({
  id: item.id,
  title: item.title,
  snippet: matcher.snippet(writingOf(item)),
  day: dayOfItem(item),
  caption: { key: captionKeyOf(item, today) },
  open: { screen: 'ItemEditor', params: { id: item.id, occurrence: item.occurrence } },
});

/** What is open comes first, soonest first, and then history. */
async function findHits(vault, filter, { today, limit }) {
  const { matcher, passes } = await loadItemFilter(vault, filter);
  if (matcher.isEmpty && !filter.tagId) return [];
  const open = datedFirst(onceEach(await loadListed(vault, today)).filter(passes));
  const past = open.length < limit ? (await loadHistory(vault, { today, filter, limit })).items : [];
  return [...open, ...past].slice(0, limit).map((item) => hitOf(item, matcher, today));
}

export const searchItems = (vault, text, options) => findHits(vault, { ...NO_FILTER, text }, options);

export const findTaggedItems = (vault, tagId, options) => findHits(vault, { ...NO_FILTER, tagId }, options);
