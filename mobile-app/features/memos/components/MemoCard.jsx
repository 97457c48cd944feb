import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Chip, IconButton, Panel, Row, Tappable } from '../../../components/index.js';
import { makeStyles, useAction, useDevice, useFormats, useVault } from '../../../hooks/index.js';
import { dayOf, timeOf } from '../../../utils/dates/index.js';
import { usePlayback, useRecordingSession, useWatched } from '../hooks/useAudio.js';
import { useMemoActions } from '../hooks/useMemoActions.js';
import { updateMemo } from '../services/index.js';
import { Scrubber } from './Scrubber.jsx';

const SKIP_SECONDS = 15;

export function MemoCard({ entry: { id: entryId, day }, memo, title }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const formats = useFormats();
  const act = useAction();
  const playback = usePlayback();
  const { wakeLock } = useDevice();
  const { rename, openMenu } = useMemoActions(entryId, memo, title);
  const { mediaId } = memo;
  const isOpen = useWatched(playback, ({ openId }) => openId === mediaId);
  const isPlaying = useWatched(playback, (state) => state.openId === mediaId && state.isPlaying);
  const isLoading = useWatched(playback, (state) => state.openId === mediaId && state.isLoading);
  const position = useWatched(playback, ({ positions }) => positions[mediaId] ?? 0);
  const isRecording = useWatched(useRecordingSession(), ({ phase }) => phase !== 'idle');
  const seekTo = (seconds) => act(() => playback.seekTo(memo, seconds));

  useEffect(() => () => void playback.close(mediaId), [playback, mediaId]);
  // A screen that dimmed and locked would stop the memo part way.
  useEffect(() => (isPlaying ? wakeLock.hold() : undefined), [isPlaying, wakeLock]);
  useLearnedLength(entryId, memo);

  return (
    <Panel role="group" aria-label={title} style={styles.card}>
      <Row gap="none">
        <Tappable wide label={t('memos.renameNamed', { title })} onPress={rename} style={styles.naming}>
          <AppText variant="label" numberOfLines={2}>
            {title}
          </AppText>
          {memo.recordedAt && (
            <AppText variant="caption" tone="secondary">
              {dayOf(memo.recordedAt) === day
                ? formats.time(timeOf(memo.recordedAt))
                : formats.day(dayOf(memo.recordedAt), 'shortWithYear')}
            </AppText>
          )}
        </Tappable>
        <IconButton
          variant="plain"
          icon={Ellipsis}
          label={t('common.moreFor', { name: title })}
          onPress={openMenu}
          style={styles.more}
        />
      </Row>
      <View style={styles.transport}>
        <IconButton
          variant="filled"
          icon={isPlaying ? Pause : Play}
          iconFilled
          label={t(isPlaying ? 'memos.pauseNamed' : 'memos.playNamed', { title })}
          disabled={isRecording || isLoading}
          onPress={() => act(() => (isPlaying ? playback.pause() : playback.play(memo)))}
          style={styles.play}
        />
        <Scrubber memo={memo} title={title} position={position} onSeek={seekTo} />
      </View>
      {(isOpen || position > 0) && <ListeningTools onSkip={(way) => seekTo(position + way * SKIP_SECONDS)} />}
    </Panel>
  );
}

function ListeningTools({ onSkip }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const playback = usePlayback();
  const rate = useWatched(playback, (state) => state.rate);
  const speed = t('memos.rate', { rate: useFormats().number(rate, 1) });
  const seconds = { seconds: SKIP_SECONDS };
  return (
    <Row wrap style={styles.tools}>
      <Chip
        icon={RotateCcw}
        label={t('memos.skip', seconds)}
        spokenLabel={t('memos.skipBack', seconds)}
        onPress={() => onSkip(-1)}
      />
      <Chip label={speed} spokenLabel={t('memos.speed', { speed })} onPress={playback.nextRate} />
      <Chip
        icon={RotateCw}
        label={t('memos.skip', seconds)}
        spokenLabel={t('memos.skipForward', seconds)}
        onPress={() => onSkip(1)}
      />
    </Row>
  );
}

/** An import may not say how long a memo is. The player knows, once it has opened it. */
function useLearnedLength(entryId, memo) {
  const vault = useVault();
  const act = useAction();
  const durationSec = useWatched(usePlayback(), ({ openId, duration }) => (openId === memo.mediaId ? duration : 0));
  useEffect(() => {
    if (memo.durationSec === 0 && durationSec > 0) act(() => updateMemo(vault, entryId, memo, { durationSec }));
  }, [act, durationSec, entryId, memo, vault]);
}

const useStyles = makeStyles(({ radius, sizes, space }) => ({
  card: { gap: 0, paddingTop: space.xs, paddingBottom: 12 },
  naming: {
    flex: 1,
    minHeight: sizes.touch,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'baseline',
    columnGap: space.sm,
    paddingVertical: space.sm,
  },
  more: { marginRight: -space.sm },
  transport: { flexDirection: 'row', gap: 14 },
  play: { width: sizes.control, height: sizes.control, borderRadius: radius.full },
  tools: { justifyContent: 'center', marginBottom: -space.xs },
}));
