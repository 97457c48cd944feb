export { exportMarkdown } from './exportMarkdown.js';
export { importDayOne } from './importDayOne.js';
