import { afterEach, expect, jest, test } from '@jest/globals';

import { noteScroll, whenStill } from '../../../mobile-app/features/pdfs/components/library/stillness.js';

afterEach(() => jest.useRealTimers());

test('a cover waits for as long as the list moves, and is drawn once it rests', async () => {
  jest.useFakeTimers();
  const draw = jest.fn(() => 'cover');
  noteScroll();
  const drawn = whenStill(draw);
  for (let frame = 0; frame < 60; frame += 1) {
    noteScroll();
    await jest.advanceTimersByTimeAsync(16);
  }
  expect(draw).not.toHaveBeenCalled();

  await jest.runAllTimersAsync();
  expect(await drawn).toBe('cover');
});
