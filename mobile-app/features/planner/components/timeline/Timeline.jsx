import { useMemo } from 'react';

import { Ghosts, Loaded } from '../../../../components/index.js';
import { useDevice, useToday, useVaultQuery } from '../../../../hooks/index.js';
import { addDays, eachDay, startOfWeek } from '../../../../utils/dates/index.js';
import { OCCURRENCE_QUERY, useItemLabels } from '../../hooks/usePlannerData.js';
import { loadDays } from '../../services/itemReads.js';
import { QuickAddTarget } from '../quickAdd/QuickAddProvider.jsx';
import { DayView } from './DayView.jsx';
import { WeekStrip } from './WeekStrip.jsx';

export function Timeline({ day, onChangeDay }) {
  const { firstWeekday } = useDevice().locale;
  const labels = useItemLabels();
  const today = useToday();
  const first = startOfWeek(day, firstWeekday);
  const week = useMemo(() => eachDay(first, addDays(first, 6)), [first]);
  const query = useVaultQuery(['planner', 'week', first], (vault) => loadDays(vault, week), OCCURRENCE_QUERY);

  // While another week loads, the same weekday of the last one stays in view.
  const renderDay = (days) => <DayView {...days[week.indexOf(day)]} labels={labels} onChangeDay={onChangeDay} />;

  return (
    <>
      {/* From today, a time that has passed still means tomorrow. */}
      <QuickAddTarget day={day > today ? day : null} />
      <WeekStrip week={week} days={query.data} value={day} labels={labels} onChange={onChangeDay} />
      <Loaded query={query} ghost={<Ghosts count={5} cardHeight={72} />}>
        {renderDay}
      </Loaded>
    </>
  );
}
