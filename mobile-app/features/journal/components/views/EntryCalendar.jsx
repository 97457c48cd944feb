import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import {
  ActionButton,
  Column,
  Loaded,
  MonthGrid,
  MonthPager,
  Notice,
  PageScroll,
  Panel,
  SectionTitle,
} from '../../../../components/index.js';
import { makeStyles, useFormats, useScreens, useToday } from '../../../../hooks/index.js';
import { groupBy } from '../../../../utils/collections.js';
import { firstDayOf, monthOf } from '../../../../utils/dates/index.js';
import { coverOf } from '../../../photos/model/index.js';
import { useJournalQuery, useRowsQuery } from '../../hooks/useJournalQuery.js';
import { isNarrowed, overallMood } from '../../model/index.js';
import { loadCalendarMonth } from '../../services/index.js';
import { EntryCard } from '../cards/EntryCard.jsx';
import { JournalDay } from './JournalDay.jsx';

function markOf(entries, t) {
  const mood = overallMood(entries);
  const feeling = mood && t('journal.feeling', { mood: t(`journal.moods.${mood}`) });
  return {
    mood,
    thumbnailId: entries.map(({ photos }) => coverOf(photos)).find(Boolean)?.thumbnailId,
    label: [t('journal.count', { count: entries.length }), feeling].filter(Boolean).join(', '),
  };
}

/** A month of cover photos and moods, over the entries of one day. `focus` is `{ month, day? }`. */
export function EntryCalendar({ filters, filterBar, focus, onFocus }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const today = useToday();
  const month = focus?.month ?? monthOf(today);
  const query = useJournalQuery(['calendar', month, filters], (vault) => loadCalendarMonth(vault, month, filters));
  const entries = query.data?.filter((entry) => monthOf(entry.day) === month) ?? [];
  const byDay = groupBy(entries, (entry) => entry.day);
  const latest = entries[0]?.day;
  const day = focus?.day ?? (month === monthOf(today) ? today : (latest ?? firstDayOf(month)));
  return (
    <PageScroll>
      {filterBar}
      {isNarrowed(filters) && <NearestMatch filters={filters} month={month} onFocus={onFocus} />}
      <Panel style={styles.calendar}>
        <MonthPager month={month} onChange={(chosen) => onFocus({ month: chosen })}>
          <MonthGrid
            month={month}
            value={day}
            onChange={(chosen) => onFocus({ month, day: chosen })}
            max={latest > today ? latest : today}
            marks={Object.fromEntries([...byDay].map(([each, ofDay]) => [each, markOf(ofDay, t)]))}
            Cell={JournalDay}
          />
        </MonthPager>
      </Panel>
      <Loaded query={query}>
        {() => <DayEntries day={day} entries={byDay.get(day) ?? []} canWrite={day <= today} />}
      </Loaded>
    </PageScroll>
  );
}

/** When nothing in the month on show passes the filters, this leads to the last one before it that has a match. */
function NearestMatch({ filters, month, onFocus }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { data: rows = [] } = useRowsQuery(filters);
  const day = (rows.find((row) => monthOf(row.day) <= month) ?? rows.at(-1))?.day;
  if (!day || monthOf(day) === month) return null;
  const label = t('journal.calendar.goTo', { month: formats.month(monthOf(day)) });
  return (
    <Notice
      message={t('journal.calendar.noMatches')}
      actions={[{ label, onPress: () => onFocus({ month: monthOf(day), day }) }]}
    />
  );
}

function DayEntries({ day, entries, canWrite }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const formats = useFormats();
  const screens = useScreens();
  if (entries.length === 0 && !canWrite) return null;
  return (
    <Column style={styles.entries}>
      <SectionTitle title={formats.day(day, 'long')} />
      {entries.map((entry) => (
        <EntryCard key={entry.id} entry={entry} />
      ))}
      {canWrite && (
        <ActionButton
          variant="soft"
          icon={Plus}
          label={t(entries.length > 0 ? 'journal.calendar.another' : 'journal.calendar.write')}
          onPress={() => screens.open('EntryEditor', { day })}
        />
      )}
    </Column>
  );
}

const useStyles = makeStyles(() => ({ calendar: { padding: 10 }, entries: { gap: 10 } }));
