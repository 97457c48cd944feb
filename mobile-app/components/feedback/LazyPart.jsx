import { Suspense, useDeferredValue } from 'react';

/**
 * What the first paint need not wait for: a `lazy` component, or content below the fold.
 * React keeps a fallback up for 300 ms once it has shown one, so the `placeholder` is painted as
 * ordinary content, and the children follow in a deferred render.
 */
export function LazyPart({ placeholder = null, children }) {
  const hasPainted = useDeferredValue(true, false);
  return <Suspense fallback={placeholder}>{hasPainted ? children : placeholder}</Suspense>;
}
