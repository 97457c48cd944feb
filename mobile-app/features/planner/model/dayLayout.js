import { clamp, sortBy } from '../../../utils/collections.js';
import { MINUTES_PER_DAY, minutesOf } from '../../../utils/dates/index.js';
import { holdsMinute, lengthOf, nextStep, spanOn, subtractSpans, wakingSpans, WHOLE_DAY } from './daySpans.js';
import { isTimed } from './schedule.js';

const HALF_HOUR = 30;
const SHORTEST_GAP_MIN = 15;

// A gap's label lies within its first hour, and a tap anywhere there means its start.
const HEAD_MIN = 60;

export const overlap = (first, second) => first.start < second.end && second.start < first.end;

/** The part of a span that the day's column shows. */
export function drawnSpan(span) {
  const start = clamp(span.start, 0, MINUTES_PER_DAY - 1);
  return { start, end: clamp(span.end, start + 1, MINUTES_PER_DAY) };
}

/** Runs of blocks that overlap, directly or through one another. */
function clustersOf(blocks) {
  const clusters = [];
  let clusterEnd = -Infinity;
  for (const block of blocks) {
    if (block.drawn.start >= clusterEnd) clusters.push([]);
    clusters.at(-1).push(block);
    clusterEnd = Math.max(clusterEnd, block.drawn.end);
  }
  return clusters;
}

function sideBySide(cluster) {
  const lanes = [];
  const isFreeFor = (block) => (lane) => !lane.some(({ drawn }) => overlap(drawn, block.drawn));
  for (const block of cluster) {
    const lane = lanes.find(isFreeFor(block));
    if (lane) lane.push(block);
    else lanes.push([block]);
  }
  return cluster.map((block) => {
    const first = lanes.findIndex((lane) => lane.includes(block));
    let count = 1;
    while (first + count < lanes.length && isFreeFor(block)(lanes[first + count])) count += 1;
    return { ...block, left: first / lanes.length, width: count / lanes.length };
  });
}

/**
 * Places blocks, each with a `span`, so that none covers another. They come back in time order
 * with their `drawn` span, and their `left` and `width` as shares of the column.
 */
export function layOutBlocks(blocks) {
  const inOrder = sortBy(
    blocks.map((block) => ({ ...block, drawn: drawnSpan(block.span) })),
    ({ drawn }) => drawn.start,
    ({ drawn }) => -drawn.end,
  );
  return clustersOf(inOrder).flatMap(sideBySide);
}

/** A day's blocks, with `proposals` in place of their tasks, and the gaps between them that are of any use. */
export function layOutDay({ day, items, proposals, wakingHours }) {
  const stored = items.filter((item) => isTimed(item) && !proposals.some((each) => each.item.key === item.key));
  const blocks = layOutBlocks([
    ...stored.map((item) => ({ item, span: spanOn(item, day) })),
    ...proposals.map((proposal) => ({ ...proposal, isProposed: true })),
  ]);
  const taken = blocks.map(({ drawn }) => drawn);
  const gaps = subtractSpans(wakingSpans(wakingHours), taken).filter((gap) => lengthOf(gap) >= SHORTEST_GAP_MIN);
  return { blocks, gaps, spans: [...taken, ...gaps] };
}

/** Today opens at the now-line, and another day at the first thing that starts in it. */
export function openingMinute({ blocks }, nowMinute, wakingHours) {
  if (holdsMinute(WHOLE_DAY, nowMinute)) return nowMinute;
  return blocks.find(({ span }) => span.start >= 0)?.span.start ?? minutesOf(wakingHours.start);
}

/** Where what is left of a gap begins. */
const headOf = (gap, nowMinute) =>
  holdsMinute(gap, nowMinute) ? Math.min(nextStep(nowMinute), gap.end - 1) : gap.start;

/** The stretch of a gap that its label is in the middle of. */
export function labelSpanIn(gap, nowMinute) {
  const start = Math.min(headOf(gap, nowMinute), gap.end - SHORTEST_GAP_MIN);
  return { start, end: Math.min(start + HEAD_MIN, gap.end) };
}

/** The time that a tap at `minute` means: the gap's start, or further down a long one, the half hour touched. */
export function minuteTappedIn(gap, minute, nowMinute) {
  const head = headOf(gap, nowMinute);
  if (minute === null || holdsMinute({ start: head, end: head + HEAD_MIN }, minute)) return head;
  return Math.max(gap.start, Math.floor(Math.min(minute, gap.end - 1) / HALF_HOUR) * HALF_HOUR);
}
