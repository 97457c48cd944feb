export { seeded } from './plannerSeeded.js';
export { week } from './plannerWeek.js';
