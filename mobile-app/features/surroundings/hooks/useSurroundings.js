import { useQuery } from '@tanstack/react-query';
import { useEffect, useId, useRef, useState } from 'react';

import { useDevice, useLatest, usePermission, useSetting, useToday, useVault } from '../../../hooks/index.js';
import { usePlaces } from '../../places/index.js';
import { findSamePlace, isPinned } from '../../places/model/index.js';
import { ensurePlace } from '../../places/services/index.js';
import { autoPlaceSetting, healthOnSetting, joinHealth } from '../model/index.js';

/**
 * Sets one of an entry's fields to what `find()` gives, unless the person has set it meanwhile.
 * When `source` changes it takes that back and finds again. A null `source` finds nothing.
 */
function useFilledField(entry, onChange, { name, source, find }) {
  const filled = useRef(null);
  const lookUp = useLatest(find);
  const put = useLatest((value) => {
    if ((entry[name] ?? null) !== filled.current || value === filled.current) return;
    filled.current = value;
    onChange({ [name]: value });
  });

  useEffect(() => {
    put(null);
    if (!source) return undefined;
    let isWanted = true;
    // Whatever cannot be found stays blank, and never interrupts the writing.
    lookUp().then(
      (value) => isWanted && put(value),
      () => {},
    );
    return () => void (isWanted = false);
  }, [source, lookUp, put]);
}

/** Where the phone is, asked once, and whether a saved place is already there. */
function useHere(isWanted) {
  const { location } = useDevice();
  const vault = useVault();
  async function queryFn() {
    const spot = await location.current();
    return spot && { ...spot, isSaved: Boolean(findSamePlace(await vault.list('place'), spot)) };
  }
  const { data } = useQuery({ queryKey: ['surroundings', useId()], queryFn, enabled: isWanted, gcTime: 0 });
  return isWanted ? data : null;
}

/**
 * Fills a new entry's place, weather and health in the background. Place and weather are those of
 * here and now, so an entry that is backdated loses them. `awaitedSpot` is a place that it will get once it is begun,
 * and `needsLocation` says that both wait for a permission that was never asked for.
 */
export function useSurroundings(entry, onChange, { isNew, isBegun }) {
  const { health, weather } = useDevice();
  const vault = useVault();
  const [isHealthOn] = useSetting(healthOnSetting);
  const [wantsPlace] = useSetting(autoPlaceSetting);
  const { isGranted, isDenied } = usePermission('location');
  const [openedOn] = useState(useToday());
  const isNow = isNew && entry.day === openedOn;
  const here = useHere(isNow && wantsPlace && isGranted);
  const spot = [usePlaces().get(entry.placeId), here].find(isPinned);

  useFilledField(entry, onChange, {
    name: 'placeId',
    // An untouched entry leaves nothing behind, so a new place waits until the entry is begun.
    source: here && (here.isSaved || isBegun),
    find: () => ensurePlace(vault, here),
  });
  useFilledField(entry, onChange, {
    name: 'weather',
    source: isNow && spot && `${spot.lat.toFixed(1)} ${spot.lng.toFixed(1)}`,
    find: () => weather.get(spot.lat, spot.lng),
  });
  useFilledField(entry, onChange, {
    name: 'health',
    source: isNew && isHealthOn && entry.day,
    find: async () => joinHealth(null, await health.read(entry.day)),
  });

  return {
    awaitedSpot: here && !here.isSaved && !entry.placeId && !isBegun ? here : undefined,
    needsLocation: isNow && wantsPlace && !isGranted && !isDenied,
  };
}
