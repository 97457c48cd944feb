import { useEffect, useRef, useState } from 'react';

import { useDevice, useLatest, usePermission, useSetting, useToday, useVault } from '../../../hooks/index.js';
import { isPinned, usePlaces } from '../../places/index.js';
import { findSamePlace } from '../../places/model/index.js';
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

/** A promise that is kept once `condition` has been true. */
function useArrivalOf(condition) {
  const [{ promise, resolve }] = useState(() => {
    const deferred = {};
    deferred.promise = new Promise((keep) => (deferred.resolve = keep));
    return deferred;
  });
  useEffect(() => void (condition && resolve()), [condition, resolve]);
  return promise;
}

/**
 * Fills a new entry's place, weather and health in the background. Place and weather are those of
 * here and now, so an entry that is backdated loses them.
 */
export function useSurroundings(entry, onChange, { isNew, isStored }) {
  const stored = useArrivalOf(isStored);
  const { health, location, weather } = useDevice();
  const vault = useVault();
  const [isHealthOn] = useSetting(healthOnSetting);
  const [wantsPlace] = useSetting(autoPlaceSetting);
  const { isGranted } = usePermission('location');
  const [openedOn] = useState(useToday());
  const isNow = isNew && entry.day === openedOn;
  const place = usePlaces().get(entry.placeId);

  useFilledField(entry, onChange, {
    name: 'placeId',
    source: isNow && wantsPlace && isGranted,
    async find() {
      const spot = await location.current();
      if (!spot) return null;
      // An untouched entry leaves nothing behind, so a new place waits until the entry is stored.
      if (!findSamePlace(await vault.list('place'), spot)) await stored;
      return ensurePlace(vault, spot);
    },
  });
  useFilledField(entry, onChange, {
    name: 'weather',
    source: isNow && isPinned(place) && place.id,
    find: () => weather.get(place.lat, place.lng),
  });
  useFilledField(entry, onChange, {
    name: 'health',
    source: isNew && isHealthOn && entry.day,
    find: async () => joinHealth(null, await health.read(entry.day)),
  });
}
