export { itemInLink, PLANNER_LINK, QUICK_ADD_LINK } from './links.js';
export { buildSnapshot } from './snapshot.js';
