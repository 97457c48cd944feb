// node dev/scripts/simulateSync.js [runs] [first seed]
// The sync simulation over many seeds. Every tenth has a lone writer, who must make no conflict.
import { loadSpecimens, simulate } from '../../test/support/sync/simulation.js';

const [runs = 2000, firstSeed = 0] = process.argv.slice(2).map(Number);
const specimens = await loadSpecimens();
const totals = { runs, types: specimens.length + 1, failures: 0, copies: 0, restores: 0 };

for (let seed = firstSeed; seed < firstSeed + runs; seed += 1) {
  const writers = seed % 10 === 9 ? 1 : 3;
  try {
    const { copies, restores } = await simulate({ seed, specimens, writers });
    if (writers === 1 && copies > 0) throw new Error('a lone writer made a conflict');
    totals.copies += copies;
    totals.restores += restores;
  } catch (error) {
    totals.failures += 1;
    console.error(`Seed ${seed}: ${error.message}`);
  }
}

console.log(totals);
process.exitCode = Math.sign(totals.failures);
