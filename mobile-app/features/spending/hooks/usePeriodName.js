import { useFormats } from '../../../hooks/index.js';

/** "March 2027" for a month, and "2027" for a year. */
export function usePeriodName() {
  const formats = useFormats();
  return ({ from, to }) => (from === to ? formats.month(from) : from.slice(0, 4));
}
