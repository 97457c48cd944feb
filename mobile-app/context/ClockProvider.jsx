import { createContext, useContext, useEffect, useState } from 'react';

import { dayOf, localWallClock } from '../utils/dates/index.js';
import { useDevice } from './DeviceProvider.jsx';

const MINUTE_MS = 60_000;

const Now = createContext(null);
const Today = createContext(null);

export function ClockProvider({ children }) {
  const { clock, appState } = useDevice();
  const [now, setNow] = useState(() => localWallClock(clock.now()));

  useEffect(() => {
    let timer;
    function tick() {
      const date = clock.now();
      setNow(localWallClock(date));
      clearTimeout(timer);
      timer = setTimeout(tick, MINUTE_MS - (date.getTime() % MINUTE_MS));
    }
    timer = setTimeout(tick);
    // Timers sleep in the background, so catch up on return.
    const stopListening = appState.subscribe(tick);
    return () => {
      clearTimeout(timer);
      stopListening();
    };
  }, [clock, appState]);

  return (
    <Today value={dayOf(now)}>
      <Now value={now}>{children}</Now>
    </Today>
  );
}

/** The wall-clock moment, such as "2027-03-10T15:04". It renders again each minute. */
export const useNow = () => useContext(Now);

/** The day, such as "2027-03-10". It renders again at midnight. */
export const useToday = () => useContext(Today);
