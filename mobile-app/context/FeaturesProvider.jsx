import { createContext, useContext, useMemo } from 'react';

import { sortBy } from '../utils/collections.js';

const Features = createContext([]);

export function FeaturesProvider({ features, children }) {
  return <Features value={features}>{children}</Features>;
}

/** All that features list under one key of their `feature.js`, by `order` where they give one. */
export function useContributions(key) {
  const features = useContext(Features);
  return useMemo(
    () =>
      sortBy(
        features.flatMap((feature) => feature[key] ?? []),
        ({ order = 0 }) => order,
      ),
    [features, key],
  );
}
