import { AppText } from '../../../components/index.js';
import { range } from '../../../utils/collections.js';
import { useRecordingSession, useWatched } from '../hooks/useAudio.js';
import { clockText } from '../model/index.js';
import { barsThatFit, Waveform } from './Waveform.jsx';

/** The last few seconds that the microphone heard, arriving from the right. */
export function LiveWaveform({ width, ...props }) {
  const recent = useWatched(useRecordingSession(), ({ recentLevels }) => recentLevels);
  const count = barsThatFit(width);
  return <Waveform levels={range(count).map((bar) => recent[recent.length - count + bar] ?? 0)} {...props} />;
}

export function LiveTimer(props) {
  const time = useWatched(useRecordingSession(), ({ seconds }) => clockText(seconds));
  return (
    <AppText tabular {...props}>
      {time}
    </AppText>
  );
}
