export { inDayOrder } from './agenda.js';
export { blankItem, recordTypes } from './itemTypes.js';
export * from './quickAdd/index.js';
export { endOf, isOverdue, isTimed, momentOf, reminderMoment, scheduleFields, scheduleOf } from './schedule.js';
export { firstOccurrence, occurrencesOf, upcomingOccurrences } from './series.js';
