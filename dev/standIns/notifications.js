import { sortBy } from '../../mobile-app/utils/collections.js';
import { createKnob } from './knob.js';
import { createTaps } from './taps.js';

const CHECK_EVERY_MS = 1000;

// In the clear and through a reload, as the system keeps them.
const pending = createKnob([], 'pendingNotifications');
const delivered = createKnob([], 'deliveredNotifications');
const taps = createTaps();

const drop = (knob, id) => knob.set(knob.get().filter((notification) => notification.id !== id));

export const notifications = {
  prepare: async () => {},
  pendingIds: async () => pending.get().map(({ id }) => id),
  schedule: async (notification) => pending.set(sortBy([...pending.get(), notification], ({ instant }) => instant)),
  cancel: async (id) => drop(pending, id),
  clear: async () => [pending, delivered].forEach((knob) => knob.set([])),
  onOpen: taps.onOpen,

  pending,
  delivered,
  tap({ id, open }) {
    drop(delivered, id);
    taps.tap(open);
  },
};

setInterval(() => {
  for (const due of pending.get().filter(({ instant }) => instant <= Date.now())) {
    drop(pending, due.id);
    delivered.set([due, ...delivered.get()]);
  }
}, CHECK_EVERY_MS);
