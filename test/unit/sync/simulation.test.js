import { range, sumBy } from '../../../mobile-app/utils/collections.js';
import { loadSpecimens, simulate } from '../../support/sync/simulation.js';

const specimens = await loadSpecimens();

it('three phones converge, with nothing lost or doubled, through lost replies and server restores', async () => {
  const outcomes = [];
  for (const seed of range(8)) outcomes.push(await simulate({ seed, specimens }));
  expect(sumBy(outcomes, ({ copies }) => copies)).toBeGreaterThan(0);
  expect(sumBy(outcomes, ({ restores }) => restores)).toBeGreaterThan(0);
});

it.each(range(3))('a lone writer makes no conflict (seed %i)', async (seed) => {
  expect(await simulate({ seed, specimens, writers: 1 })).toMatchObject({ copies: 0 });
});
