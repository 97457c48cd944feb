import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

/** The same seed gives the same choices. */
export function createRandom(seed) {
  const generator = mersenne(seed);
  const fraction = () => uniformFloat64(generator);
  const integer = (lowest, highest) => lowest + Math.floor(fraction() * (highest - lowest + 1));
  return {
    fraction,
    integer,
    chance: (probability) => fraction() < probability,
    pick: (items) => items[integer(0, items.length - 1)],
  };
}
