import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '../../../components/index.js';
import { useEraseEverything } from '../../../context/EraseProvider.jsx';
import { useDevice, useDialogs, useVault } from '../../../hooks/index.js';
import { createSyncAccount } from '../../../services/sync/index.js';
import { nameKey } from '../../../utils/names.js';
import { hasChangesAtRisk } from '../../backup/index.js';
import { useConfirmIdentity } from '../../lock/index.js';

export function EraseSection() {
  const { t } = useTranslation();
  const { askText } = useDialogs();
  const vault = useVault();
  const device = useDevice();
  const confirmIdentity = useConfirmIdentity();
  const eraseEverything = useEraseEverything();

  async function erase() {
    const isAtRisk = await hasChangesAtRisk(vault).catch(() => true);
    const word = t('settings.erase.word');
    const label = t('settings.erase.type', { word });
    const typed = await askText({
      title: t('settings.erase.question'),
      message: t(isAtRisk ? 'settings.erase.messageAtRisk' : 'settings.erase.message'),
      label,
      confirmLabel: t('settings.erase.confirm'),
      danger: true,
      autoCapitalize: 'none',
      validate: (text) => nameKey(text) !== nameKey(word) && label,
    });
    if (!typed || !(await confirmIdentity())) return;
    await createSyncAccount(vault, device).sayGoodbye();
    eraseEverything();
  }

  return (
    <RowGroup>
      <ListRow danger icon={Trash} title={t('settings.erase.title')} trailing={null} onPress={erase} />
    </RowGroup>
  );
}
