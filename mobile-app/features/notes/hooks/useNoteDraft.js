import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useIsAnySheetOpen } from '../../../context/SheetStackProvider.jsx';
import { useAction, useAppState, useAutosave, useDevice, useLatest, useVault } from '../../../hooks/index.js';
import { createNoteSession } from '../services/index.js';

/**
 * The note being edited, stored as it changes. Its `generation` rises when text that was stored
 * from elsewhere, such as a restored version, must take the place of what the editor shows.
 */
export function useNoteDraft(opened, editor) {
  const vault = useVault();
  const act = useAction();
  const navigation = useNavigation();
  const isUnderSheet = useIsAnySheetOpen();
  const { clock } = useDevice();
  const [session] = useState(() => createNoteSession({ vault, clock }, opened));
  const [shown, setShown] = useState(() => ({
    ...session.draft(),
    generation: 0,
    isDeleted: Boolean(opened.trashedAt),
  }));

  const { touch, flush, status } = useAutosave(session.save, {
    collect: () => editor.current?.flush(),
    onLeave: () => session.pause().then(session.discardIfBlank),
  });

  const pause = useLatest(async () => (await flush()) && (await act(session.pause)).ok);

  const catchUp = useLatest(async () => {
    const { value: news } = await act(session.catchUp);
    if (news === 'changed') setShown((last) => ({ ...session.draft(), generation: last.generation + 1 }));
    return news;
  });

  const comeBack = useLatest(async () => {
    const isDeleted = (await catchUp()) === 'deleted';
    setShown((last) => ({ ...last, ...session.draft(), isDeleted }));
  });

  // A sync or an Undo shows at once to someone who is reading. Text never moves under someone who is writing.
  const hearWrite = useLatest(({ types }) => {
    const isReading = navigation.isFocused() && !isUnderSheet && editor.current?.isFocused() === false;
    if (!types.has('note')) return;
    if (shown.isDeleted) comeBack();
    else if (isReading) catchUp();
  });

  useEffect(() => vault.subscribe(hearWrite), [vault, hearWrite]);
  useEffect(() => navigation.addListener('blur', pause), [navigation, pause]);
  useEffect(() => navigation.addListener('focus', comeBack), [navigation, comeBack]);
  useAppState((state) => ({ background: pause, active: comeBack })[state]?.());

  return {
    ...shown,
    id: session.id,
    status,
    flush,
    pause,
    isStored: session.isStored,

    whileAttaching: (attach) =>
      session.whileAttaching(() => {
        // A folder or tags that were chosen while the note was blank are not stored yet.
        touch();
        return attach();
      }),

    /** The text stays out of state, so that a keystroke renders nothing. */
    setBody(body) {
      session.edit({ body });
      touch();
    },

    set(changes) {
      session.edit(changes);
      setShown((last) => ({ ...last, ...changes }));
      touch();
    },
  };
}
