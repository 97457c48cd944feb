import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Sun from 'lucide-react-native/icons/sun';
import Wand from 'lucide-react-native/icons/wand';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, AppText, Column, Heading, IconButton, Row } from '../../../../components/index.js';
import { makeStyles, useFormats, useFrame, useLook, useToday } from '../../../../hooks/index.js';
import { freeMinutes } from '../../model/daySpans.js';
import { DaySheet } from '../DaySheet.jsx';

const NARROWEST_WITH_WORDS = 360;

/** The day's free time, beside the way to plan today or to return to it. */
export function DaySummary({ day, items, wakingHours, nowMinute, onChangeDay, onPlan }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  const { largeText } = useLook();
  const isTight = useFrame().width < NARROWEST_WITH_WORDS || largeText;
  const [isChoosing, setIsChoosing] = useState(false);
  const free = freeMinutes(items, day, wakingHours);
  const action =
    day === today
      ? { icon: Wand, label: t('timeline.plan.action'), onPress: onPlan }
      : { icon: Sun, label: t('common.today'), onPress: () => onChangeDay(today) };

  function detail() {
    const ahead = freeMinutes(items, day, wakingHours, nowMinute);
    if (day === today && ahead > 0 && ahead < free) return t('timeline.ahead', { duration: formats.duration(ahead) });
    const booked = freeMinutes([], day, wakingHours) - free;
    return booked > 0 ? t('timeline.booked', { duration: formats.duration(booked) }) : t('timeline.unbooked');
  }

  return (
    <Row style={styles.summary}>
      <Column gap="none" grow>
        <Heading>{free > 0 ? t('timeline.free', { duration: formats.duration(free) }) : t('timeline.full')}</Heading>
        <AppText variant="caption" tone="faint">
          {detail()}
        </AppText>
      </Column>
      {isTight ? <IconButton tone="accent" {...action} /> : <ActionButton variant="soft" compact {...action} />}
      <IconButton icon={CalendarDays} label={t('timeline.goTo')} onPress={() => setIsChoosing(true)} />
      <DaySheet
        open={isChoosing}
        titleKey="timeline.goTo"
        value={day}
        onPick={onChangeDay}
        onClose={() => setIsChoosing(false)}
      />
    </Row>
  );
}

const useStyles = makeStyles(({ space }) => ({
  summary: { paddingHorizontal: space.md, paddingTop: space.sm, paddingBottom: space.xs },
}));
