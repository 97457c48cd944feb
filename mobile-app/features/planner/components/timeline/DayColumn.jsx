import { View } from 'react-native';

import { makeStyles, useLatest, useLook } from '../../../../hooks/index.js';
import { timeFromMinutes } from '../../../../utils/dates/index.js';
import { drawnSpan, overlap } from '../../model/dayLayout.js';
import { holdsMinute, WHOLE_DAY } from '../../model/daySpans.js';
import { useQuickAdd } from '../quickAdd/QuickAddProvider.jsx';
import { BlockFace, BlockWords } from './BlockFace.jsx';
import { gutterWidth, leastHeight, placement } from './columnMetrics.js';
import { DayBlock } from './DayBlock.jsx';
import { FreeGap } from './FreeGap.jsx';
import { HourLines } from './HourLines.jsx';
import { TimeMarker } from './TimeMarker.jsx';

/** Twenty-four hours, with the gaps of `layout` and those of its blocks that are `within` a span. */
export function DayColumn({ day, layout, within, wakingHours, nowMinute, dragged, onAdjust, ...blockProps }) {
  const styles = useColumnStyles();
  const openQuickAdd = useQuickAdd();
  const addAt = useLatest((minute) => openQuickAdd({ day, time: timeFromMinutes(minute) }));
  const { ruler, labels, actions } = blockProps;
  const drawing = { ruler, labels };
  return (
    <View style={{ height: ruler.height }}>
      <HourLines wakingHours={wakingHours} nowMinute={nowMinute} {...drawing} />
      {/* Beneath the blocks, where it cannot strike through their words. */}
      {holdsMinute(WHOLE_DAY, nowMinute) && <TimeMarker isNow minute={nowMinute} {...drawing} />}
      {/* Keyed by position, so that another day reuses these views and their gestures. */}
      <View style={styles.lanes}>
        {layout.gaps.map((gap, index) => (
          <FreeGap key={index} gap={gap} nowMinute={nowMinute} onAdd={addAt} {...drawing} />
        ))}
        {layout.blocks.map(
          (block, index) =>
            overlap(block.drawn, within) && (
              <DayBlock
                key={index}
                block={block}
                minutesLeft={holdsMinute(block.span, nowMinute) ? block.span.end - nowMinute : 0}
                isLifted={dragged?.item.key === block.item.key}
                onOpen={block.isProposed ? onAdjust : actions.open}
                {...blockProps}
              />
            ),
        )}
        {dragged?.span && <LiftedBlock {...dragged} {...drawing} />}
      </View>
      {dragged?.span && <TimeMarker minute={dragged.span[dragged.isResizing ? 'end' : 'start']} {...drawing} />}
    </View>
  );
}

function LiftedBlock({ item, span, isResizing, ruler, labels }) {
  const styles = useColumnStyles();
  const theme = useLook();
  const place = placement(ruler, drawnSpan(span));
  // Its foot follows the finger for as long as a line of text fits.
  const height = Math.max(place.height, isResizing ? theme.type.body.lineHeight : leastHeight(theme));
  return (
    <View style={[place, styles.lifted, { height }]}>
      <BlockFace look="solid" hue={labels.hueOf(item)} />
      <BlockWords look="solid" height={height} title={item.title} details={[labels.span(span)]} />
    </View>
  );
}

export const useColumnStyles = makeStyles((theme) => ({
  lanes: { position: 'absolute', top: 0, bottom: 0, left: gutterWidth(theme), right: 12 },
  lifted: { pointerEvents: 'none' },
}));
