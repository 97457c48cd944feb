import { defineSetting } from '../../../services/settings/index.js';

/** An entry's `weather.condition` is one of these or, after an import, any words. */
export const CONDITIONS = ['clear', 'partlyCloudy', 'cloudy', 'fog', 'wind', 'drizzle', 'rain', 'snow', 'storm'];

export const healthOnSetting = defineSetting('healthOn', false, { local: true });

export const autoPlaceSetting = defineSetting('autoPlace', true, { local: true });

/** A reading with no figure in it is no reading, and never replaces a figure that is known. */
export function joinHealth(known, reading) {
  const joined = {
    steps: reading.steps ?? known?.steps ?? null,
    sleepMin: reading.sleepMin ?? known?.sleepMin ?? null,
  };
  return joined.steps === null && joined.sleepMin === null ? null : joined;
}
