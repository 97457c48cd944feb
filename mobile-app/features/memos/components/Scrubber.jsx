import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AppText, Row } from '../../../components/index.js';
import { withAlpha } from '../../../constants/theme.js';
import { makeStyles, useLook } from '../../../hooks/index.js';
import { clamp } from '../../../utils/collections.js';
import { clockText, resample } from '../model/index.js';
import { barsThatFit, Waveform } from './Waveform.jsx';

const STEP_SECONDS = 5;
const STEPS = { increment: 1, decrement: -1, ArrowRight: 1, ArrowLeft: -1 };
const ADJUSTMENTS = [{ name: 'increment' }, { name: 'decrement' }];
const EVEN_WAVEFORM = [30];

/** A memo's waveform, to tap or drag along, over the time played and its length. */
export function Scrubber({ memo: { waveform, durationSec }, title, position, onSeek }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useLook();
  const [width, setWidth] = useState(0);
  const [held, setHeld] = useState(null);
  const seconds = Math.min(held ?? position, durationSec);
  const levels = useMemo(
    () => resample(waveform.length > 0 ? waveform : EVEN_WAVEFORM, barsThatFit(width)).map((bar) => bar / 100),
    [waveform, width],
  );

  const secondsAt = ({ x }) => clamp(x / width, 0, 1) * durationSec;
  const step = (name) => STEPS[name] && onSeek(seconds + STEPS[name] * STEP_SECONDS);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-4, 4])
    .onUpdate((touch) => setHeld(secondsAt(touch)))
    .onEnd((touch) => onSeek(secondsAt(touch)).then(() => setHeld(null)));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart((touch) => onSeek(secondsAt(touch)));

  return (
    <View style={styles.scrubber}>
      <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
        <View
          accessible
          role="slider"
          tabIndex={0}
          aria-label={t('memos.positionIn', { title })}
          aria-valuemin={0}
          aria-valuemax={Math.floor(durationSec)}
          aria-valuenow={Math.floor(seconds)}
          aria-valuetext={t('memos.timeOf', { time: clockText(seconds), length: clockText(durationSec) })}
          accessibilityActions={ADJUSTMENTS}
          onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
          onKeyDown={({ key }) => step(key)}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.track}
        >
          <Waveform
            levels={levels}
            height={34}
            lit={Math.ceil((seconds / durationSec || 0) * levels.length)}
            color={colors.accent}
            dimColor={withAlpha(colors.accent, 0.4)}
          />
        </View>
      </GestureDetector>
      <Row spread aria-hidden>
        <AppText variant="caption" tone={seconds > 0 ? 'accent' : 'secondary'} tabular>
          {clockText(seconds)}
        </AppText>
        <AppText variant="caption" tone="secondary" tabular>
          {clockText(durationSec)}
        </AppText>
      </Row>
    </View>
  );
}

const useStyles = makeStyles(({ sizes }) => ({
  scrubber: { flex: 1, minWidth: 0 },
  track: { height: sizes.control, justifyContent: 'center', overflow: 'hidden' },
}));
