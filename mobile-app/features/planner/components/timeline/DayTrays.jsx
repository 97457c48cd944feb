import Calendar from 'lucide-react-native/icons/calendar';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { AppText, Chip } from '../../../../components/index.js';
import { makeStyles, useFormats, useFrame, useLook } from '../../../../hooks/index.js';
import { MINUTES_PER_DAY } from '../../../../utils/dates/index.js';
import { useHolidays } from '../../../holidays/index.js';
import { useGrip } from '../../hooks/useGrip.js';
import { roomFor } from '../../model/daySpans.js';
import { joinFacts } from '../../model/itemWords.js';
import { gutterWidth } from './columnMetrics.js';

const SHORTEST_WITH_TWO_TRAYS = 700;
const CHIPS_IN_VIEW = 3;
const MOST_LEFT_OVER = 10;

/**
 * What has no hour: holidays, all-day events, and tasks to drag into a gap, with those `leftOver`
 * from earlier days. During a plan, its `unplaced` tasks.
 */
export function DayTrays({ day, items, leftOver, unplaced, isArriving, ...shared }) {
  const { t } = useTranslation();
  const { colors, largeText } = useLook();
  const holidaysOn = useHolidays();
  const isTight = useFrame().height < SHORTEST_WITH_TWO_TRAYS || largeText;
  const untimed = items.filter(({ kind, allDay, done }) => kind === 'task' && allDay && !done);
  // An event of a day or more has its title far up the column, out of sight.
  const dayLong = items.filter((item) => item.kind === 'event' && (item.allDay || roomFor(item) >= MINUTES_PER_DAY));

  const tasks = (unplaced || [...leftOver.slice(-MOST_LEFT_OVER), ...untimed])
    .slice(0, isArriving ? CHIPS_IN_VIEW : Infinity)
    .map((task, index) => <TaskChip key={index} task={task} isLate={leftOver.includes(task)} {...shared} />);
  if (unplaced) return <Tray label={t('timeline.plan.unplaced')} chips={tasks} />;

  const allDay = [
    ...holidaysOn(day).map((name) => <Chip key={name} icon={PartyPopper} color={colors.success} label={name} />),
    ...dayLong.map((event) => (
      <Chip
        key={event.key}
        icon={Calendar}
        color={shared.labels.colorOf(event)}
        label={event.title}
        onPress={() => shared.actions.open(event)}
      />
    )),
  ];
  if (isTight && allDay.length > 0) return <Tray label={t('planner.allDay')} chips={[...allDay, ...tasks]} />;
  return (
    <>
      <Tray label={t('planner.allDay')} chips={allDay} />
      <Tray label={t('timeline.untimed')} chips={tasks} />
    </>
  );
}

function Tray({ label, chips }) {
  const styles = useStyles();
  if (chips.length === 0) return null;
  return (
    <View role="group" aria-label={label} style={styles.tray}>
      <AppText variant="caption" tone="faint" style={styles.label}>
        {label}
      </AppText>
      <ScrollView horizontal tabIndex={0} showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
        {chips}
      </ScrollView>
    </View>
  );
}

function TaskChip({ task, isLate, dragged, labels, actions, grip }) {
  const styles = useStyles();
  const { colors } = useLook();
  const { t } = useTranslation();
  const formats = useFormats();
  const gesture = useGrip(grip, () => ({ item: task }));
  const length = task.durationMin && formats.duration(task.durationMin);
  return (
    <GestureDetector gesture={gesture} touchAction="pan-x">
      <View collapsable={false} style={dragged?.item.key === task.key && styles.left}>
        <Chip
          icon={isLate ? ClockAlert : GripVertical}
          color={isLate ? colors.danger : labels.colorOf(task)}
          label={joinFacts(task.title, !isLate && length)}
          spokenLabel={joinFacts(task.title, isLate ? t('planner.sections.overdue') : length)}
          accessibilityHint={t('timeline.taskHint')}
          onPress={() => actions.open(task)}
        />
      </View>
    </GestureDetector>
  );
}

const useStyles = makeStyles((theme) => ({
  tray: { flexDirection: 'row', alignItems: 'center' },
  label: { flexShrink: 0, minWidth: gutterWidth(theme), paddingLeft: theme.space.md, paddingRight: 6 },
  chips: { gap: theme.space.sm, paddingLeft: 2, paddingRight: theme.space.md },
  left: { opacity: 0.35 },
}));
