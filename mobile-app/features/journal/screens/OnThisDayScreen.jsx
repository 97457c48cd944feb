import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankSlate, Ghosts, IconButton, Loaded, Page } from '../../../components/index.js';
import { useFormats, useToday } from '../../../hooks/index.js';
import { addDays } from '../../../utils/dates/index.js';
import { EntryFeed } from '../components/cards/EntryFeed.jsx';
import { useJournalQuery } from '../hooks/useJournalQuery.js';
import { yearsBetween } from '../model/index.js';
import { loadOnThisDay } from '../services/index.js';

const dayOfEntry = ({ day }) => day;

export function OnThisDayScreen() {
  const { t } = useTranslation();
  const formats = useFormats();
  const [date, setDate] = useState(useToday());
  const query = useJournalQuery(['onThisDay', date], (vault) => loadOnThisDay(vault, date));

  const actions = (
    <>
      <IconButton icon={ChevronLeft} label={t('journal.onThisDay.before')} onPress={() => setDate(addDays(date, -1))} />
      <IconButton icon={ChevronRight} label={t('journal.onThisDay.after')} onPress={() => setDate(addDays(date, 1))} />
    </>
  );
  const headingOf = (day) => ({
    title: t('journal.onThisDay.yearsAgo', { count: yearsBetween(day, date) }),
    detail: day.slice(0, 4),
  });
  const blank = (
    <BlankSlate icon={CalendarHeart} title={t('journal.onThisDay.none')} message={t('journal.onThisDay.nextYear')} />
  );
  return (
    <Page title={formats.day(date, 'short')} subtitle={t('journal.onThisDay.title')} actions={actions}>
      <Loaded query={query} ghost={<Ghosts count={4} cardHeight={128} />}>
        {(entries) => (
          <EntryFeed
            key={entries[0]?.day}
            roomy
            entries={entries}
            sectionOf={dayOfEntry}
            headingOf={headingOf}
            ListEmptyComponent={blank}
          />
        )}
      </Loaded>
    </Page>
  );
}
