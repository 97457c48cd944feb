import { geoArea, geoCentroid, geoMercator, geoPath } from 'd3-geo';
import { feature } from 'topojson-client';
import coarseAtlas from 'world-atlas/countries-110m.json';

import { sortBy } from '../../utils/collections.js';
import { boundsOf, offsetOf, worldWidth } from '../../utils/map/index.js';
import { fineAtlas } from './fineAtlas.js';

const FINE_FROM_ZOOM = 3.5;
const NAMED_FROM_POINTS = 70;

const polygonsOf = ({ geometry }) => (geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates);

function shapeOf(coordinates) {
  const box = { west: 180, east: -180, south: 90, north: -90 };
  for (const [lng, lat] of coordinates[0]) {
    box.west = Math.min(box.west, lng);
    box.east = Math.max(box.east, lng);
    box.south = Math.min(box.south, lat);
    box.north = Math.max(box.north, lat);
  }
  return { type: 'Polygon', coordinates, box };
}

const unpacked = new Map();
function countriesOf(atlas) {
  if (!unpacked.has(atlas)) {
    const { features } = feature(atlas, atlas.objects.countries);
    unpacked.set(
      atlas,
      features.map((country) => ({ name: country.properties.name, shapes: polygonsOf(country).map(shapeOf) })),
    );
  }
  return unpacked.get(atlas);
}

/** The countries in view, as one SVG path for a picture of that size. */
export function landPath(camera, size) {
  const [west, south, east, north] = boundsOf(camera, size);
  const isInView = ({ box }) =>
    box.north >= south &&
    box.south <= north &&
    [-360, 0, 360].some((turn) => box.east + turn >= west && box.west + turn <= east);
  const countries = countriesOf(camera.zoom < FINE_FROM_ZOOM ? coarseAtlas : fineAtlas);
  const projection = geoMercator()
    .rotate([-camera.lng, 0])
    .center([0, camera.lat])
    .scale(worldWidth(camera.zoom) / (2 * Math.PI))
    .translate([size.width / 2, size.height / 2])
    .precision(0)
    .clipExtent([
      [-2, -2],
      [size.width + 2, size.height + 2],
    ]);
  const geometries = countries.flatMap(({ shapes }) => shapes.filter(isInView));
  return geoPath(projection).digits(1)({ type: 'GeometryCollection', geometries }) ?? '';
}

let labels = null;

/** The names of the countries in view that are large enough to carry one, with their offsets. */
export function countryNames(camera, size) {
  labels ??= countriesOf(coarseAtlas).map(({ name, shapes }) => {
    const mainland = sortBy(shapes, ({ coordinates }) => coordinates[0].length).at(-1);
    const [lng, lat] = geoCentroid(mainland);
    return { name, lat, lng, breadth: Math.sqrt(geoArea(mainland)) / (2 * Math.PI) };
  });
  return labels
    .filter(({ breadth }) => breadth * worldWidth(camera.zoom) > NAMED_FROM_POINTS)
    .map((label) => ({ name: label.name, ...offsetOf(label, camera) }))
    .filter(({ x, y }) => Math.abs(x) < size.width / 2 && Math.abs(y) < size.height / 2);
}
