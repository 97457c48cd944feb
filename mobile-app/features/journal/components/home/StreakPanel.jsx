import Check from 'lucide-react-native/icons/check';
import Flame from 'lucide-react-native/icons/flame';
import Plus from 'lucide-react-native/icons/plus';
import Sprout from 'lucide-react-native/icons/sprout';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Column, Glyph, HeroPanel, IconDisc, Row, Tappable } from '../../../../components/index.js';
import { withAlpha } from '../../../../constants/theme.js';
import { makeStyles, useFormats, useLook, useNow, useScreens } from '../../../../hooks/index.js';
import { addDays, dayOf, eachDay, instantOf, utcOffsetOf, weekdayOf } from '../../../../utils/dates/index.js';
import { streaksOf } from '../../model/index.js';
import { MoodFace } from '../MoodFace.jsx';

const DOT = 30;

function encouragementKey({ current, longest }) {
  if (current === 0) return 'journal.streak.again';
  if (longest === 1) return 'journal.streak.begun';
  return current === longest ? 'journal.streak.longestYet' : 'journal.streak.longest';
}

/** The streak over the last seven days. A day that was missed opens a new entry for it. */
export function StreakPanel({ writtenDays, onShowDay }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors, largeText } = useLook();
  const now = useNow();
  const [today, utcOffsetMin] = [dayOf(now), utcOffsetOf(instantOf(now))];
  const streaks = useMemo(() => streaksOf(writtenDays, { today, utcOffsetMin }), [writtenDays, today, utcOffsetMin]);
  const week = eachDay(addDays(today, -6), today);
  const recent = writtenDays.filter(({ day }) => day >= week[0]);
  return (
    <HeroPanel style={styles.hero}>
      <Row style={styles.words}>
        {!largeText && <IconDisc icon={streaks.current > 0 ? Flame : Sprout} color={colors.onPrimary} size={48} />}
        <Column gap="none" grow>
          <AppText variant="title" tone="onPrimary">
            {t('journal.streak.current', { count: streaks.current })}
          </AppText>
          <AppText variant="small" tone="onPrimary">
            {t(encouragementKey(streaks), { count: streaks.longest })}
          </AppText>
        </Column>
      </Row>
      <Row gap="none">
        {week.map((day) => (
          <StreakDay key={day} day={day} written={recent.find((each) => each.day === day)} onShow={onShowDay} />
        ))}
      </Row>
    </HeroPanel>
  );
}

function StreakDay({ day, written, onShow }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const formats = useFormats();
  const screens = useScreens();
  const date = formats.day(day, 'long');
  return (
    <Tappable
      label={t(written ? 'journal.streak.showDay' : 'journal.writeAbout', { date })}
      onPress={() => (written ? onShow(day) : screens.open('EntryEditor', { day }))}
      style={styles.day}
    >
      {written?.mood ? (
        <MoodFace mood={written.mood} size={DOT} />
      ) : (
        <View style={[styles.dot, written && styles.written]}>
          <Glyph icon={written ? Check : Plus} size={16} tone={written ? 'primary' : 'onPrimary'} />
        </View>
      )}
      <AppText variant="badge" tone="onPrimary">
        {formats.weekday(weekdayOf(day), 'narrow')}
      </AppText>
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  hero: { gap: 14, paddingHorizontal: 10, paddingTop: space.md, paddingBottom: 12 },
  words: { gap: 12, paddingHorizontal: space.sm },
  day: { flex: 1, alignItems: 'center', gap: space.xs },
  dot: {
    width: DOT,
    height: DOT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: withAlpha(colors.onPrimary, 0.14),
  },
  written: { backgroundColor: colors.onPrimary },
}));
