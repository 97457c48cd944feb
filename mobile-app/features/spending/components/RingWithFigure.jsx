import { DonutChart } from '../../../components/charts/index.js';
import { useLook } from '../../../hooks/index.js';
import { Figure } from './Figure.jsx';

const LONGEST_INSIDE = 11;

/** A ring with a `figure` in its middle, or beneath it when that would not fit. */
export function RingWithFigure({ figure, ...chart }) {
  const fitsInside = !useLook().largeText && figure.value.length <= LONGEST_INSIDE;
  const words = <Figure centered {...figure} />;
  return (
    <>
      <DonutChart {...chart}>{fitsInside && words}</DonutChart>
      {!fitsInside && words}
    </>
  );
}
