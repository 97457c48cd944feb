import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormats, useVaultQuery } from '../../../hooks/index.js';
import { loadPlaces } from '../services/index.js';

const NONE = [];
const NO_PLACES = { get: () => undefined, named: () => NONE };

export const usePlacesQuery = () => useVaultQuery(['places'], loadPlaces);

/**
 * `get(id)` and `named()`, with `labelOf(id)`: a place's name, or else its coordinates.
 * There are none until they have loaded, and an id whose place was deleted gives undefined.
 */
export function usePlaces() {
  const { t } = useTranslation();
  const formats = useFormats();
  const places = usePlacesQuery().data ?? NO_PLACES;
  return useMemo(() => {
    const coordinatesOf = ({ lat, lng }, digits = 2) =>
      [
        t(lat < 0 ? 'places.south' : 'places.north', { degrees: formats.number(Math.abs(lat), digits) }),
        t(lng < 0 ? 'places.west' : 'places.east', { degrees: formats.number(Math.abs(lng), digits) }),
      ].join(' ');
    const labelOf = (id) => places.get(id) && (places.get(id).name || coordinatesOf(places.get(id)));
    return { ...places, coordinatesOf, labelOf };
  }, [places, formats, t]);
}
