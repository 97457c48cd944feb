import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction, useDevice, useLatest, useVault } from '../../../hooks/index.js';
import { useRecordingSession, useWatched } from '../hooks/useAudio.js';
import { RecorderSheet } from './RecorderSheet.jsx';
import { RecordingPill } from './RecordingPill.jsx';

/** Shows the recording under way, wherever in the app its writer has gone. */
export function RecorderHost() {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const vault = useVault();
  const act = useAction();
  const session = useRecordingSession();
  const phase = useWatched(session, (state) => state.phase);
  const isTuckedAway = useWatched(session, (state) => state.isTuckedAway);

  const finish = useLatest(async () => {
    const { value: entryId } = await act(
      () => session.finish(vault),
      (savedTo) => t(savedTo ? 'memos.saved' : 'memos.nothingHeard'),
    );
    if (entryId) haptics.success();
  });

  // The system can end it too, as with Stop on Android's notification.
  useEffect(() => {
    if (phase === 'ended') finish();
  }, [phase, finish]);

  return (
    <>
      <RecorderSheet open={phase !== 'idle' && !isTuckedAway} phase={phase} onFinish={finish} />
      {isTuckedAway && phase !== 'idle' && <RecordingPill phase={phase} onPress={() => session.tuckAway(false)} />}
    </>
  );
}
