import { dayNumber } from '../../mobile-app/utils/dates/index.js';
import { createKnob } from './knob.js';

const TOWNS = {
  Portland: { lat: 45.5231, lng: -122.6765 },
  Lisbon: { lat: 38.7139, lng: -9.1334 },
  Suva: { lat: -18.1416, lng: 178.4419 },
  'no signal': null,
};

export const location = {
  towns: Object.keys(TOWNS),
  town: createKnob('Portland'),
  current: async () => TOWNS[location.town.get()],
};

/** A browser has no platform map, so the app draws its own outlines. */
export const map = { hasTiles: async () => false };

export const weather = {
  isOnline: createKnob(true),
  get: async () => (weather.isOnline.get() ? { tempC: 14, condition: 'partlyCloudy' } : null),
};

export const health = {
  state: createKnob('recorded'),
  connect: async () => ({ absent: 'unavailable', denied: 'denied' })[health.state.get()] ?? 'connected',
  openSettings: async () => health.state.set('recorded'),
  async read(day) {
    const variation = dayNumber(day) % 7;
    return health.state.get() === 'recorded'
      ? { steps: 6200 + variation * 731, sleepMin: 410 + variation * 9 }
      : { steps: null, sleepMin: null };
  },
};
