export { isOnItsWay, MOST_PENDING, planNotifications } from './plan.js';
export { reminderTitlesSetting } from './settings.js';
