import { z } from 'zod';

const TIMEOUT_MS = 10_000;

// The World Meteorological Organization's codes, each range named by its last.
const CONDITIONS_UP_TO = [
  [1, 'clear'],
  [2, 'partlyCloudy'],
  [3, 'cloudy'],
  [49, 'fog'],
  [59, 'drizzle'],
  [69, 'rain'],
  [79, 'snow'],
  [84, 'rain'],
  [86, 'snow'],
  [99, 'storm'],
];

const forecastSchema = z.object({
  current: z.object({ temperature_2m: z.number(), weather_code: z.int().min(0).max(99) }),
});

/** A `Weather` that speaks the forecast format of the open-source Open-Meteo server. */
export const createWeatherClient = (serverUrl) => ({
  async get(lat, lng) {
    if (!serverUrl) return null;
    // A tenth of a degree is about 10 km: enough for weather, and no use for finding anyone.
    const query = `latitude=${lat.toFixed(1)}&longitude=${lng.toFixed(1)}&current=temperature_2m,weather_code`;
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
    try {
      const response = await fetch(`${serverUrl.replace(/\/+$/, '')}/v1/forecast?${query}`, {
        signal: controller.signal,
      });
      const { current } = forecastSchema.parse(await response.json());
      const [, condition] = CONDITIONS_UP_TO.find(([last]) => current.weather_code <= last);
      return { tempC: current.temperature_2m, condition };
    } catch {
      return null;
    } finally {
      clearTimeout(timer);
    }
  },
});
