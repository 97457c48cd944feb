import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Column, Glyph, IconDisc, Panel } from '../../../../components/index.js';
import { makeStyles, useLook, useScreens, useToday } from '../../../../hooks/index.js';
import { sumBy } from '../../../../utils/collections.js';
import { Thumbnail } from '../../../photos/index.js';
import { coverOf } from '../../../photos/model/index.js';
import { useJournalQuery } from '../../hooks/useJournalQuery.js';
import { firstLineOf, isAnniversary, yearsBetween } from '../../model/index.js';
import { loadEntriesBetween } from '../../services/index.js';

const PICTURE = 52;

/** Leads to what was written on today's date in earlier years. It draws nothing when there is none. */
export function OnThisDayCard({ writtenDays }) {
  const today = useToday();
  const days = useMemo(() => writtenDays.filter(({ day }) => isAnniversary(day, today)), [writtenDays, today]);
  if (days.length === 0) return null;
  const latest = days.at(-1).day;
  return <Memory day={latest} yearsAgo={yearsBetween(latest, today)} total={sumBy(days, ({ count }) => count)} />;
}

function Memory({ day, yearsAgo, total }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { largeText } = useLook();
  const screens = useScreens();
  const { data: entries = [] } = useJournalQuery(['day', day], (vault) => loadEntriesBetween(vault, day, day));
  const entry = entries.find(({ photos }) => photos.length > 0) ?? entries[0];
  const cover = entry && coverOf(entry.photos);
  const picture = cover ? (
    <Thumbnail mediaId={cover.thumbnailId} style={styles.picture} />
  ) : (
    <IconDisc icon={CalendarHeart} size={PICTURE} />
  );
  return (
    <Panel
      label={t('common.labelledValue', {
        label: t('journal.onThisDay.title'),
        value: t('journal.count', { count: total }),
      })}
      onPress={() => screens.open('OnThisDay')}
      style={styles.card}
    >
      {!largeText && picture}
      <Column gap="none" grow>
        <AppText variant="badge" tone="accent">
          {t('journal.onThisDay.lead', { ago: t('journal.onThisDay.yearsAgo', { count: yearsAgo }) })}
        </AppText>
        <AppText variant="strong" numberOfLines={largeText ? 2 : 1}>
          {(entry && firstLineOf(entry)) || t('journal.count', { count: total })}
        </AppText>
      </Column>
      <Glyph icon={ChevronRight} size={18} tone="faint" />
    </Panel>
  );
}

const useStyles = makeStyles(({ largeText, radius, space }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: largeText ? space.md : 10 },
  picture: { width: PICTURE, height: PICTURE, borderRadius: radius.md },
}));
