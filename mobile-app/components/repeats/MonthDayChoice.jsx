import { useTranslation } from 'react-i18next';

import { useLook } from '../../hooks/index.js';
import { dayParts } from '../../utils/dates/index.js';
import { LAST, nthWeekdayOf } from '../../utils/repeats/index.js';
import { ChoiceGrid, Column, Segments } from '../index.js';
import { WeekdayDiscs } from './WeekdayChoice.jsx';

function wayOf({ weekdays, monthDays }) {
  if (weekdays.length > 0) return 'weekday';
  return monthDays[0] === LAST ? 'lastDay' : 'date';
}

/** Which day of its month a monthly or yearly rule falls on. */
export function MonthDayChoice({ rule, firstDay, onChange }) {
  const { t } = useTranslation();
  const { largeText } = useLook();
  const months = rule.unit === 'year' ? [dayParts(firstDay).month] : [];
  const ways = {
    date: { months: [] },
    weekday: { months, weekdays: [nthWeekdayOf(firstDay)] },
    lastDay: { months, monthDays: [LAST] },
  };
  const nthOptions = [
    ...[1, 2, 3, 4].map((count) => ({ value: count, label: t('repeats.words.date', { count, ordinal: true }) })),
    { value: LAST, label: t('repeats.last') },
  ];
  const chosen = { nth: rule.positions[0] ?? 1, ...rule.weekdays[0] };
  const choose = (parts) => onChange({ weekdays: [], monthDays: [], positions: [], ...parts });

  return (
    <Column gap="sm">
      <Segments
        label={t('repeats.dayOfMonth')}
        options={Object.keys(ways).map((way) => ({ value: way, label: t(`repeats.ways.${way}`) }))}
        value={wayOf(rule)}
        onChange={(way) => choose(ways[way])}
      />
      {wayOf(rule) === 'weekday' && (
        <>
          <ChoiceGrid
            label={t('repeats.weekOfMonth')}
            options={nthOptions}
            columns={largeText ? 3 : nthOptions.length}
            value={chosen.nth}
            onChange={(nth) => choose({ weekdays: [{ ...chosen, nth }] })}
          />
          <WeekdayDiscs
            role="radio"
            chosen={rule.weekdays.map(({ weekday }) => weekday)}
            onPress={(weekday) => choose({ weekdays: [{ ...chosen, weekday }] })}
          />
        </>
      )}
    </Column>
  );
}
