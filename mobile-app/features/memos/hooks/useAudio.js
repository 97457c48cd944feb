import { useSyncExternalStore } from 'react';

import { useDevice, useVault } from '../../../hooks/index.js';
import { playbackOf, recordingSessionOf } from '../services/index.js';

export const useRecordingSession = () => recordingSessionOf(useDevice());

export const usePlayback = () => playbackOf(useVault(), useDevice());

/** One value from the state of either. Both change ten times a second, so pick only what is shown. */
export const useWatched = ({ subscribe, current }, pick) => useSyncExternalStore(subscribe, () => pick(current()));
