import { localDay } from '../../mobile-app/utils/dates/index.js';
import * as chats from './chats.js';
import * as journal from './journal.js';
import * as notes from './notes.js';
import * as pdfs from './pdfs.js';
import * as planner from './planner.js';
import { createRandom } from './random.js';
import { SIZES } from './sizes.js';
import * as spending from './spending.js';

const AREAS = { planner, journal, chats, notes, spending, pdfs };

/**
 * Fills a vault with a believable "week" or a seeded "decade" or "tenfold". It runs in Node too: the
 * backup and sync tests use the week, which holds every record type.
 */
export async function fillVault(vault, sample, { now, seed = 1, only = Object.keys(AREAS) }) {
  const sizes = SIZES[sample];
  for (const area of only) {
    const fill = AREAS[area][sizes ? 'seeded' : sample];
    await fill({ vault, now, today: localDay(now), random: createRandom(seed), sizes });
  }
}
