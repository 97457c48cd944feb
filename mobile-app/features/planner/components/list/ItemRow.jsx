import Bell from 'lucide-react-native/icons/bell';
import Calendar from 'lucide-react-native/icons/calendar';
import Check from 'lucide-react-native/icons/check';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, CheckCircle, Glyph, IconDisc, SwipeRow, Tappable } from '../../../../components/index.js';
import { useLook } from '../../../../hooks/index.js';
import { useTick } from '../../hooks/useTick.js';
import { PRIORITY_TONES, PriorityMark } from '../PriorityMark.jsx';
import { MARK_SIZE, RowWords, useRowStyles } from './RowParts.jsx';

function factsOf(item, { withDay, isLate, labels, colors }) {
  const project = labels.projectOf(item);
  return [
    { text: item.doneAt ? labels.doneAt(item) : labels.when(item, { withDay }), color: isLate && colors.danger },
    { text: !item.done && labels.progress(item) },
    { text: labels.placeOf(item) },
    { text: project?.name, color: colors.hues[project?.color] },
    { text: labels.tagsOf(item).join(' ') },
  ].filter(({ text }) => text);
}

/** A task or an event. Swiping right completes, swiping left deletes, and holding opens its menu. */
export const ItemRow = memo(function ItemRow({ item, withDay, isLate, isNow, isOver, labels, actions }) {
  const styles = useRowStyles();
  const { t } = useTranslation();
  const { colors } = useLook();
  const [isDone, toggle] = useTick(item, actions.toggleDone);
  const isTask = item.kind === 'task';
  const facts = factsOf(item, { withDay, isLate, labels, colors });
  const spoken = [
    item.title,
    isLate && t('planner.sections.overdue'),
    ...facts.map(({ text }) => text),
    isNow && t('planner.now'),
    item.rrule && t('planner.repeats'),
    item.priority > 0 && t('planner.priorityNumber', { priority: item.priority }),
  ];
  const completion = item.done
    ? { label: t('planner.reopen'), icon: Undo, tone: 'brand', onSwipe: toggle }
    : { label: t('common.done'), icon: Check, tone: 'success', onSwipe: toggle };

  return (
    <SwipeRow
      leading={isTask && completion}
      trailing={{ label: t('common.delete'), icon: Trash, tone: 'danger', onSwipe: () => actions.remove(item) }}
    >
      <View style={styles.row}>
        <View style={styles.mark}>
          {isTask ? (
            <CheckCircle
              label={item.title}
              value={isDone}
              color={colors[PRIORITY_TONES[item.priority]]}
              onChange={toggle}
            />
          ) : (
            <IconDisc icon={Calendar} size={MARK_SIZE} color={isOver ? colors.faint : labels.colorOf(item)} />
          )}
        </View>
        <Tappable
          wide
          label={spoken.filter(Boolean).join(', ')}
          onPress={() => actions.open(item)}
          onLongPress={() => actions.showMenu(item)}
          style={styles.body}
        >
          <RowWords title={item.title} facts={facts} isDone={isDone} isOver={isOver} />
          <View style={styles.signs}>
            {isNow && (
              <AppText variant="badge" tone="accent" style={styles.now}>
                {t('planner.now')}
              </AppText>
            )}
            {item.reminderMin !== null && !item.done && <Glyph icon={Bell} size={16} tone="faint" />}
            {item.rrule && <Glyph icon={Repeat} size={16} tone="faint" />}
            {item.priority > 0 && <PriorityMark priority={item.priority} />}
          </View>
        </Tappable>
      </View>
    </SwipeRow>
  );
});
