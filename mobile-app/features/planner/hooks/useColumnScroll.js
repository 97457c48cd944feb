import { useMemo, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useBottomRoom } from '../../../components/index.js';
import { useFrame, useLatest, useLook } from '../../../hooks/index.js';
import { clamp } from '../../../utils/collections.js';
import { MINUTES_PER_DAY } from '../../../utils/dates/index.js';
import { minuteHeight } from '../components/timeline/columnMetrics.js';

const HEADROOM_MIN = 55;
const EDGE = 40;
const FASTEST_NUDGE = 10;

/** The day column's scrolling, in minutes. `y` is always a distance from the top of the window. */
export function useColumnScroll(ruler) {
  // The ruler changes with the day's blocks, and a drag has to outlive that.
  const offsetOf = useLatest(ruler.offsetOf);
  const minuteAt = useLatest(ruler.minuteAt);
  const scale = minuteHeight(useLook());
  const minutesInView = useFrame().height / scale;
  const isStill = useReducedMotion();
  const bottomRoom = useBottomRoom();
  const viewportRef = useRef(null);
  const scrollRef = useRef(null);
  const place = useRef({ offset: 0, top: 0, bottom: Infinity });

  return useMemo(() => {
    const scrollTo = (y, animated) => scrollRef.current?.scrollTo({ y: Math.max(y, 0), animated });
    const column = {
      show: (minute, animated = false) => void scrollTo(offsetOf(minute) - HEADROOM_MIN * scale, animated && !isStill),
      /** At least what `show(minute)` brings into view. */
      spanShownFor(minute) {
        const start = clamp(minute - HEADROOM_MIN, 0, MINUTES_PER_DAY - minutesInView);
        return { start, end: start + minutesInView };
      },
      measure: () =>
        viewportRef.current.measureInWindow((x, top, width, height) => {
          Object.assign(place.current, { top, bottom: top + height - bottomRoom + EDGE });
        }),
      minuteAt: (y) => minuteAt(y - place.current.top + place.current.offset),
      isAbove: (y) => y < place.current.top,
      /** How hard a finger at `y` pulls the column up (below 0) or down. */
      pullAt(y) {
        const { top, bottom } = place.current;
        const depth = Math.min(y - top - EDGE, 0) + Math.max(y - bottom, 0);
        return clamp(depth / EDGE, -1, 1) * FASTEST_NUDGE;
      },
      nudge: (distance) => scrollTo(place.current.offset + distance, false),
    };
    const onScroll = ({ nativeEvent }) => {
      place.current.offset = nativeEvent.contentOffset.y;
    };
    return { column, viewportRef, scrollProps: { ref: scrollRef, onScroll, scrollEventThrottle: 1 } };
  }, [offsetOf, minuteAt, scale, minutesInView, isStill, bottomRoom]);
}
