import { ensurePlace, loadPlaces, savePlace } from '../../../mobile-app/features/places/services/index.js';
import { createTestVault } from '../../support/testVault.js';

const HOME = { name: 'Home', lat: 45.5231, lng: -122.6765 };

it('reuses a place by its name, or from a few steps away', async () => {
  const { vault } = await createTestVault();
  const id = await ensurePlace(vault, HOME);
  expect(await ensurePlace(vault, { name: ' HOME ' })).toBe(id);
  expect(await ensurePlace(vault, { lat: 45.5232, lng: -122.6766 })).toBe(id);
});

it('makes one place of a double tap, and can undo a move', async () => {
  const { vault } = await createTestVault();
  const [{ result: id }] = await Promise.all([savePlace(vault, HOME), savePlace(vault, HOME)]);
  const { undo } = await savePlace(vault, { id, name: 'Away', lat: 1, lng: 2 });
  await undo();
  expect((await loadPlaces(vault)).named()).toEqual([{ id, ...HOME }]);
});

it('keeps apart two places that only share a name', async () => {
  const { vault } = await createTestVault();
  expect(await ensurePlace(vault, HOME)).not.toBe(await ensurePlace(vault, { ...HOME, lat: 38.7 }));
});

it('pins a place that was only named, even at 0, 0', async () => {
  const { vault } = await createTestVault();
  const id = await ensurePlace(vault, { name: 'Buoy' });
  await ensurePlace(vault, { name: 'buoy', lat: 0, lng: 0 });
  expect((await loadPlaces(vault)).named()).toEqual([{ id, name: 'Buoy', lat: 0, lng: 0 }]);
});
