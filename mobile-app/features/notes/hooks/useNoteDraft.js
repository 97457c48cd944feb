import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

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
  const { clock } = useDevice();
  const [session] = useState(() => createNoteSession({ vault, clock }, opened));
  const [shown, setShown] = useState(() => ({ ...session.draft(), generation: 0, isDeleted: false }));

  const { touch, flush, status } = useAutosave(session.save, {
    collect: () => editor.current?.flush(),
    onLeave: () => session.pause().then(session.discardIfBlank),
  });

  const pause = useLatest(async () => (await flush()) && (await act(session.pause)).ok);

  const catchUp = useLatest(async () => {
    const { value: news = 'same' } = await act(session.catchUp);
    setShown((last) => ({
      ...last,
      ...session.draft(),
      generation: last.generation + Number(news === 'changed'),
      isDeleted: news === 'deleted',
    }));
  });

  useEffect(() => navigation.addListener('blur', pause), [navigation, pause]);
  useEffect(() => navigation.addListener('focus', catchUp), [navigation, catchUp]);
  useAppState((state) => ({ background: pause, active: catchUp })[state]?.());

  return {
    ...shown,
    id: session.id,
    status,
    flush,
    pause,
    isStored: session.isStored,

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
