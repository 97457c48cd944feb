import { jest } from '@jest/globals';

import { startUpkeep } from '../../../mobile-app/services/upkeep.js';
import { createListeners } from '../../../mobile-app/utils/listeners.js';
import { createTestVault } from '../../support/testVault.js';

async function start() {
  const { vault } = await createTestVault();
  await vault.list('tag');
  jest.useFakeTimers();
  const states = createListeners();
  const work = jest.fn((tracked) => tracked.list('tag'));
  const onError = jest.fn();
  const upkeep = startUpkeep({
    vault,
    appState: { current: () => 'active', subscribe: states.subscribe },
    work,
    onError,
  });
  upkeep.runSoon();
  await jest.runAllTimersAsync();
  work.mockClear();
  return { vault, states, work, onError, upkeep };
}

afterEach(() => jest.useRealTimers());

it('runs once after a burst of writes to what it read, and not for other writes', async () => {
  const { vault, work } = await start();
  await vault.save('place', { name: 'Home' });
  await jest.runAllTimersAsync();
  for (const name of ['a', 'b', 'c']) await vault.save('tag', { name });
  expect(work).not.toHaveBeenCalled();
  await jest.runAllTimersAsync();
  expect(work).toHaveBeenCalledTimes(1);
});

it('does not wait when the app is left, and runs again when it comes back', async () => {
  const { vault, states, work } = await start();
  await vault.save('tag', { name: 'a' });
  states.tell('background');
  await jest.advanceTimersByTimeAsync(0);
  expect(work).toHaveBeenCalledTimes(1);
  states.tell('active');
  await jest.runAllTimersAsync();
  expect(work).toHaveBeenCalledTimes(2);
});

it('reports a failed run and keeps going, until it is stopped', async () => {
  const { vault, work, onError, upkeep } = await start();
  work.mockRejectedValueOnce(new Error('Busy'));
  for (const name of ['a', 'b']) {
    await vault.save('tag', { name });
    await jest.runAllTimersAsync();
  }
  await vault.save('tag', { name: 'c' });
  upkeep.stop();
  await jest.runAllTimersAsync();
  expect(work).toHaveBeenCalledTimes(2);
  expect(onError).toHaveBeenCalledTimes(1);
});
