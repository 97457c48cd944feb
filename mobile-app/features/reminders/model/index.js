export { reminderTitlesSetting } from './settings.js';
