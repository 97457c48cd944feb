import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useAction, useDevice, usePermission, useVault } from '../../../hooks/index.js';
import { usePlayback, useRecordingSession } from './useAudio.js';

/** `start()` records a memo for an entry, which need not be stored yet. Give the result to `<EntryMemos>`. */
export function useMemoRecorder(entry) {
  const vault = useVault();
  const { haptics } = useDevice();
  const act = useAction();
  const session = useRecordingSession();
  const playback = usePlayback();
  const microphone = usePermission('microphone');
  const [wasRefused, setWasRefused] = useState(false);

  async function record() {
    Keyboard.dismiss();
    const isAllowed = await microphone.ensure();
    setWasRefused(!isAllowed);
    if (!isAllowed) return;
    haptics.light();
    await playback.close();
    await session.start(vault, entry);
  }

  return {
    start: () => act(record),
    isRefused: wasRefused && microphone.isDenied,
    dismissRefusal: () => setWasRefused(false),
  };
}
