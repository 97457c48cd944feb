export { itemReminders } from './itemReminders.js';
export { reschedule } from './reschedule.js';
