import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';

import { PermissionPrompt, SelectField } from '../../../../components/index.js';
import { useFormats, useSetting } from '../../../../hooks/index.js';
import { sortBy } from '../../../../utils/collections.js';
import { MINUTES_PER_DAY } from '../../../../utils/dates/index.js';
import { useReminderConsent } from '../../../reminders/index.js';
import { wakingHoursSetting } from '../../services/settings.js';

const DAYS_BEFORE = [0, 1, 2, 7].map((days) => days * MINUTES_PER_DAY);
const MINUTES_BEFORE = [5, 10, 15, 30, 60, 120];

/** Minutes before an item's time, or for one with none, before waking hours begin on its day. */
export function ReminderField({ value, isTimed, onChange }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const [wakingHours] = useSetting(wakingHoursSetting);
  const askConsent = useReminderConsent();
  const leads = sortBy(new Set([...DAYS_BEFORE, ...(isTimed ? MINUTES_BEFORE : []), value ?? 0]), Number);
  const isSet = value !== null;

  function labelOf(minutes) {
    if (minutes === 0) return t(isTimed ? 'planner.reminder.atTime' : 'planner.reminder.onDay');
    if (minutes % MINUTES_PER_DAY === 0) return t('planner.reminder.daysBefore', { count: minutes / MINUTES_PER_DAY });
    return t('planner.reminder.before', { duration: formats.duration(minutes) });
  }

  function choose(minutes) {
    onChange(minutes);
    askConsent();
  }

  return (
    <>
      <SelectField
        label={t('planner.reminder.label')}
        icon={Bell}
        options={leads.map((minutes) => ({ value: minutes, label: labelOf(minutes) }))}
        value={value}
        hint={isSet && !isTimed && t('planner.reminder.atWaking', { time: formats.time(wakingHours.start) })}
        onChange={choose}
        onClear={() => onChange(null)}
      />
      {isSet && <PermissionPrompt name="notifications" />}
    </>
  );
}
