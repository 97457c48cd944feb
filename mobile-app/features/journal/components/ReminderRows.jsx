import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';

import { Column, PermissionPrompt, RowGroup, SwitchRow, TimeField } from '../../../components/index.js';
import { usePermission, useSetting } from '../../../hooks/index.js';
import { reminderOnSetting, reminderTimeSetting } from '../services/index.js';

export function ReminderRows({ title }) {
  const { t } = useTranslation();
  const permission = usePermission('notifications');
  const [isOn, setIsOn] = useSetting(reminderOnSetting);
  const [time, setTime] = useSetting(reminderTimeSetting);

  // It stays on after a refusal, so that allowing notifications later is all that it takes.
  async function change(isWanted) {
    await setIsOn(isWanted);
    if (isWanted) await permission.ensure();
  }

  return (
    <Column gap="sm">
      <RowGroup title={title} note={t('journal.reminder.note')}>
        <SwitchRow icon={Bell} label={t('journal.reminder.switch')} value={isOn} onChange={change} />
        {isOn && <TimeField asRow label={t('journal.reminder.time')} value={time} onChange={setTime} />}
      </RowGroup>
      {isOn && <PermissionPrompt name="notifications" />}
    </Column>
  );
}

export function JournalSettings() {
  const { t } = useTranslation();
  return <ReminderRows title={t('common.tabs.journal')} />;
}
