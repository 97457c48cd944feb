import { z } from 'zod';

import { HUES } from '../../../constants/theme.js';
import { searchWords } from '../../../services/search/index.js';
import { defineRecordType, LIVE } from '../../../services/vault/index.js';
import { range } from '../../../utils/collections.js';
import { addMonths, daySchema, monthOf, monthsBetween, wallClockSchema } from '../../../utils/dates/index.js';
import { ruleSchema } from '../../../utils/repeats/index.js';
import { lastDayOfItem, momentOf } from './schedule.js';
import { finalDayOf } from './series.js';
import { writingOf } from './steps.js';

/** 1 is the highest. An item with none has 0. */
export const PRIORITIES = [1, 2, 3];

const optional = (schema) => schema.nullable().default(null);

export const itemFields = {
  kind: z.enum(['task', 'event']).default('task'),
  title: z.string().trim().min(1, 'planner.errors.title'),
  notes: z.string().default(''),
  steps: z.array(z.looseObject({ text: z.string(), done: z.boolean() })).default([]),
  start: optional(wallClockSchema),
  end: optional(wallClockSchema),
  due: optional(wallClockSchema),
  allDay: z.boolean().default(false),
  durationMin: optional(z.int().positive()),
  rrule: optional(ruleSchema),
  skipped: z.array(daySchema).default([]),
  // The repeating item that this one was split from.
  seriesId: optional(z.string()),
  // Keeps the ids of a series' occurrences, which are in the clear, from giving away their days.
  occurrenceSalt: z.string().optional(),
  projectId: optional(z.string()),
  priority: z.int().min(0).max(PRIORITIES.length).default(0),
  tagIds: z.array(z.string()).default([]),
  placeId: optional(z.string()),
  done: z.boolean().default(false),
  doneAt: optional(wallClockSchema),
  reminderMin: optional(z.int().min(0)),
};

/** Every field of an item, at its default. */
export const blankItem = z.object({ ...itemFields, title: z.string() }).parse({ title: '' });

/** The moment that an item takes in history: when it was done, or when it happened. */
export const historyMomentOf = (item) => item.doneAt ?? momentOf(item);

/** Open tasks and endless repeats are always needed. A repeating event with an end goes by the month of that. */
function bucketOf(item) {
  if (item.kind === 'task' && !item.done) return LIVE;
  const moment = item.rrule && momentOf(item) && !item.done ? finalDayOf(item) : historyMomentOf(item);
  return moment ? monthOf(moment) : LIVE;
}

function monthsTouched(item) {
  if (!momentOf(item)) return [];
  const first = monthOf(momentOf(item));
  return range(monthsBetween(first, monthOf(lastDayOfItem(item))) + 1).map((index) => addMonths(first, index));
}

function countByProject(items) {
  const projects = {};
  for (const item of items.filter(({ projectId }) => projectId)) {
    projects[item.projectId] ??= { done: 0, total: 0 };
    if (item.kind === 'task') projects[item.projectId].total += 1;
    if (item.done) projects[item.projectId].done += 1;
  }
  return projects;
}

const distinct = (values) => [...new Set(values.filter(Boolean))].sort();

/** The first and the last month of each repeating event that ends. */
function repeatMonthsOf(items) {
  const ending = items.filter((item) => item.rrule && bucketOf(item) !== LIVE);
  return ending.map((item) => [momentOf(item), finalDayOf(item)].map(monthOf)).sort();
}

/** Enough about a bucket to know whether it is worth opening. */
function outline(items) {
  const open = items.filter(({ done }) => !done);
  return {
    eventMonths: distinct(open.filter(({ kind, rrule }) => kind === 'event' && !rrule).flatMap(monthsTouched)),
    // Absent from outlines that were made while every repeat was live.
    repeatMonths: repeatMonthsOf(open),
    doneMonths: distinct(items.filter(({ done }) => done).flatMap(monthsTouched)),
    seriesIds: distinct(open.map(({ seriesId }) => seriesId)),
  };
}

/** The same for filters and progress, which launch has no need of. */
const labels = (items) => ({
  projects: countByProject(items),
  tagIds: distinct(items.flatMap(({ tagIds }) => tagIds)),
  priorities: distinct(items.map(({ priority }) => priority)),
});

const projectFields = {
  name: z.string().trim().min(1, 'common.errors.required'),
  color: z.enum(HUES).catch(HUES[0]),
  archived: z.boolean().default(false),
};

export const recordTypes = [
  defineRecordType({
    name: 'item',
    fields: itemFields,
    describe: (item) => item.title,
    bucket: bucketOf,
    bucketVersion: 2,
    summaries: { outline, labels },
    digests: { words: (item) => searchWords(item.title, writingOf(item)) },
    incidentalFields: ['doneAt'],
  }),
  defineRecordType({
    name: 'project',
    fields: projectFields,
    describe: (project) => project.name,
  }),
];
