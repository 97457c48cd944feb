import { foldText } from '../../../../utils/foldText.js';
import { parseAmount } from '../../../../utils/money/index.js';
import { daysPrintedIn } from '../printedDates.js';

// Longer text that holds a date is a description.
const LONGEST_DATE = 25;
const SIDE_AFTER_FIGURE = / ?(?<![a-z])(cr|dr|[sh])\.?$/i;

export const OUTGOING = /^(debit[eo]?|dr|d|s|soll|af|out|cargo)$/i;
export const INCOMING = /^(credit[eo]?|cr|c|h|haben|bij|in|abono)$/i;

export const dayIn = (cell = '', monthFirst = false) =>
  cell.length <= LONGEST_DATE && /\d/.test(cell) ? daysPrintedIn(foldText(cell), monthFirst)[0]?.day : undefined;

/** "12.50 DR" is a `figure` and a `side`. */
export const figureAndSide = (cell = '') => ({
  figure: cell.replace(SIDE_AFTER_FIGURE, ''),
  side: SIDE_AFTER_FIGURE.exec(cell)?.[1],
});

export const isFigure = (cell) => !['empty', 'notANumber'].includes(parseAmount(figureAndSide(cell).figure).problem);
