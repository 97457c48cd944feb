export { useHolidays } from './hooks/useHolidays.js';
