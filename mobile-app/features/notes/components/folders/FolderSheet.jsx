import { useTranslation } from 'react-i18next';

import { NameAndHueSheet } from '../../../../components/index.js';
import { useVault } from '../../../../hooks/index.js';
import { LONGEST_TITLE } from '../../model/index.js';
import { saveFolder } from '../../services/index.js';

/** Names and colours `folder`, which is new if it has no id. It is closed while that is null. */
export function FolderSheet({ folder, folders, onClose }) {
  const { t } = useTranslation();
  const vault = useVault();
  return (
    <NameAndHueSheet
      open={folder !== null}
      title={t(folder?.id ? 'notes.folders.edit' : 'notes.folders.new')}
      value={folder}
      isTaken={(name) => ![undefined, folder.id].includes(folders.named(folder.parentId, name)?.id)}
      takenKey="notes.folders.taken"
      maxLength={LONGEST_TITLE}
      onSave={(values) => saveFolder(vault, { ...folder, ...values })}
      onClose={onClose}
    />
  );
}
