import { jest } from '@jest/globals';

import { createSaveQueue } from '../../../mobile-app/utils/saveQueue.js';

const pass = (milliseconds) => jest.advanceTimersByTimeAsync(milliseconds);

function queueFor(save) {
  const statuses = [];
  return { statuses, ...createSaveQueue({ save, onStatus: (status) => statuses.push(status) }) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('nothing is saved until something changes', async () => {
  const save = jest.fn();
  expect(await queueFor(save).flush()).toBe(true);
  expect(save).not.toHaveBeenCalled();
});

test('someone who never stops typing is saved within a second', async () => {
  const save = jest.fn();
  const { touch } = queueFor(save);
  for (let key = 0; key < 9; key += 1) {
    touch();
    await pass(100);
  }
  expect(save).toHaveBeenCalledTimes(1);
});

test('a change during a slow save waits for it, and is saved next', async () => {
  const save = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 2000)));
  const { touch, statuses } = queueFor(save);
  touch();
  await pass(900);
  touch();
  await pass(1000);
  expect(save).toHaveBeenCalledTimes(1);
  await pass(4000);
  expect(save).toHaveBeenCalledTimes(2);
  expect(statuses.indexOf('saved')).toBe(statuses.length - 1);
});

test('a failure is told once, and tried again until it is stored', async () => {
  const full = new Error('The disk is full');
  const { touch, flush, statuses } = queueFor(jest.fn().mockRejectedValueOnce(full).mockRejectedValueOnce(full));
  touch();
  expect(await flush()).toBe(false);
  await pass(10_000);
  expect(statuses).toEqual(['saving', 'failed', 'saved']);
});

test('what was dropped is not tried again', async () => {
  const save = jest.fn().mockRejectedValue(new Error('The disk is full'));
  const { touch, flush, drop } = queueFor(save);
  touch();
  await flush();
  drop();
  await pass(10_000);
  expect(save).toHaveBeenCalledTimes(1);
});
