import { Children } from 'react';

import { ChipRow, LazyPart } from '../../../../components/index.js';

const IN_SIGHT = 5;

/** A ChipRow that scrolls, for children that can be many: those out of sight follow the first paint. */
export function SidewaysList({ children }) {
  const all = Children.toArray(children);
  if (all.length === 0) return null;
  return (
    <ChipRow scroll>
      {all.slice(0, IN_SIGHT)}
      <LazyPart>{all.slice(IN_SIGHT)}</LazyPart>
    </ChipRow>
  );
}
