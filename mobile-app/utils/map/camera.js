// A camera is `{ lat, lng, zoom }` on the Web Mercator square, which is 256 points wide at zoom 0.
import { clamp, sortBy } from '../collections.js';
import { EARTH_RADIUS_M, radians } from './distance.js';

export const MIN_ZOOM = 0;
export const MAX_ZOOM = 18;
export const STREET_ZOOM = 15;
const TOWN_ZOOM = 12;
const EDGE_LATITUDE = 85;
const FIT_MARGIN = 48;

export const WORLD_CAMERA = { lat: 25, lng: 0, zoom: 1 };

export const worldWidth = (zoom) => 256 * 2 ** zoom;

export const wrapLongitude = (lng) => ((((lng + 180) % 360) + 360) % 360) - 180;

/** How far south of the equator, in widths of the world. */
const southing = (lat) => -Math.atanh(Math.sin(radians(clamp(lat, -EDGE_LATITUDE, EDGE_LATITUDE)))) / (2 * Math.PI);

const latitudeAt = (south) =>
  clamp((Math.atan(Math.sinh(-south * 2 * Math.PI)) * 180) / Math.PI, -EDGE_LATITUDE, EDGE_LATITUDE);

/** Where a spot is drawn, from the middle of the map, by the shorter way round the world. */
export function offsetOf(spot, camera) {
  const width = worldWidth(camera.zoom);
  return {
    x: (wrapLongitude(spot.lng - camera.lng) / 360) * width,
    y: (southing(spot.lat) - southing(camera.lat)) * width,
  };
}

export function spotAt({ x, y }, camera) {
  const width = worldWidth(camera.zoom);
  return { lat: latitudeAt(southing(camera.lat) + y / width), lng: wrapLongitude(camera.lng + (x / width) * 360) };
}

export const pannedBy = (camera, offset) => ({ ...camera, ...spotAt(offset, camera) });

export const zoomedBy = (camera, steps) => ({ ...camera, zoom: clamp(camera.zoom + steps, MIN_ZOOM, MAX_ZOOM) });

export const metresPerPoint = ({ lat, zoom }) =>
  (2 * Math.PI * EARTH_RADIUS_M * Math.cos(radians(lat))) / worldWidth(zoom);

/** `[west, south, east, north]`. West and east run past ±180 where the view crosses the date line. */
export function boundsOf(camera, { width, height }) {
  const halfSpan = (180 * width) / worldWidth(camera.zoom);
  const [south, north] = [height / 2, -height / 2].map((y) => spotAt({ x: 0, y }, camera).lat);
  return [camera.lng - halfSpan, south, camera.lng + halfSpan, north];
}

const distinctInOrder = (numbers) => sortBy(new Set(numbers), (number) => number);

/** The narrowest band that holds every longitude is whatever the widest gap between them leaves. */
function narrowestBand(longitudes) {
  const sorted = distinctInOrder(longitudes);
  return sorted
    .map((west, index) => ({ west, span: index === 0 ? sorted.at(-1) - west : 360 - (west - sorted[index - 1]) }))
    .reduce((best, band) => (band.span < best.span ? band : best));
}

/** The camera that shows every spot. */
export function cameraAround(spots, { width, height }, closestZoom = TOWN_ZOOM) {
  if (spots.length === 0) return WORLD_CAMERA;
  const { west, span } = narrowestBand(spots.map(({ lng }) => lng));
  const souths = distinctInOrder(spots.map(({ lat }) => southing(lat)));
  const zoomToFit = (room, share) => Math.log2(Math.max(1, room - 2 * FIT_MARGIN) / (worldWidth(0) * share));
  const zoom = Math.min(zoomToFit(width, span / 360), zoomToFit(height, souths.at(-1) - souths[0]));
  return {
    lat: latitudeAt((souths[0] + souths.at(-1)) / 2),
    lng: wrapLongitude(west + span / 2),
    zoom: clamp(zoom, MIN_ZOOM, closestZoom),
  };
}
