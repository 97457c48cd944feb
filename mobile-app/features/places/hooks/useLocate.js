import { useState } from 'react';

import { useAction, useDevice, usePermission } from '../../../hooks/index.js';
import { AppError } from '../../../utils/errors.js';

/** `locate(onAllowed?)` asks for the permission if need be, then gives `{ lat, lng }` or nothing. */
export function useLocate() {
  const { location } = useDevice();
  const permission = usePermission('location');
  const act = useAction();
  const [isLocating, setIsLocating] = useState(false);

  async function findSpot() {
    const spot = await location.current();
    if (!spot) throw new AppError('places.notFound');
    return spot;
  }

  async function locate(onAllowed) {
    if (!(await permission.ensure())) return undefined;
    onAllowed?.();
    setIsLocating(true);
    const { value } = await act(findSpot);
    setIsLocating(false);
    return value;
  }

  return { locate, isLocating, isDenied: permission.isDenied };
}
