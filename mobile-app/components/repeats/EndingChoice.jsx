import { useTranslation } from 'react-i18next';

import { dayOf } from '../../utils/dates/index.js';
import { nextOccurrences, writeRule } from '../../utils/repeats/index.js';
import { Column, DayField, Labelled, Segments, Stepper } from '../index.js';

const ENDLESS = { until: null, count: null };
const ENDINGS = ['never', 'until', 'count'];
const USUAL_COUNT = 10;
const HIGHEST_COUNT = 999;

/** Whether a rule ends: never, on a date or after a count. */
export function EndingChoice({ rule, firstDay, onChange }) {
  const { t } = useTranslation();
  const ending = ENDINGS.find((name) => rule[name]) ?? 'never';

  function choose(name) {
    if (name === ending) return;
    const usualLastDay = nextOccurrences(writeRule({ ...rule, ...ENDLESS }), firstDay, USUAL_COUNT).at(-1);
    onChange({ until: name === 'until' ? usualLastDay : null, count: name === 'count' ? USUAL_COUNT : null });
  }

  return (
    <Column gap="sm">
      <Labelled label={t('repeats.ends')}>
        <Segments
          label={t('repeats.ends')}
          options={ENDINGS.map((name) => ({ value: name, label: t(`repeats.endings.${name}`) }))}
          value={ending}
          onChange={choose}
        />
      </Labelled>
      {ending === 'until' && (
        <DayField
          label={t('repeats.lastDate')}
          value={dayOf(rule.until)}
          min={firstDay}
          onChange={(until) => onChange({ until })}
        />
      )}
      {ending === 'count' && (
        <Stepper
          label={t('repeats.count')}
          value={rule.count}
          text={t('repeats.times', { count: rule.count })}
          min={1}
          max={HIGHEST_COUNT}
          onChange={(count) => onChange({ count })}
        />
      )}
    </Column>
  );
}
