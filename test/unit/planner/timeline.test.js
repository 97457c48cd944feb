import fc from 'fast-check';

import { layOutBlocks, layOutDay, minuteTappedIn } from '../../../mobile-app/features/planner/model/dayLayout.js';
import { planDay, tasksLeftOver, tasksToPlan } from '../../../mobile-app/features/planner/model/dayPlan.js';
import { createRuler } from '../../../mobile-app/features/planner/model/dayRuler.js';
import {
  draggedSpan,
  fieldsAfterDrag,
  freeMinutes,
  momentAt,
  roomFor,
  spanOn,
} from '../../../mobile-app/features/planner/model/daySpans.js';
import { blankItem, firstOccurrence } from '../../../mobile-app/features/planner/model/index.js';
import { range } from '../../../mobile-app/utils/collections.js';
import { minutesOf, timeFromMinutes } from '../../../mobile-app/utils/dates/index.js';
import { at } from '../../support/plannerVault.js';

const DAY = '2027-03-10';
const WAKING = { start: '07:00', end: '23:00' };

const item = (title, fields) => firstOccurrence({ ...blankItem, id: title, title, ...fields });
const event = (time, minutes) => item(`event at ${time}`, at(`${DAY}T${time}`, minutes, 'event'));
const minutesIn = ({ start, end }) => range(end - start).map((index) => start + index);

const anyTime = fc.nat(1439).map(timeFromMinutes);
const anyWaking = fc.record({ start: anyTime, end: anyTime });
const anyEvents = fc
  .array(fc.tuple(fc.integer({ min: -200, max: 1439 }), fc.integer({ min: 1, max: 300 })), { maxLength: 8 })
  .map((all) => all.map(([start, length], index) => item(`event ${index}`, at(momentAt(DAY, start), length, 'event'))));

function isAwake(waking, minute) {
  const [start, end] = [minutesOf(waking.start), minutesOf(waking.end)];
  return minute < 1440 && (start < end ? minute >= start && minute < end : minute >= start || minute < end);
}

describe('free time', () => {
  test('is taken by timed events, and not by tasks or all-day events', () => {
    const others = [item('Call', at(`${DAY}T16:00`, 60)), item('Birthday', at(DAY, null, 'event'))];
    expect(freeMinutes([event('09:00', 60), event('13:00', 120), ...others], DAY, WAKING)).toBe(13 * 60);
  });

  test('equals a count of the waking minutes that no event covers', () => {
    fc.assert(
      fc.property(anyEvents, anyWaking, (events, waking) => {
        const busy = new Set(events.flatMap((each) => minutesIn(spanOn(each, DAY))));
        const free = range(1440).filter((minute) => isAwake(waking, minute) && !busy.has(minute));
        expect(freeMinutes(events, DAY, waking)).toBe(free.length);
      }),
    );
  });
});

describe('the column', () => {
  test('no block covers another or leaves the column', () => {
    fc.assert(
      fc.property(anyEvents, (events) => {
        const blocks = layOutBlocks(events.map((each) => ({ span: spanOn(each, DAY) })));
        const isBefore = (one, other) =>
          one.drawn.end <= other.drawn.start || one.left + one.width <= other.left + 1e-9;
        for (const block of blocks) {
          expect(block.left + block.width).toBeLessThanOrEqual(1 + 1e-9);
          expect(blocks.filter((other) => !isBefore(block, other) && !isBefore(other, block))).toEqual([block]);
        }
      }),
    );
  });

  test('every block and gap is tall enough for a thumb, and a touch finds the minute that is drawn there', () => {
    fc.assert(
      fc.property(anyEvents, fc.nat(1440), (items, minute) => {
        const { spans } = layOutDay({ day: DAY, items, proposals: [], wakingHours: WAKING });
        const { offsetOf, minuteAt } = createRuler(spans, { minuteHeight: 1.6, leastHeight: 44 });
        for (const { start, end } of spans) expect(offsetOf(end) - offsetOf(start)).toBeGreaterThan(43.99);
        expect(minuteAt(offsetOf(minute))).toBeCloseTo(minute);
      }),
    );
  });

  test('short blocks that follow one another keep the whole width, and stretch only their own minutes', () => {
    const items = [event('09:00', 5), event('09:05', 10)];
    const { blocks, spans } = layOutDay({ day: DAY, items, proposals: [], wakingHours: WAKING });
    const { offsetOf } = createRuler(spans, { minuteHeight: 2, leastHeight: 50 });
    expect(blocks.map(({ width }) => width)).toEqual([1, 1]);
    expect([540, 545, 555, 600].map(offsetOf)).toEqual([1080, 1130, 1180, 1270]);
  });

  test('gaps lie between events and tasks', () => {
    const items = [event('09:00', 60), item('Call', at(`${DAY}T12:00`, 45))];
    const { gaps } = layOutDay({ day: DAY, items, proposals: [], wakingHours: WAKING });
    expect(gaps.map(({ start, end }) => [start, end].map(timeFromMinutes).join('–'))).toEqual([
      '07:00–09:00',
      '10:00–12:00',
      '12:45–23:00',
    ]);
  });

  test('a tap means a gap’s start, now, or further down the half hour touched', () => {
    const gap = { start: 615, end: 900 };
    expect([null, 650, 800].map((minute) => minuteTappedIn(gap, minute, 0))).toEqual([615, 615, 780]);
    expect(minuteTappedIn(gap, null, 702)).toBe(705);
  });

  test('a drag goes in five-minute steps, and stays in the day', () => {
    const span = { start: 540, end: 600 };
    expect(draggedSpan(span, 33, { isResizing: false })).toEqual({ start: 575, end: 635 });
    expect(draggedSpan(span, -900, { isResizing: false })).toEqual({ start: 0, end: 60 });
    expect(draggedSpan(span, -900, { isResizing: true })).toEqual({ start: 540, end: 545 });
  });

  test('a task gains a duration by resizing, and not by moving', () => {
    const task = item('Call', at(`${DAY}T09:00`));
    expect(fieldsAfterDrag(task, DAY, { start: 600, end: 630 })).toEqual(at(`${DAY}T10:00`));
    expect(fieldsAfterDrag(task, DAY, { start: 540, end: 585 })).toEqual(at(`${DAY}T09:00`, 45));
  });
});

describe('Plan my day', () => {
  test('goes by deadline, priority and duration, and leaves out what does not fit', () => {
    const late = item('Late', at('2027-03-08T10:00', 20));
    const today = [
      event('10:00', 11 * 60),
      item('Short', at(DAY, 15)),
      item('Long', at(DAY, 90)),
      item('Urgent', { ...at(DAY, 30), priority: 1 }),
      item('Endless', at(DAY, 240)),
    ];
    const now = `${DAY}T09:02`;
    const spans = planDay(tasksToPlan(today, [late], now), today, WAKING, now);
    expect(Object.entries(spans).map(([key, { start }]) => `${timeFromMinutes(start)} ${key}`)).toEqual([
      '09:05 Late',
      '09:25 Urgent',
      '21:00 Long',
      '22:30 Short',
    ]);
  });

  test('leaves a missed repeat alone if today’s is still to come', () => {
    const [missed, tonight] = ['2027-03-09', DAY].map((day) =>
      item('Pill', { ...at(`${day}T20:00`), rrule: 'FREQ=DAILY' }),
    );
    expect(tasksToPlan([tonight], [missed], `${DAY}T09:00`)).toEqual([]);
    expect(tasksToPlan([tonight], [missed], `${DAY}T21:00`)).toEqual([tonight]);
  });

  test('tasks are left over only if the day does not show them already', () => {
    const [late, thisMorning] = [item('Late', at('2027-03-08')), item('This morning', at(`${DAY}T08:00`))];
    expect(tasksLeftOver([thisMorning], [late, { ...thisMorning }], `${DAY}T09:00`)).toEqual([late]);
  });

  test('never overlaps anything, leaves waking hours or starts in the past', () => {
    const anyTasks = fc.array(
      fc.tuple(
        fc.oneof(
          fc.constantFrom(DAY, '2027-03-01'),
          anyTime.map((time) => `${DAY}T${time}`),
        ),
        fc.option(fc.integer({ min: 1, max: 240 })),
        fc.nat(3),
      ),
      { maxLength: 12 },
    );
    fc.assert(
      fc.property(anyEvents, anyTasks, anyWaking, anyTime, (events, drafts, waking, time) => {
        const tasks = drafts.map(([when, minutes, priority], index) =>
          item(`task ${index}`, { ...at(when, minutes), priority }),
        );
        const today = [...events, ...tasks.filter(({ due }) => due >= DAY)];
        const waiting = tasksToPlan(today, tasks, `${DAY}T${time}`);
        const spans = planDay(waiting, today, waking, `${DAY}T${time}`);

        const staying = today.filter((each) => !each.allDay && !spans[each.key]);
        const taken = new Set(staying.flatMap((each) => minutesIn(spanOn(each, DAY))));
        for (const task of waiting.filter(({ key }) => spans[key])) {
          const minutes = minutesIn(spans[task.key]);
          const usable = minutes.filter((each) => each >= minutesOf(time) && isAwake(waking, each) && !taken.has(each));
          expect(usable).toHaveLength(roomFor(task));
          minutes.forEach((minute) => taken.add(minute));
        }
      }),
      { numRuns: 1000 },
    );
  });
});
