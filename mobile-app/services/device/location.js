import { Accuracy, getCurrentPositionAsync, getLastKnownPositionAsync } from 'expo-location';

const RECENT = { maxAge: 120_000, requiredAccuracy: 200 };
const GIVE_UP_MS = 20_000;

// Indoors and offline, a request for a fresh fix can wait for ever.
const freshPosition = () =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, GIVE_UP_MS, null);
    getCurrentPositionAsync({ accuracy: Accuracy.High, mayShowUserSettingsDialog: false })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });

/**
 * Where the phone is, once that is permitted. Null when location is off or there is no fix.
 * @typedef {{ current: () => Promise<{ lat: number, lng: number } | null> }} Location
 */
export const location = {
  async current() {
    try {
      const position = (await getLastKnownPositionAsync(RECENT)) ?? (await freshPosition());
      return position && { lat: position.coords.latitude, lng: position.coords.longitude };
    } catch {
      return null;
    }
  },
};
