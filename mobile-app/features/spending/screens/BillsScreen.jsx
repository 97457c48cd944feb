import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankSlate, Ghosts, IconButton, Loaded, Page, PageScroll, Segments } from '../../../components/index.js';
import { useScreens } from '../../../hooks/index.js';
import { BillCalendar } from '../components/bills/BillCalendar.jsx';
import { BillList } from '../components/bills/BillList.jsx';
import { useBooks } from '../hooks/useBooks.js';

/** Params: a `day` to start on. */
export function BillsScreen({ route: { params = {} } }) {
  const { t } = useTranslation();
  const screens = useScreens();
  const [view, setView] = useState('calendar');
  const add = () => screens.open('BillEditor');
  const views = [
    { value: 'calendar', label: t('spending.bills.calendar'), icon: CalendarDays },
    { value: 'list', label: t('spending.bills.all'), icon: Repeat },
  ];

  return (
    <Page
      title={t('spending.bills.title')}
      actions={<IconButton icon={Plus} label={t('spending.bills.new')} onPress={add} />}
    >
      <Loaded query={useBooks()} ghost={<Ghosts count={2} cardHeight={280} />}>
        {({ schedule, catalogue }) => (
          <PageScroll>
            {schedule.bills.length === 0 ? (
              <BlankSlate
                icon={CalendarClock}
                title={t('spending.bills.none')}
                message={t('spending.bills.why')}
                action={{ label: t('spending.bills.first'), onPress: add }}
              />
            ) : (
              <>
                <Segments label={t('spending.bills.title')} options={views} value={view} onChange={setView} />
                {view === 'calendar' && (
                  <BillCalendar schedule={schedule} catalogue={catalogue} firstDay={params.day} />
                )}
                {view === 'list' && <BillList schedule={schedule} catalogue={catalogue} />}
              </>
            )}
          </PageScroll>
        )}
      </Loaded>
    </Page>
  );
}
