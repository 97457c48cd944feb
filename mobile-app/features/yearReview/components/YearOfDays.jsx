import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText, Column, Panel, Row, SectionTitle, Tappable } from '../../../components/index.js';
import { makeStyles, useDevice, useFormats, useLook, useScreens } from '../../../hooks/index.js';
import { groupBy } from '../../../utils/collections.js';
import { daysBetween, eachDay, firstDayOf, lastDayOf, monthOf, startOfWeek } from '../../../utils/dates/index.js';
import { MOODS } from '../../journal/model/index.js';

const CELL = 10;
// Each is drawn from the middle of its cell.
const SHAPES = {
  square:
    'm-1.5-4.2h3a2.7 2.7 0 0 1 2.7 2.7v3a2.7 2.7 0 0 1-2.7 2.7h-3a2.7 2.7 0 0 1-2.7-2.7v-3a2.7 2.7 0 0 1 2.7-2.7z',
  triangle: 'm-3.5-2.9h7l-3.5 6.2z',
  diamond: 'm0-3.7l3.7 3.7-3.7 3.7-3.7-3.7z',
  bar: 'm-2-1.4h4a1.4 1.4 0 0 1 0 2.8h-4a1.4 1.4 0 0 1 0-2.8z',
  circle: 'm-3.4 0a3.4 3.4 0 1 0 6.8 0a3.4 3.4 0 1 0-6.8 0z',
  star: 'm0-3.5l1.1 2.3 2.5 0.3-1.8 1.8 0.4 2.5-2.2-1.2-2.2 1.2 0.4-2.5-1.8-1.8 2.5-0.3z',
};
const MOOD_SHAPES = [SHAPES.triangle, SHAPES.diamond, SHAPES.bar, SHAPES.circle, SHAPES.star];
const NO_MOOD = 0;

const middleOf = (cell) => `M${((cell % 7) + 0.5) * CELL} ${(Math.floor(cell / 7) + 0.5) * CELL}`;

/** Every day of the year in the colour and shape of its mood. A month opens in the calendar. */
export function YearOfDays({ review }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useLook();
  // Grey sets a day apart from those with a mood. A year with none, such as an imported one, need not be drab.
  const plainInk = review.hasMoods ? colors.faint : colors.brand;
  const byMonth = groupBy(review.days, ({ day }) => monthOf(day));
  return (
    <Column gap="sm">
      <SectionTitle title={t('yearReview.dayByDay')} />
      <Panel style={styles.panel}>
        <Row wrap gap="none">
          {review.moods.map(({ month }) => (
            <SmallMonth key={month} month={month} written={byMonth.get(month) ?? []} plainInk={plainInk} />
          ))}
        </Row>
        {review.hasMoods && <Legend days={review.days} plainInk={plainInk} />}
      </Panel>
    </Column>
  );
}

function Legend({ days, plainInk }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const moods = days.some(({ mood }) => !mood) ? [...MOODS, NO_MOOD] : MOODS;
  return (
    <Row wrap aria-hidden style={styles.legend}>
      {moods.map((mood) => (
        <Row key={mood} gap="xs">
          <Svg width={16} height={16} viewBox={`0 0 ${CELL} ${CELL}`}>
            <Marks mood={mood} cells={[0]} plainInk={plainInk} />
          </Svg>
          <AppText variant="caption" tone="secondary">
            {mood ? t(`journal.moods.${mood}`) : t('yearReview.noMood')}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

/** One path for all the cells of a `mood`, which is undefined where nothing was written. */
function Marks({ mood, cells, plainInk }) {
  const { colors } = useLook();
  const ink = [plainInk, ...colors.moods][mood] ?? colors.tint;
  const shape = mood ? MOOD_SHAPES[mood - 1] : SHAPES.square;
  const outline = cells.map((cell) => middleOf(cell) + shape).join('');
  return <Path d={outline} fill={ink} {...(mood && { stroke: ink, strokeWidth: 1.6, strokeLinejoin: 'round' })} />;
}

function SmallMonth({ month, written, plainInk }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const formats = useFormats();
  const screens = useScreens();
  const corner = startOfWeek(firstDayOf(month), useDevice().locale.firstWeekday);
  const moods = new Map(written.map(({ day, mood }) => [day, mood ?? NO_MOOD]));
  // A view for each of 365 days would slow the screen's opening.
  const daysByMood = groupBy(eachDay(firstDayOf(month), lastDayOf(month)), (day) => moods.get(day));
  return (
    <Tappable
      label={t('yearReview.monthWritten', { month: formats.month(month, 'long'), count: written.length })}
      onPress={() => screens.open('JournalMonth', { month })}
      style={styles.month}
    >
      <AppText variant="badge" tone="secondary">
        {formats.month(month, 'short')}
      </AppText>
      <View style={styles.days}>
        <Svg aria-hidden width="100%" height="100%" viewBox={`0 0 ${7 * CELL} ${6 * CELL}`}>
          {[...daysByMood].map(([mood, days]) => (
            <Marks
              key={String(mood)}
              mood={mood}
              cells={days.map((day) => daysBetween(corner, day))}
              plainInk={plainInk}
            />
          ))}
        </Svg>
      </View>
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  panel: { paddingHorizontal: space.sm },
  month: { width: '33.33%', gap: space.xs, paddingHorizontal: space.sm, paddingBottom: space.sm },
  days: { aspectRatio: 7 / 6 },
  legend: { justifyContent: 'center', columnGap: 12, paddingHorizontal: space.sm },
}));
