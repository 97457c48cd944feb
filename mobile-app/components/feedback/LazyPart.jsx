import { Suspense, useDeferredValue } from 'react';

/**
 * Holds a `lazy` component. React keeps a fallback up for 300 ms once it has shown one, so this
 * paints the `placeholder` as ordinary content, and lets the component load in a deferred render.
 */
export function LazyPart({ placeholder = null, children }) {
  const hasPainted = useDeferredValue(true, false);
  return <Suspense fallback={placeholder}>{hasPainted ? children : placeholder}</Suspense>;
}
