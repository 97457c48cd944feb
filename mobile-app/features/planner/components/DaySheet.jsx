import { useTranslation } from 'react-i18next';

import { DayChooser, MonthGrid, Sheet } from '../../../components/index.js';
import { useVaultQuery } from '../../../hooks/index.js';
import { eachDay, firstDayOf, lastDayOf } from '../../../utils/dates/index.js';
import { OCCURRENCE_QUERY, useItemLabels } from '../hooks/usePlannerData.js';
import { loadDays } from '../services/itemReads.js';

/** Picks a day from a calendar that shows which ones have plans. */
export function DaySheet({ open, titleKey, value, onPick, onClose }) {
  const { t } = useTranslation();

  function pick(day) {
    onClose();
    if (day !== value) onPick(day);
  }

  return (
    <Sheet open={open} title={t(titleKey)} onClose={onClose}>
      <DayChooser value={value} onChange={pick} Grid={PlannedMonth} />
    </Sheet>
  );
}

function PlannedMonth({ month, ...props }) {
  const labels = useItemLabels();
  const loadMonth = (vault) => loadDays(vault, eachDay(firstDayOf(month), lastDayOf(month)));
  const { data: days = [] } = useVaultQuery(['planner', 'month', month], loadMonth, OCCURRENCE_QUERY);
  const marks = Object.fromEntries(days.map(({ day, items }) => [day, labels.markOf(items)]));
  return <MonthGrid month={month} marks={marks} {...props} />;
}
