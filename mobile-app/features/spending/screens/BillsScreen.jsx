import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Ghosts, Segments } from '../../../components/index.js';
import { BillCalendar } from '../components/bills/BillCalendar.jsx';
import { BillList } from '../components/bills/BillList.jsx';
import { CollectionPage } from '../components/CollectionPage.jsx';
import { useBooks } from '../hooks/useBooks.js';

/** Params: a `day` to start on. */
export function BillsScreen({ route: { params = {} } }) {
  const { t } = useTranslation();
  const [view, setView] = useState('calendar');
  const Bills = view === 'calendar' ? BillCalendar : BillList;
  const views = [
    { value: 'calendar', label: t('spending.bills.calendar'), icon: CalendarDays },
    { value: 'list', label: t('spending.bills.all'), icon: Repeat },
  ];

  return (
    <CollectionPage
      title={t('spending.bills.title')}
      add={{ screen: 'BillEditor', label: t('spending.bills.new'), firstLabel: t('spending.bills.first') }}
      blank={{ icon: CalendarClock, title: t('spending.bills.none'), message: t('spending.bills.why') }}
      query={useBooks()}
      ghost={<Ghosts count={2} cardHeight={280} />}
    >
      {({ schedule, catalogue }) =>
        schedule.bills.length > 0 && (
          <Bills schedule={schedule} catalogue={catalogue} firstDay={params.day}>
            <Segments label={t('spending.bills.title')} options={views} value={view} onChange={setView} />
          </Bills>
        )
      }
    </CollectionPage>
  );
}
