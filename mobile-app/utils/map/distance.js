export const EARTH_RADIUS_M = 6_371_000;

export const radians = (degrees) => (degrees * Math.PI) / 180;

/** Along the ground, between two `{ lat, lng }`. */
export function metresBetween(from, to) {
  const north = Math.sin(radians(to.lat - from.lat) / 2);
  const east = Math.sin(radians(to.lng - from.lng) / 2);
  const chord = north ** 2 + Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * east ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(chord)));
}
