import { boundsOf, offsetOf } from '../../utils/map/index.js';
import towns from './towns.generated.json';

/** The largest towns in view that have `room` for their names, with their offsets. */
export function townNames(camera, size, room) {
  const [, south, , north] = boundsOf(camera, size);
  const named = [];
  for (const [name, lng, lat] of towns) {
    if (lat < south || lat > north) continue;
    const { x, y } = offsetOf({ lat, lng }, camera);
    const crowds = (other) => Math.abs(other.x - x) < room.width && Math.abs(other.y - y) < room.height;
    if (Math.abs(x) < size.width / 2 && !named.some(crowds)) named.push({ name, x, y });
  }
  return named;
}
