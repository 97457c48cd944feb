import { useDeferredValue } from 'react';

const AS_MANY_AS_FIT = 5;

/** For a row that scrolls sideways: the first paint does not wait for the items beyond its edge. */
export const useFirstFewFirst = (items) => items.slice(0, useDeferredValue(Infinity, AS_MANY_AS_FIT));
