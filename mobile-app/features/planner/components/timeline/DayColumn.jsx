import { View } from 'react-native';

import { makeStyles, useLatest, useLook } from '../../../../hooks/index.js';
import { MINUTES_PER_DAY, timeFromMinutes } from '../../../../utils/dates/index.js';
import { drawnSpan, overlap } from '../../model/dayLayout.js';
import { holdsMinute, WHOLE_DAY } from '../../model/daySpans.js';
import { useQuickAdd } from '../quickAdd/QuickAddProvider.jsx';
import { BlockFace, BlockWords } from './BlockFace.jsx';
import { gutterWidth, minuteHeight, placement } from './columnMetrics.js';
import { DayBlock } from './DayBlock.jsx';
import { FreeGap } from './FreeGap.jsx';
import { HourLines } from './HourLines.jsx';
import { TimeMarker } from './TimeMarker.jsx';

/** Twenty-four hours, with the gaps of `layout` and those of its blocks that are `within` a span. */
export function DayColumn({ day, layout, within, wakingHours, nowMinute, dragged, labels, actions, grip, onAdjust }) {
  const styles = useColumnStyles();
  const openQuickAdd = useQuickAdd();
  const addAt = useLatest((minute) => openQuickAdd({ day, time: timeFromMinutes(minute) }));
  return (
    <View style={styles.day}>
      <HourLines wakingHours={wakingHours} labels={labels} />
      {/* Keyed by position, so that another day reuses these views and their gestures. */}
      <View style={styles.lanes}>
        {layout.gaps.map((gap, index) => (
          <FreeGap key={index} gap={gap} nowMinute={nowMinute} labels={labels} onAdd={addAt} />
        ))}
        {layout.blocks.map(
          (block, index) =>
            overlap(block.drawn, within) && (
              <DayBlock
                key={index}
                {...{ block, labels, actions, grip }}
                minutesLeft={holdsMinute(block.span, nowMinute) ? block.span.end - nowMinute : 0}
                isLifted={dragged?.item.key === block.item.key}
                onOpen={block.isProposed ? onAdjust : actions.open}
              />
            ),
        )}
        {dragged && <LiftedBlock {...dragged} labels={labels} />}
      </View>
      {holdsMinute(WHOLE_DAY, nowMinute) && <TimeMarker isNow minute={nowMinute} labels={labels} />}
      {dragged?.span && <TimeMarker minute={dragged.span[dragged.isResizing ? 'end' : 'start']} labels={labels} />}
    </View>
  );
}

function LiftedBlock({ item, span, labels }) {
  const styles = useColumnStyles();
  const theme = useLook();
  if (!span) return null;
  const place = placement(theme, drawnSpan(span));
  return (
    <View style={[place, styles.lifted]}>
      <BlockFace look="solid" color={labels.colorOf(item)} />
      <BlockWords look="solid" height={place.height} title={item.title} details={[labels.span(span)]} />
    </View>
  );
}

export const useColumnStyles = makeStyles((theme) => ({
  day: { height: MINUTES_PER_DAY * minuteHeight(theme) },
  lanes: { position: 'absolute', top: 0, bottom: 0, left: gutterWidth(theme), right: 12 },
  lifted: { pointerEvents: 'none' },
}));
