import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { CheckCircle, Tappable } from '../../../../components/index.js';
import { useFormats, useLook } from '../../../../hooks/index.js';
import { useGrip } from '../../hooks/useGrip.js';
import { useTick } from '../../hooks/useTick.js';
import { joinFacts } from '../../model/itemWords.js';
import { BlockFace, BlockWords } from './BlockFace.jsx';
import { placement } from './columnMetrics.js';

const HANDLE_HEIGHT = 20;
const NARROWEST_WITH_CHECKBOX = 0.5;

function lookOf({ item, isProposed }, isDone, isUnderWay) {
  if (isProposed) return 'proposed';
  if (item.kind === 'task') return isDone ? 'done' : 'task';
  return isUnderWay ? 'solid' : 'event';
}

/** An event or a task in the column. Dragging moves it, and dragging its foot changes its length. */
export const DayBlock = memo(function DayBlock({ block, minutesLeft, isLifted, ruler, labels, actions, grip, onOpen }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { largeText } = useLook();
  const { item, span, drawn, isProposed } = block;
  const [isDone, toggle] = useTick(item, actions.toggleDone);
  const place = placement(ruler, drawn, block);
  const endsHere = span.end <= drawn.end;
  const gesture = useGrip(grip, (y) => ({
    item,
    span,
    isResizing: endsHere && y > place.height - Math.min(HANDLE_HEIGHT, place.height / 3),
  }));

  const look = lookOf(block, isDone, minutesLeft > 0);
  const elapsed = minutesLeft && ruler.offsetOf(span.end - minutesLeft) - place.top;
  const hours = isProposed ? labels.span(span) : labels.hours(item);
  const where = labels.placeOf(item);
  const countdown = look === 'solid' && !largeText && t('timeline.left', { duration: formats.duration(minutesLeft) });
  const hasCheckbox = item.kind === 'task' && !isProposed && block.width >= NARROWEST_WITH_CHECKBOX;

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[place, styles.block, isLifted && styles.left]}>
        <BlockFace look={look} hue={labels.hueOf(item)} elapsed={elapsed} hasHandle={endsHere && !isDone} />
        {hasCheckbox && (
          <View style={styles.checkbox}>
            <CheckCircle label={item.title} value={isDone} color={labels.colorOf(item)} onChange={toggle} />
          </View>
        )}
        <Tappable
          wide
          label={[item.title, hours, where, isProposed && t('timeline.plan.proposed')].filter(Boolean).join(', ')}
          onPress={() => onOpen(item)}
          style={styles.body}
        >
          <BlockWords
            look={look}
            height={place.height}
            title={item.title}
            details={[joinFacts(hours, countdown), joinFacts(labels.progress(item), where)]}
            style={hasCheckbox && styles.afterCheckbox}
          />
        </Tappable>
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  block: { flexDirection: 'row' },
  left: { opacity: 0.35 },
  checkbox: { paddingLeft: 4, paddingTop: 1 },
  body: { flex: 1 },
  afterCheckbox: { paddingLeft: 0 },
});
