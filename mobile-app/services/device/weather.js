import Constants from 'expo-constants';

import { createWeatherClient } from '../weather/index.js';

/**
 * The weather now, from the server named in the app's configuration. Null when offline or when none is named.
 * @typedef {{ get: (lat: number, lng: number) => Promise<{ tempC: number, condition: string } | null> }} Weather
 */
export const weather = createWeatherClient(Constants.expoConfig?.extra?.weatherUrl);
