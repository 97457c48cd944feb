import { jest } from '@jest/globals';

import { openLock } from '../../../mobile-app/features/lock/services/index.js';
import { createClock, createMemoryKeyStore } from '../../support/nodePlatform.js';

const MINUTE = 60_000;

async function phoneWithLock() {
  const phone = {
    outcome: 'passed',
    isOnExcursion: false,
    keyStore: createMemoryKeyStore(),
    clock: createClock(),
    authenticator: { ask: async () => phone.outcome },
    excursions: { isUnderWay: () => phone.isOnExcursion },
  };
  const lock = await openLock(phone);
  await lock.turnOn();
  const isLockedAfter = (milliseconds) => {
    lock.noteAppState('background');
    phone.clock.advance(milliseconds);
    lock.noteAppState('active');
    return lock.current().isLocked;
  };
  return { phone, lock, isLockedAfter };
}

async function tryTimes(times, outcome, phone) {
  phone.outcome = outcome;
  for (let time = 0; time < times; time += 1) await (await openLock(phone)).unlock();
  phone.outcome = 'passed';
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('waits 30 seconds after five failures, through restarts and a clock change', async () => {
  const { phone } = await phoneWithLock();
  await tryTimes(5, 'failed', phone);
  jest.clearAllTimers();
  phone.clock.advance(600 * MINUTE);
  const lock = await openLock(phone);
  await jest.advanceTimersByTimeAsync(29_000);
  await lock.unlock();
  expect(lock.current()).toMatchObject({ isLocked: true, waitSeconds: 1 });
  await jest.advanceTimersByTimeAsync(1000);
  await lock.unlock();
  expect(lock.current().isLocked).toBe(false);
});

it('does not count a cancel as a failure', async () => {
  const { phone } = await phoneWithLock();
  await tryTimes(6, 'cancelled', phone);
  expect((await openLock(phone)).current()).toMatchObject({ isLocked: true, failures: 0, waitSeconds: 0 });
});

it('lets the owner in once the phone has no passcode', async () => {
  const { phone } = await phoneWithLock();
  phone.outcome = 'unprotected';
  const lock = await openLock(phone);
  await lock.unlock();
  expect(lock.current().isLocked).toBe(false);
});

it('stays on unless the owner is recognised', async () => {
  const { phone, lock } = await phoneWithLock();
  phone.outcome = 'failed';
  await lock.turnOff();
  expect((await openLock(phone)).current().isOn).toBe(true);
});

it('locks on the way to the background, but not for the inactive moment of Face ID', async () => {
  const { lock } = await phoneWithLock();
  lock.noteAppState('inactive');
  expect(lock.current().isLocked).toBe(false);
  lock.noteAppState('background');
  expect(lock.current().isLocked).toBe(true);
});

it.each([
  [4 * MINUTE, false],
  [5 * MINUTE, true],
  [-MINUTE, true],
])('with a five-minute delay, after %i ms away, locked is %s', async (away, isLocked) => {
  const { lock, isLockedAfter } = await phoneWithLock();
  await lock.setDelay(5);
  expect(isLockedAfter(away)).toBe(isLocked);
});

it('hides the content while away, so that none shows in the moment before a delayed lock', async () => {
  const { phone, lock } = await phoneWithLock();
  await lock.setDelay(5);
  const hidden = [];
  lock.subscribe(() => hidden.push(lock.current().isAway || lock.current().isLocked));
  lock.noteAppState('background');
  phone.clock.advance(6 * MINUTE);
  lock.noteAppState('active');
  expect(new Set(hidden)).toEqual(new Set([true]));
  await lock.unlock();
  expect(hidden.at(-1)).toBe(false);
});

it('asks for the owner to lengthen the delay, but not to shorten it', async () => {
  const { phone, lock } = await phoneWithLock();
  await lock.setDelay(5);
  phone.outcome = 'cancelled';
  await lock.setDelay(60);
  expect(lock.current().delayMin).toBe(5);
  await lock.setDelay(1);
  expect(lock.current().delayMin).toBe(1);
});

it('forgives our own picker, but not one left open for an hour', async () => {
  const { phone, isLockedAfter } = await phoneWithLock();
  phone.isOnExcursion = true;
  expect([isLockedAfter(3 * MINUTE), isLockedAfter(60 * MINUTE)]).toEqual([false, true]);
});
