import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Hash from 'lucide-react-native/icons/hash';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Share from 'lucide-react-native/icons/share';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/index.js';
import { SelectionActions } from '../../../components/selection/index.js';
import { useAction, useDialogs, useScreens, useVault } from '../../../hooks/index.js';
import { TagSheet } from '../../tags/index.js';
import { useMoveToTrash } from '../../trash/index.js';
import { useJournalQuery } from '../hooks/useJournalQuery.js';
import { findRows, loadShared, retagEntries, starEntries } from '../services/index.js';

const NOTHING_SHARED = { starred: false, tagIds: [] };

/** The header's actions while entries are being selected. "Select all" takes all that pass the `filters`. */
export function SelectedEntries({ selection, filters }) {
  const { t } = useTranslation();
  const vault = useVault();
  const act = useAction();
  const dialogs = useDialogs();
  const screens = useScreens();
  const trash = useMoveToTrash();
  const [isTagging, setIsTagging] = useState(false);
  const { ids } = selection;
  const { starred, tagIds } =
    useJournalQuery(['shared', ids], (store) => loadShared(store, ids)).data ?? NOTHING_SHARED;

  const selectAll = async () => selection.setIds((await findRows(vault, filters)).map(({ id }) => id));
  const retag = (to) => act(() => retagEntries(vault, ids, { from: tagIds, to }));

  function star() {
    selection.end();
    const message = t(starred ? 'journal.selected.unstarred' : 'journal.selected.starred', { count: ids.length });
    act(() => starEntries(vault, ids, !starred), message);
  }

  const disabled = ids.length === 0;
  const openMenu = () =>
    dialogs.menu({
      title: selection.words,
      actions: [
        { label: t('common.selection.all'), icon: ListChecks, onPress: () => act(selectAll) },
        { label: t('tags.title'), icon: Hash, disabled, onPress: () => setIsTagging(true) },
        { label: t(starred ? 'journal.unstar' : 'journal.star'), icon: Star, disabled, onPress: star },
        {
          label: t('journal.selected.export'),
          icon: Share,
          disabled,
          onPress: () => screens.open('JournalExport', { ids }),
        },
      ],
    });

  return (
    <SelectionActions selection={selection} onDelete={() => trash('entry', ids)}>
      <IconButton icon={Ellipsis} label={t('common.more')} onPress={openMenu} />
      <TagSheet open={isTagging} onClose={() => setIsTagging(false)} value={tagIds} onChange={retag} />
    </SelectionActions>
  );
}
