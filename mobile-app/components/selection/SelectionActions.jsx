import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '../../context/DialogsProvider.jsx';
import { useAction } from '../../hooks/useAction.js';
import { IconButton } from '../basics/IconButton.jsx';

/** A page's buttons during a `useSelection`. Its own menu `actions` stand between Select all, of `loadAll()`, and Delete. */
export function SelectionActions({ selection: { ids, words, setIds, end }, loadAll, actions, onDelete }) {
  const { t } = useTranslation();
  const dialogs = useDialogs();
  const act = useAction();

  const selectAll = async () => setIds((await loadAll()).map(({ id }) => id));

  function remove() {
    end();
    onDelete();
  }

  const onSelected = [...actions, { label: t('common.delete'), icon: Trash, danger: true, onPress: remove }];
  const openMenu = () =>
    dialogs.menu({
      title: words,
      actions: [
        { label: t('common.selection.all'), icon: ListChecks, onPress: () => act(selectAll) },
        ...onSelected.map((action) => ({ ...action, disabled: ids.length === 0 })),
      ],
    });

  return (
    <>
      <IconButton icon={Ellipsis} label={t('common.more')} onPress={openMenu} />
      <IconButton icon={X} label={t('common.selection.end')} onPress={end} />
    </>
  );
}
