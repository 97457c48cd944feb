import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import { useTranslation } from 'react-i18next';

import { BlankSlate, Ghosts, Loaded, Page } from '../../../components/index.js';
import { useFormats, useToday } from '../../../hooks/index.js';
import { EntryFeed } from '../components/cards/EntryFeed.jsx';
import { useJournalQuery } from '../hooks/useJournalQuery.js';
import { yearsBetween } from '../model/index.js';
import { loadOnThisDay } from '../services/index.js';

const dayOfEntry = ({ day }) => day;

export function OnThisDayScreen() {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  const query = useJournalQuery(['onThisDay', today], (vault) => loadOnThisDay(vault, today));
  const headingOf = (day) => ({
    title: t('journal.onThisDay.yearsAgo', { count: yearsBetween(day, today) }),
    detail: formats.day(day, 'shortWithYear'),
  });
  const blank = (
    <BlankSlate icon={CalendarHeart} title={t('journal.onThisDay.none')} message={t('journal.onThisDay.nextYear')} />
  );
  return (
    <Page title={t('journal.onThisDay.title')}>
      <Loaded query={query} ghost={<Ghosts count={4} cardHeight={128} />}>
        {(entries) => (
          <EntryFeed entries={entries} sectionOf={dayOfEntry} headingOf={headingOf} ListEmptyComponent={blank} />
        )}
      </Loaded>
    </Page>
  );
}
