import { createListeners } from '../../mobile-app/utils/listeners.js';
import { createKnob } from './knob.js';

const APPS = [
  { id: 'example.cascade', name: 'Cascade Credit Union' },
  { id: 'example.tapling', name: 'Tapling Wallet' },
  { id: 'example.messages', name: 'Messages' },
  { id: 'example.weather', name: 'Weather' },
];

const listeners = createListeners();
const phone = createKnob('Android', 'bankPhone');
const access = createKnob('undetermined', 'bankAccess');
const watched = createKnob([], 'bankWatched');
// In memory only, since a browser has no key store to seal it with.
let queue = [];

export const bankNotifications = {
  apps: APPS,
  knobs: { phone, access, watched },

  /** Plays another app posting a notification. Gives true if the listener took it. */
  post({ appId = APPS[0].id, key = crypto.randomUUID(), title = APPS[0].name, text, postedAt = Date.now() }) {
    if (access.get() !== 'granted' || !watched.get().includes(appId)) return false;
    queue = [...queue, { id: crypto.randomUUID(), appId, key, title, text, postedAt }];
    listeners.tell();
    return true;
  },

  isSupported: () => phone.get() === 'Android',
  hasAccess: async () => access.get() === 'granted',
  openAccessSettings: async () => access.get() === 'undetermined' && access.set('granted'),
  installedApps: async () => APPS,
  watch: async (appIds) => watched.set(appIds),
  waiting: async () => queue,
  subscribe: listeners.subscribe,

  async forget(ids) {
    queue = queue.filter(({ id }) => !ids.includes(id));
  },

  async clear() {
    watched.set([]);
    queue = [];
  },
};
