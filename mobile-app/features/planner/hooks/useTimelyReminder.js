import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useDevice, useDialogs, useFormats, useSetting } from '../../../hooks/index.js';
import { dayOf, localWallClock } from '../../../utils/dates/index.js';
import { Cancelled } from '../../../utils/errors.js';
import { isTooLate, timelyReminders } from '../model/lateReminders.js';
import { reminderMoment, scheduleFields, scheduleOf } from '../model/schedule.js';
import { wakingHoursSetting } from '../services/settings.js';

const reminderOf = (item) => ({ ...scheduleOf(item), rrule: item.rrule, reminderMin: item.reminderMin });

/**
 * Gives `withTimelyReminder(fields, saved?)`, for an item that is about to be stored. If its reminder
 * could never come, it asks for another time. It throws if nobody answers, so run it inside `act`.
 */
export function useTimelyReminder() {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const dialogs = useDialogs();
  const formats = useFormats();
  const [wakingHours] = useSetting(wakingHoursSetting);
  const momentOf = (reminder) => reminderMoment(reminder, wakingHours);

  function askInstead(reminder, now) {
    const options = timelyReminders(reminder, now, wakingHours).map((each) => ({
      label: formats.relativeMoment(momentOf(each), dayOf(now)),
      icon: Bell,
      onPress: () => each,
    }));
    const without = () => ({ ...reminder, reminderMin: null });
    Keyboard.dismiss();
    return dialogs.menu({
      title: t(options.length > 0 ? 'planner.reminder.late.choose' : 'planner.reminder.late.title'),
      message: t('planner.reminder.late.message', { when: formats.relativeMoment(momentOf(reminder), dayOf(now)) }),
      actions: [...options, { label: t('planner.reminder.late.without'), icon: BellOff, onPress: without }],
    });
  }

  return async (fields, saved) => {
    const now = localWallClock(clock.now());
    const lateMoment = (item) => isTooLate(reminderOf(item), now, wakingHours) && momentOf(reminderOf(item));
    // One that was saved for that very moment has had its turn.
    if (!lateMoment(fields) || (saved && lateMoment(saved) === lateMoment(fields))) return fields;
    const chosen = await askInstead(reminderOf(fields), now);
    if (!chosen) throw new Cancelled();
    return { ...fields, ...scheduleFields(chosen), reminderMin: chosen.reminderMin };
  };
}
