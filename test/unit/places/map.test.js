import fc from 'fast-check';

import { pinsOfEntries } from '../../../mobile-app/features/journalMap/model/index.js';
import { range, sumBy } from '../../../mobile-app/utils/collections.js';
import { createClusters } from '../../../mobile-app/utils/map/clusters.js';
import { cameraAround, metresBetween, offsetOf, spotAt } from '../../../mobile-app/utils/map/index.js';

const SIZE = { width: 358, height: 520 };
const SUVA = { lat: -18.14, lng: 178.44 };
const APIA = { lat: -13.83, lng: -171.76 };

const degrees = (limit) => fc.integer({ min: -limit * 1000, max: limit * 1000 }).map((value) => value / 1000);
const spot = fc.record({ lat: degrees(70), lng: degrees(180) });

it('fits two islands across the date line without showing the whole world', () => {
  const camera = cameraAround([SUVA, APIA], SIZE);
  expect(camera.zoom).toBeGreaterThan(4);
  expect([offsetOf(SUVA, camera).x < 0, offsetOf(APIA, camera).x > 0]).toEqual([true, true]);
  expect(createClusters([SUVA, APIA]).inView(camera, SIZE)).toHaveLength(2);
});

it('names a spot after its busiest place, where years of addresses lie metres apart', () => {
  const places = { nextDoor: SUVA, home: { ...SUVA, lat: SUVA.lat + 0.0001 } };
  const entries = ['nextDoor', 'home', 'home', 'deleted', null].map((placeId) => ({ placeId }));
  const pins = pinsOfEntries(entries, (id) => places[id]);
  expect(createClusters(pins).inView(cameraAround(pins, SIZE), SIZE)).toMatchObject([
    { count: 3, zoomToSplit: null, lead: { placeId: 'home' } },
  ]);
});

it('counts every pin exactly once in the first view', () => {
  fc.assert(
    fc.property(
      fc.array(spot, { minLength: 1, maxLength: 60, size: 'max' }),
      fc.constantFrom(288, 358, 398),
      (pins, width) => {
        const size = { ...SIZE, width };
        const groups = createClusters(pins).inView(cameraAround(pins, size), size);
        expect(sumBy(groups, ({ count }) => count)).toBe(pins.length);
        expect(new Set(groups.flatMap((group) => group.pins())).size).toBe(pins.length);
      },
    ),
  );
});

it('finds the spot that it drew at an offset', () => {
  fc.assert(
    fc.property(spot, spot, fc.integer({ min: 1, max: 18 }), (pin, centre, zoom) => {
      const camera = { ...centre, zoom };
      expect(metresBetween(spotAt(offsetOf(pin, camera), camera), pin)).toBeLessThan(0.01);
    }),
  );
});

it('opens pins on one spot as a list, and zooms in on those that can part', () => {
  const home = range(2000).map(() => ({ ...SUVA }));
  const camera = { ...SUVA, zoom: 3 };
  expect(createClusters(home).inView(camera, SIZE)).toMatchObject([{ count: 2000, zoomToSplit: null }]);
  const clusters = createClusters([...home, { lat: -18.2, lng: 178.5 }]);
  const [{ zoomToSplit }] = clusters.inView(camera, SIZE);
  expect(clusters.inView({ ...camera, zoom: zoomToSplit }, SIZE)).toHaveLength(2);
});
