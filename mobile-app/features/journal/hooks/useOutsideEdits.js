import { useEffect } from 'react';

import { useIsAnySheetOpen } from '../../../context/SheetStackProvider.jsx';
import { useAction, useLatest, useVault } from '../../../hooks/index.js';

/** Calls `onNewer(entry)` when another phone edits an entry that is being read. Text never moves under a writer. */
export function useOutsideEdits(draft, editor, onNewer) {
  const vault = useVault();
  const act = useAction();
  const isUnderSheet = useIsAnySheetOpen();
  const isReading = useLatest(() => !isUnderSheet && editor.current?.isFocused() === false);

  const hearWrite = useLatest(async ({ types }) => {
    if (!types.has('entry') || !isReading()) return;
    const { value: newer } = await act(draft.loadNewer);
    if (newer && isReading()) onNewer(newer);
  });
  useEffect(() => vault.subscribe(hearWrite), [vault, hearWrite]);
}
