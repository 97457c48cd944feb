import { useTranslation } from 'react-i18next';

import { Labelled, Segments } from '../../../../components/index.js';
import { PRIORITIES } from '../../model/itemTypes.js';

const RISING = [0, ...[...PRIORITIES].reverse()];

export function PriorityField({ value, onChange }) {
  const { t } = useTranslation();
  const label = t('planner.filter.priority');
  const options = RISING.map((priority) => ({ value: priority, label: t(`planner.priorities.${priority}`) }));
  return (
    <Labelled label={label}>
      <Segments label={label} options={options} value={value} onChange={onChange} />
    </Labelled>
  );
}
