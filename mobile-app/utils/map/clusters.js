import Supercluster from 'supercluster';

import { groupBy } from '../collections.js';
import { boundsOf, MAX_ZOOM, worldWidth } from './camera.js';

const PIN_SPACING = 76;

/**
 * Gathers pins (`{ lat, lng, ... }`) that would overlap. A group's `lead` is whichever of its pins
 * came first. Its `zoomToSplit` is null when no zoom would part them.
 */
export function createClusters(pins) {
  const spots = [...groupBy(pins, ({ lat, lng }) => `${lat},${lng}`).values()];
  const index = new Supercluster({
    radius: PIN_SPACING,
    extent: worldWidth(0),
    maxZoom: MAX_ZOOM,
    reduce(total, { count, spot }) {
      total.count += count;
      total.spot = Math.min(total.spot, spot);
    },
  }).load(
    spots.map((pinsThere, spot) => ({
      type: 'Feature',
      properties: { spot, count: pinsThere.length },
      geometry: { type: 'Point', coordinates: [pinsThere[0].lng, pinsThere[0].lat] },
    })),
  );

  function groupOf({ id, geometry, properties }) {
    const [lng, lat] = geometry.coordinates;
    const { cluster, count, spot } = properties;
    const zoomToSplit = cluster ? index.getClusterExpansionZoom(id) : Infinity;
    const leaves = () => (cluster ? index.getLeaves(id, Infinity) : [{ properties }]);
    return {
      key: spot,
      lat,
      lng,
      count,
      lead: spots[spot][0],
      zoomToSplit: zoomToSplit > MAX_ZOOM ? null : zoomToSplit,
      pins: () => leaves().flatMap((leaf) => spots[leaf.properties.spot]),
    };
  }

  return {
    spotCount: spots.length,
    inView: (camera, size) => index.getClusters(boundsOf(camera, size), Math.floor(camera.zoom)).map(groupOf),
  };
}
