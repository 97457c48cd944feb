import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';

import { Column, PermissionPrompt, RowGroup, SwitchRow } from '../../../components/index.js';
import { useSetting } from '../../../hooks/index.js';
import { reminderTitlesSetting } from '../model/index.js';

export function RemindersSection() {
  const { t } = useTranslation();
  const [showTitles, setShowTitles] = useSetting(reminderTitlesSetting);
  return (
    <Column gap="sm">
      <RowGroup title={t('reminders.title')} note={t('reminders.note')}>
        <SwitchRow label={t('reminders.showTitles')} icon={BellRing} value={showTitles} onChange={setShowTitles} />
      </RowGroup>
      <PermissionPrompt name="notifications" />
    </Column>
  );
}
