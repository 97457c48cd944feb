export { useReminderConsent } from './hooks/useReminderConsent.js';
