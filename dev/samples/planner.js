export { decade } from './plannerDecade.js';
export { week } from './plannerWeek.js';
