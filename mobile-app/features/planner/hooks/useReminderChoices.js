import { useTranslation } from 'react-i18next';

import { useFormats, useNow, useSetting } from '../../../hooks/index.js';
import { sortBy } from '../../../utils/collections.js';
import { dayOf, MINUTES_PER_DAY } from '../../../utils/dates/index.js';
import { isTooLate, usualLeads } from '../model/lateReminders.js';
import { reminderMoment } from '../model/schedule.js';
import { wakingHoursSetting } from '../services/settings.js';

/** The reminders that suit an item, as `options`, `whenOf` each, and a `hint` where the chosen one could surprise. */
export function useReminderChoices({ day, time, rrule, reminderMin }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const now = useNow();
  const [wakingHours] = useSetting(wakingHoursSetting);
  const leads = sortBy(new Set([...usualLeads({ time }), reminderMin ?? 0]), Number);

  function labelOf(minutes) {
    if (minutes === 0) return t(time ? 'planner.reminder.atTime' : 'planner.reminder.onDay');
    if (minutes % MINUTES_PER_DAY === 0) return t('planner.reminder.daysBefore', { count: minutes / MINUTES_PER_DAY });
    return t('planner.reminder.before', { duration: formats.duration(minutes) });
  }

  function hint() {
    if (reminderMin === null || !day) return null;
    const hasPassed = isTooLate({ day, time, rrule, reminderMin }, now, wakingHours);
    const waking = { time: formats.time(wakingHours.start) };
    if (!hasPassed) return time ? null : t('planner.reminder.atWaking', waking);
    return time || reminderMin > 0 ? t('planner.reminder.passed') : t('planner.reminder.needsTime', waking);
  }

  const whenOf = (minutes) =>
    formats.relativeMoment(
      reminderMoment({ day: day ?? dayOf(now), time, reminderMin: minutes }, wakingHours),
      dayOf(now),
    );

  return { options: leads.map((value) => ({ value, label: labelOf(value) })), whenOf, hint: hint() };
}
