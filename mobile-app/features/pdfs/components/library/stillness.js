import pLimit from 'p-limit';

import { pause } from '../../../../utils/pause.js';

const STILL_MS = 150;

const inTurn = pLimit(1);
let hasScrolled = false;

/** For the `onScroll` of a list with covers. */
export function noteScroll() {
  hasScrolled = true;
}

/** Does one piece of work at a time, and starts none while a list is moving. */
export const whenStill = (work) =>
  inTurn(async () => {
    while (hasScrolled) {
      hasScrolled = false;
      await pause(STILL_MS);
    }
    return work();
  });
