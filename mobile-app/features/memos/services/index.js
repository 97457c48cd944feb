export { removeMemo, updateMemo } from './editMemos.js';
export { playbackOf } from './playback.js';
export { recordingSessionOf } from './recordingSession.js';
