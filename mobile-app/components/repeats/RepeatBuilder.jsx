import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../hooks/index.js';
import { dayOf } from '../../utils/dates/index.js';
import { BLANK_RULE, nextOccurrences, readRule, UNITS, writeRule } from '../../utils/repeats/index.js';
import { ActionButton, Segments, SheetFooter, Stepper } from '../index.js';
import { EndingChoice } from './EndingChoice.jsx';
import { MonthDayChoice } from './MonthDayChoice.jsx';
import { RulePreview } from './RulePreview.jsx';
import { WeekdayChoice } from './WeekdayChoice.jsx';

const LONGEST_INTERVAL = 365;

/** A sheet's content, for building a rule that counts from `start`. Done calls `onChange` with the RRULE. */
export function RepeatBuilder({ value, start, onChange }) {
  const { t } = useTranslation();
  const { firstWeekday } = useDevice().locale;
  const blank = { ...BLANK_RULE, weekStart: firstWeekday };
  const [rule, setRule] = useState(value ? readRule(value) : { ...blank, unit: 'week' });
  const change = (parts) => setRule({ ...rule, ...parts });
  const firstDay = dayOf(start);
  const rrule = writeRule(rule);
  const choice = { rule, firstDay, onChange: change };

  return (
    <>
      <Segments
        label={t('repeats.howOften')}
        options={UNITS.map((unit) => ({ value: unit, label: t(`repeats.units.${unit}`) }))}
        value={rule.unit}
        onChange={(unit) => unit !== rule.unit && setRule({ ...blank, unit, until: rule.until, count: rule.count })}
      />
      <Stepper
        label={t('repeats.interval')}
        value={rule.interval}
        text={t(`repeats.every.${rule.unit}`, { count: rule.interval })}
        min={1}
        max={LONGEST_INTERVAL}
        onChange={(interval) => change({ interval })}
      />
      {rule.unit === 'week' && <WeekdayChoice {...choice} />}
      {(rule.unit === 'month' || rule.unit === 'year') && <MonthDayChoice {...choice} />}
      <EndingChoice {...choice} />
      <RulePreview rrule={rrule} firstDay={firstDay} />
      <SheetFooter>
        <ActionButton
          label={t('common.done')}
          disabled={nextOccurrences(rrule, firstDay, 1).length === 0}
          onPress={() => onChange(rrule)}
        />
      </SheetFooter>
    </>
  );
}
