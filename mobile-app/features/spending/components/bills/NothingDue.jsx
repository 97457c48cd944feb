import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../../components/index.js';
import { useFormats, useScreens } from '../../../../hooks/index.js';

/** The row for a stretch with no due date: the `next` one, for `onShow(day)` to go to, or else a new bill on `day`. */
export function NothingDue({ next, day, onShow }) {
  const { t } = useTranslation();
  const screens = useScreens();
  const formats = useFormats();
  if (!next) {
    return (
      <ListRow
        icon={Plus}
        title={t('spending.bills.first')}
        detail={t(day ? 'spending.bills.nothingDue' : 'spending.bills.why')}
        onPress={() => screens.open('BillEditor', { day })}
      />
    );
  }
  return (
    <ListRow
      icon={CalendarClock}
      title={t('spending.bills.next', { name: next.bill.name })}
      detail={formats.day(next.day, 'shortWithYear')}
      onPress={() => onShow(next.day)}
    />
  );
}
