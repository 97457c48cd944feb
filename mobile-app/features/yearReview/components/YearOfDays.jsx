import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText, Column, Panel, Row, SectionTitle, Tappable } from '../../../components/index.js';
import { makeStyles, useDevice, useFormats, useLook, useScreens } from '../../../hooks/index.js';
import { groupBy } from '../../../utils/collections.js';
import { daysBetween, eachDay, firstDayOf, lastDayOf, monthOf, startOfWeek } from '../../../utils/dates/index.js';
import { MoodFace } from '../../journal/index.js';
import { MOODS } from '../../journal/model/index.js';

const CELL = 10;
const ROUNDED_SQUARE =
  'h3a2.7 2.7 0 0 1 2.7 2.7v3a2.7 2.7 0 0 1-2.7 2.7h-3a2.7 2.7 0 0 1-2.7-2.7v-3a2.7 2.7 0 0 1 2.7-2.7z';

const squareAt = (index) => `M${(index % 7) * CELL + 3.5} ${Math.floor(index / 7) * CELL + 0.8}${ROUNDED_SQUARE}`;

/** Every day of the year in the colour of its mood. A month opens in the calendar. */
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
        {review.hasMoods && <Legend days={review.days} />}
      </Panel>
    </Column>
  );
}

function Legend({ days }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Row wrap aria-hidden style={styles.legend}>
      {MOODS.map((mood) => (
        <Key key={mood} label={t(`journal.moods.${mood}`)}>
          <MoodFace mood={mood} size={16} />
        </Key>
      ))}
      {days.some(({ mood }) => !mood) && (
        <Key label={t('yearReview.noMood')}>
          <View style={styles.unrated} />
        </Key>
      )}
    </Row>
  );
}

function Key({ label, children }) {
  return (
    <Row gap="xs">
      {children}
      <AppText variant="caption" tone="secondary">
        {label}
      </AppText>
    </Row>
  );
}

function SmallMonth({ month, written, plainInk }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const formats = useFormats();
  const { colors } = useLook();
  const screens = useScreens();
  const corner = startOfWeek(firstDayOf(month), useDevice().locale.firstWeekday);
  const inks = new Map(written.map(({ day, mood }) => [day, mood ? colors.moods[mood - 1] : plainInk]));
  // One path for each colour: a view for each of 365 days would slow the screen's opening.
  const daysByInk = groupBy(eachDay(firstDayOf(month), lastDayOf(month)), (day) => inks.get(day) ?? colors.tint);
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
          {[...daysByInk].map(([ink, days]) => (
            <Path key={ink} fill={ink} d={days.map((day) => squareAt(daysBetween(corner, day))).join('')} />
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
  unrated: { width: 12, height: 12, borderRadius: space.xs, backgroundColor: colors.faint },
}));
