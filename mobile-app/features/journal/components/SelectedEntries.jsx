import Hash from 'lucide-react-native/icons/hash';
import Share from 'lucide-react-native/icons/share';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectionActions } from '../../../components/selection/index.js';
import { useAction, useScreens, useVault } from '../../../hooks/index.js';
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
  const screens = useScreens();
  const trash = useMoveToTrash();
  const [chosenTagIds, setChosenTagIds] = useState(null);
  const { ids } = selection;
  const { starred, tagIds } =
    useJournalQuery(['shared', ids], (store) => loadShared(store, ids)).data ?? NOTHING_SHARED;

  // The sheet shows each tap at once, since writing to thousands of entries takes a while.
  async function retag(to) {
    const from = chosenTagIds;
    setChosenTagIds(to);
    if (!(await act(() => retagEntries(vault, ids, { from, to }))).ok) setChosenTagIds(null);
  }

  function star() {
    selection.end();
    const message = t(starred ? 'journal.selected.unstarred' : 'journal.selected.starred', { count: ids.length });
    act(() => starEntries(vault, ids, !starred), message);
  }

  const actions = [
    { label: t('tags.title'), icon: Hash, onPress: () => setChosenTagIds(tagIds) },
    { label: t(starred ? 'journal.unstar' : 'journal.star'), icon: Star, onPress: star },
    { label: t('journal.selected.export'), icon: Share, onPress: () => screens.open('JournalExport', { ids }) },
  ];
  return (
    <>
      <SelectionActions
        selection={selection}
        loadAll={() => findRows(vault, filters)}
        actions={actions}
        onDelete={() => trash('entry', ids)}
      />
      <TagSheet
        open={chosenTagIds !== null}
        onClose={() => setChosenTagIds(null)}
        value={chosenTagIds ?? tagIds}
        onChange={retag}
      />
    </>
  );
}
