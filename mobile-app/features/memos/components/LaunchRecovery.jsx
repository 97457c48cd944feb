import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction, useDevice, useLatest, useScreens, useSnackbar, useVault } from '../../../hooks/index.js';
import { useRecordingSession } from '../hooks/useAudio.js';

/** Saves any recording that a crash cut short, and then deletes the plaintext that was left lying about. */
export function LaunchRecovery() {
  const { t } = useTranslation();
  const { leftovers } = useDevice();
  const vault = useVault();
  const act = useAction();
  const show = useSnackbar();
  const screens = useScreens();
  const session = useRecordingSession();

  const tidyUp = useLatest(async () => {
    const plaintext = await leftovers.find();
    const { value: [id] = [] } = await act(() => session.recover(vault));
    if (id)
      show({
        message: t('memos.recovered'),
        action: { label: t('memos.open'), onPress: () => screens.open('EntryEditor', { id }) },
      });
    await Promise.allSettled(plaintext.map((file) => file.release()));
  });

  useEffect(() => void tidyUp(), [tidyUp]);
  return null;
}
