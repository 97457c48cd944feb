import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';

import { PermissionPrompt, SelectField } from '../../../../components/index.js';
import { useReminderConsent } from '../../../reminders/index.js';
import { useReminderChoices } from '../../hooks/useReminderChoices.js';

export function ReminderField({ values, onChange }) {
  const { t } = useTranslation();
  const askConsent = useReminderConsent();
  const time = values.kind === 'event' && values.allDay ? null : values.time;
  const { options, whenOf, hint } = useReminderChoices({ ...values, time });

  function choose(reminderMin) {
    onChange({ reminderMin });
    askConsent();
  }

  return (
    <>
      <SelectField
        label={t('planner.reminder.label')}
        icon={Bell}
        options={options.map((option) => ({ ...option, detail: whenOf(option.value) }))}
        value={values.reminderMin}
        hint={hint}
        onChange={choose}
        onClear={() => onChange({ reminderMin: null })}
      />
      {values.reminderMin !== null && <PermissionPrompt name="notifications" />}
    </>
  );
}
