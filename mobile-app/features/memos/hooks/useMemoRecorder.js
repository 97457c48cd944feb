import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { useAction, useDevice, usePermission, useVault } from '../../../hooks/index.js';
import { usePlayback, useRecordingSession } from './useAudio.js';

/** `start()` records a memo for an entry, which need not be stored yet. */
export function useMemoRecorder(entry) {
  const vault = useVault();
  const { haptics } = useDevice();
  const act = useAction();
  const session = useRecordingSession();
  const playback = usePlayback();
  const microphone = usePermission('microphone');
  const [hasStarted, setHasStarted] = useState(false);

  // The recording can outlast the editor, and its entry's date or place may have changed since it began.
  useEffect(() => () => session.updateEntry(entry), [session, entry]);

  async function record() {
    Keyboard.dismiss();
    if (!(await microphone.ensureOrExplain())) return;
    haptics.light();
    await playback.close();
    await session.start(vault, entry);
    setHasStarted(true);
  }

  return { start: () => act(record), hasStarted };
}
