import { scaleLinear } from 'd3-scale';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLook } from '../../hooks/index.js';
import { AppText } from '../basics/AppText.jsx';
import { Column, Row } from '../basics/Stack.jsx';
import { LinePlot } from './LinePlot.jsx';
import { Scrubber } from './Scrubber.jsx';

const EDGE = 8;

/**
 * Lines over the same steps, which a finger, the arrow keys or a screen reader can move along.
 * @param {object} props
 * @param {{ key: string, values: number[], color: string, dashed?: boolean }[]} props.series The first is shaded.
 * @param {(index: number) => string} props.stepLabel For the bottom axis.
 * @param {(value: number) => string} props.tickLabel For the grid lines. Large text leaves no room for these.
 * @param {number} props.index The step that is picked, which `onPick(index)` changes.
 * @param {string} props.pickedText That step and its values, in words.
 * @param {{ index: number, color: string, label: string }} [props.mark] A step of the first line to ring.
 */
export function LineChart({ label, series, stepLabel, tickLabel, index, onPick, pickedText, mark, height = 200 }) {
  const { largeText, type } = useLook();
  const [width, setWidth] = useState(0);
  const last = Math.max(...series.map(({ values }) => values.length)) - 1;
  const all = series.flatMap(({ values }) => values);
  const floor = height - EDGE - (mark ? type.badge.lineHeight / 2 : 0);
  const x = scaleLinear([0, last], [EDGE, width - EDGE]);
  const y = scaleLinear([Math.min(0, ...all), Math.max(1, ...all)], [floor, EDGE]).nice();
  const ticks = y.ticks(3).filter(Number.isInteger);
  const labelledSteps = new Set(largeText ? [0, last] : [0, Math.round(last / 2), last]);

  function besideMark() {
    const top = Math.min(y(series[0].values[mark.index]) + EDGE / 2, height - type.badge.lineHeight);
    return mark.index > last / 2 ? { top, right: width - x(mark.index) + EDGE } : { top, left: x(mark.index) + EDGE };
  }

  return (
    <Row gap="xs" style={styles.chart}>
      <Column grow gap="xs" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Scrubber label={label} text={pickedText} index={index} last={last} indexAt={x.invert} onPick={onPick}>
          <View aria-hidden style={[styles.plot, { height }]}>
            {width > 0 && <LinePlot {...{ series, x, y, ticks, index, mark, width, height }} />}
            {width > 0 && mark && (
              <AppText variant="badge" style={[styles.mark, besideMark(), { color: mark.color }]}>
                {mark.label}
              </AppText>
            )}
          </View>
        </Scrubber>
        <Row aria-hidden spread>
          {[...labelledSteps].map((step) => (
            <AppText key={step} variant="caption" tone="secondary">
              {stepLabel(step)}
            </AppText>
          ))}
        </Row>
      </Column>
      {!largeText && <Scale ticks={ticks} y={y} tickLabel={tickLabel} />}
    </Row>
  );
}

/** The labels are spaced by margins, not placed, so that the column is as wide as the widest. */
function Scale({ ticks, y, tickLabel }) {
  const { lineHeight } = useLook().type.caption;
  const downwards = [...ticks].reverse();
  const gapAbove = (tick, index) => y(tick) - (index === 0 ? lineHeight / 2 : y(downwards[index - 1]) + lineHeight);
  return (
    <View aria-hidden style={styles.scale}>
      {downwards.map((tick, index) => (
        <AppText key={tick} variant="caption" tone="faint" tabular style={{ marginTop: gapAbove(tick, index) }}>
          {tickLabel(tick)}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { alignItems: 'flex-start' },
  plot: { pointerEvents: 'none' },
  mark: { position: 'absolute' },
  scale: { alignItems: 'flex-end' },
});
