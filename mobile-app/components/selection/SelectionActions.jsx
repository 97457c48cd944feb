import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../basics/IconButton.jsx';

/** A page's actions during a `useSelection`: its own `children`, then Delete and the way out. */
export function SelectionActions({ selection: { ids, end }, onDelete, children }) {
  const { t } = useTranslation();

  function remove() {
    end();
    onDelete();
  }

  return (
    <>
      {children}
      <IconButton icon={Trash} label={t('common.delete')} disabled={ids.length === 0} onPress={remove} />
      <IconButton icon={X} label={t('common.selection.end')} onPress={end} />
    </>
  );
}
